import { InvoicesScreen } from '@/screens/invoices/invoices-screen';
import type { Section } from '../section';

declare module '../section' {
  interface Screens {
    Invoices: { id?: string } | undefined;
  }
}

export const invoices: Section = {
  name: 'invoices',
  icon: 'file-text',
  can: 'view_invoices',
  screens: { Invoices: { path: 'invoices/:id?', component: InvoicesScreen } },
};
