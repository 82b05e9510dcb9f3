import { z } from 'zod';
import {
  INVOICE_KINDS,
  INVOICE_STATUSES,
  MAX_INVOICE_NUMBER,
  MAX_INVOICE_REASON,
  MAX_SUPPLIER,
  TRAIL_STEPS,
} from '../invoices';
import { FILE_TYPES } from '../limits';
import { MAX_ORE } from '../money';
import { date, filePath, line, listOf, out, pageQuery, prose, sha256, year } from './common';

const verdict = z.enum(['approve', 'reject']);

export const newInvoice = z.object({
  supplier: line(MAX_SUPPLIER),
  amount_ore: z.int().min(1, 'amount_zero').max(MAX_ORE),
  currency: z.literal('DKK').optional(),
  due_date: date,
  file_path: filePath,
  invoice_number: line(MAX_INVOICE_NUMBER, 0).nullish(),
  kind: z.enum(INVOICE_KINDS).optional(),
});
export type NewInvoice = z.infer<typeof newInvoice>;

const reason = prose(MAX_INVOICE_REASON, 0);
const reasonRequired = { path: ['reason'], error: 'reason_required' };

export const newInvoiceDecision = z
  .object({ decision: verdict, reason: reason.nullish() })
  .refine((input) => input.decision === 'approve' || input.reason, reasonRequired);
export type NewInvoiceDecision = z.infer<typeof newInvoiceDecision>;

/** A program may leave the reason out. The app always sends one, which cannot be blank. */
export const invoiceWithdrawal = z
  .object({ reason: reason.optional() })
  .refine((input) => input.reason !== '', reasonRequired);
export type InvoiceWithdrawal = z.infer<typeof invoiceWithdrawal>;

export const invoiceSearch = z.object({ q: line(MAX_SUPPLIER, 0).optional() });

export const invoiceQuery = z.object({
  ...pageQuery.shape,
  ...invoiceSearch.shape,
  /** `for_me` is what the caller can decide now, and `history` is all but the pending. */
  status: z.enum([...INVOICE_STATUSES, 'for_me', 'history']).optional(),
});
export type InvoiceQuery = z.infer<typeof invoiceQuery>;

export const invoiceExportQuery = z.object({ year });

export const invoiceLikeness = z.object({
  supplier: line(MAX_SUPPLIER, 0).optional(),
  invoice_number: line(MAX_INVOICE_NUMBER, 0).optional(),
  sha256: sha256.optional(),
});
export type InvoiceLikeness = z.infer<typeof invoiceLikeness>;

const invoice = z.object({
  id: out.id,
  property_id: out.id,
  supplier: z.string(),
  invoice_number: z.string().nullable(),
  kind: z.enum(INVOICE_KINDS),
  amount_ore: z.number(),
  currency: z.string(),
  due_date: out.date,
  file_path: z.string(),
  status: z.enum(INVOICE_STATUSES),
  approvals: z.number(),
  approvals_required: z.number(),
  uploaded_by: out.id,
  created_at: out.instant,
  closed_at: out.instant.nullable(),
});
export type Invoice = z.infer<typeof invoice>;

const listedInvoice = invoice.extend({ possible_duplicate: z.boolean() });
export type ListedInvoice = z.infer<typeof listedInvoice>;

export const invoiceList = listOf(listedInvoice).extend({
  /** Of the whole list, not the page. The sum leaves out the rejected and withdrawn. */
  totals: z.object({ count: z.number(), amount_ore: z.number() }),
});
export type InvoiceList = z.infer<typeof invoiceList>;

export const duplicateInvoice = invoice.extend({ match: z.enum(['number', 'file']) });
export type DuplicateInvoice = z.infer<typeof duplicateInvoice>;

export const invoiceDetail = invoice.extend({
  sha256: z.string(),
  file_name: z.string(),
  file_type: z.enum(FILE_TYPES),
  file_size: z.number(),
  decisions: z.array(
    z.object({
      invoice_id: out.id,
      board_user_id: out.id,
      name: z.string(),
      decision: verdict,
      reason: z.string().nullable(),
      decided_at: out.instant,
    }),
  ),
  /** The board members who can still decide. */
  waiting_for: z.array(z.object({ id: out.id, name: z.string() })),
  too_few_deciders: z.boolean(),
  /** Why the caller cannot decide; null when they can. */
  cannot_decide: z.enum(['invoice_closed', 'already_decided', 'own_invoice', 'not_on_board']).nullable(),
  /** Among the invoices that wait for the caller: this one's place, their number, and the one to open next. */
  queue: z.object({ position: z.number().nullable(), count: z.number(), next_id: out.id.nullable() }),
  possible_duplicates: z.array(duplicateInvoice),
  previous_invoices: z.array(invoice),
  trail: z.array(
    z.object({
      step: z.enum(TRAIL_STEPS),
      actor_name: z.string(),
      reason: z.string().nullable(),
      created_at: out.instant,
    }),
  ),
});
export type InvoiceDetail = z.infer<typeof invoiceDetail>;

export const invoiceSupplier = z.object({ name: z.string() });
export type InvoiceSupplier = z.infer<typeof invoiceSupplier>;

export const invoiceYear = z.object({ year: z.number(), count: z.number() });
export type InvoiceYear = z.infer<typeof invoiceYear>;

const governanceChange = z.object({
  id: z.number(),
  kind: z.enum(['board_joined', 'board_left', 'approvals_required']),
  actor_name: z.string(),
  person_name: z.string().nullable(),
  old_value: z.number().nullable(),
  new_value: z.number().nullable(),
  created_at: out.instant,
});
export type GovernanceChange = z.infer<typeof governanceChange>;

/** The changes, newest first, and what they have led to. */
export const governance = listOf(governanceChange).extend({
  approvals_required: z.number(),
  board: z.array(z.string()),
});
export type Governance = z.infer<typeof governance>;

/** Both are absent for someone who may not view invoices. */
export const invoicesOnHome = {
  pending_invoices: z.number().optional(),
  invoices_for_me: z.number().optional(),
};
