import { MoreScreen } from '@/screens/more/more-screen';
import type { Section } from '../section';

declare module '../section' {
  interface Screens {
    More: undefined;
  }
}

export const more: Section = {
  name: 'more',
  icon: 'menu',
  screens: { More: { path: 'more', component: MoreScreen } },
};
