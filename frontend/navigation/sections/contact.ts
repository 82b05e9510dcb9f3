import { ContactScreen } from '@/screens/contact/contact-screen';
import { NewContactRequestScreen } from '@/screens/contact/new-contact-request-screen';
import type { Section } from '../section';

declare module '../section' {
  interface Screens {
    Contact: { id?: string } | undefined;
    NewContactRequest: { to: string };
  }
}

export const contact: Section = {
  name: 'contact',
  icon: 'mail',
  screens: {
    Contact: { path: 'contact/:id?', getComponent: () => ContactScreen },
    NewContactRequest: { path: 'contact/write/:to', getComponent: () => NewContactRequestScreen },
  },
};
