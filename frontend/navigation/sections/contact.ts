import { ContactScreen } from '@/screens/contact/contact-screen';
import type { Section } from '../section';

declare module '../section' {
  interface Screens {
    Contact: { id?: string } | undefined;
  }
}

export const contact: Section = {
  name: 'contact',
  icon: 'mail',
  screens: { Contact: { path: 'contact/:id?', component: ContactScreen } },
};
