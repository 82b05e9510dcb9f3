import type { InvoiceKind, InvoiceStatus, TrailStep } from '@resident/contract/invoices';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Instant } from './columns';

export type InvoiceNotice = 'waiting' | 'reminder';

/** Kept by triggers on `invoices`. */
interface Totals {
  property_id: string;
  status: InvoiceStatus;
  count: number;
  signed_ore: number;
}

export interface InvoiceTables {
  invoices: {
    id: Generated<string>;
    entry_order: GeneratedAlways<number>;
    property_id: string;
    supplier: string;
    supplier_key: string;
    invoice_number: string | null;
    number_key: string | null;
    kind: InvoiceKind;
    amount_ore: number;
    signed_ore: GeneratedAlways<number>;
    currency: Generated<string>;
    due_date: string;
    file_path: string;
    sha256: string;
    approvals_required: number;
    uploaded_by: string;
    created_at: Instant;
    status: Generated<InvoiceStatus>;
    /** On the row, so that its lock covers all that a decision depends on. */
    approved_by: Generated<string[]>;
    closed_at: Instant | null;
  };
  invoice_decisions: {
    invoice_id: string;
    board_user_id: string;
    entry_order: GeneratedAlways<number>;
    name: string;
    decision: 'approve' | 'reject';
    reason: string | null;
    decided_at: Instant;
  };
  invoice_trail: {
    invoice_id: string;
    entry_order: GeneratedAlways<number>;
    step: TrailStep;
    actor_id: string;
    actor_name: string;
    reason: string | null;
    created_at: Instant;
  };
  invoice_totals: Totals & { year: number };
  invoice_supplier_totals: Totals & { supplier_key: string };
  invoice_suppliers: { property_id: string; key: string; name: string; used_at: Instant };
  invoice_notices: { invoice_id: string; kind: InvoiceNotice; property_id: string; send_after: Instant };
}
