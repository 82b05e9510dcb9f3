/** What the app and the server both know about invoices, apart from the schemas. */
import { formatAmount } from './money';

export const INVOICE_KINDS = ['invoice', 'credit_note'] as const;
export type InvoiceKind = (typeof INVOICE_KINDS)[number];

export const INVOICE_STATUSES = ['pending', 'approved', 'rejected', 'withdrawn'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

/** `approval` is one member's; `approved` is the invoice reaching its number. */
export const TRAIL_STEPS = ['entered', 'approval', 'approved', 'rejected', 'withdrawn'] as const;
export type TrailStep = (typeof TRAIL_STEPS)[number];

export const MAX_SUPPLIER = 120;
export const MAX_INVOICE_NUMBER = 50;
export const MAX_INVOICE_REASON = 1000;

interface Billed {
  kind: InvoiceKind;
  amount_ore: number;
}

/** Amounts are stored positive; a credit note counts against the total. */
export const signedOre = ({ kind, amount_ore }: Billed): number =>
  kind === 'credit_note' ? -amount_ore : amount_ore;

export const formatBilled = (invoice: Billed): string => formatAmount(signedOre(invoice));
