import { SendScreen } from '@/screens/signatures/send-screen';
import { SignScreen } from '@/screens/signatures/sign-screen';
import type { Section } from '../section';

declare module '../section' {
  interface Screens {
    Sign: { id?: string } | undefined;
    /** `replaces` is an earlier request, whose signers are chosen from the start. */
    SendForSigning: { document?: string; replaces?: string } | undefined;
  }
}

export const sign: Section = {
  name: 'sign',
  icon: 'edit-3',
  screens: {
    Sign: { path: 'sign/:id?', getComponent: () => SignScreen },
    SendForSigning: { path: 'sign/new', getComponent: () => SendScreen, can: 'send_for_signing' },
  },
};
