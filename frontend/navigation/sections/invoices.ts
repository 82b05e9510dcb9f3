import { GovernanceScreen } from '@/screens/invoices/governance-screen';
import { InvoicesScreen } from '@/screens/invoices/invoices-screen';
import { NewInvoiceScreen } from '@/screens/invoices/new-invoice-screen';
import type { Section } from '../section';

declare module '../section' {
  interface Screens {
    Invoices: { id?: string } | undefined;
    /** `from` is a withdrawn or rejected invoice to enter again. */
    NewInvoice: { from?: string } | undefined;
    Governance: undefined;
  }
}

export const invoices: Section = {
  name: 'invoices',
  icon: 'file-text',
  can: 'view_invoices',
  screens: {
    Invoices: { path: 'invoices/:id?', getComponent: () => InvoicesScreen },
    NewInvoice: { path: 'invoices/new', getComponent: () => NewInvoiceScreen, can: 'enter_invoices' },
    Governance: { path: 'invoices/board', getComponent: () => GovernanceScreen },
  },
};
