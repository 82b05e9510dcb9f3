import type { InvoiceDetail } from '@resident/contract/schemas';
import type { MemberCall } from '../../core/context';
import { Refusal } from '../../core/errors';
import { announceOutcome } from './notices';
import { readInvoice } from './read-invoice';
import { addToTrail } from './trail';

export async function withdrawInvoice(call: MemberCall, id: string, reason?: string): Promise<InvoiceDetail> {
  await call.db
    .updateTable('invoices')
    .set({ status: 'withdrawn', closed_at: call.now })
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('invoice_closed'));
  await addToTrail(call, id, 'withdrawn', reason);

  const withdrawn = await readInvoice(call, id);
  await announceOutcome(call, withdrawn);
  return withdrawn;
}
