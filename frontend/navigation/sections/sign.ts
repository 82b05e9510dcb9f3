import { SignScreen } from '@/screens/signatures/sign-screen';
import type { Section } from '../section';

declare module '../section' {
  interface Screens {
    Sign: { id?: string } | undefined;
  }
}

export const sign: Section = {
  name: 'sign',
  icon: 'edit-3',
  screens: { Sign: { path: 'sign/:id?', component: SignScreen } },
};
