import type { InvoiceDetail, NewInvoice } from '@resident/contract/schemas';
import { matchKey } from '@resident/contract/text';
import type { MemberCall } from '../../core/context';
import { invalid } from '../../core/errors';
import { attachFile } from '../files/attach-file';
import { scheduleNotices } from './notices';
import { invoicesOf } from './queries';
import { readInvoice } from './read-invoice';
import { rememberSupplier } from './suppliers';
import { addToTrail } from './trail';

/** A fresh upload, or the file of an earlier invoice here. The index `invoice_file_once` says if that is free. */
async function takeFile(call: MemberCall, path: string): Promise<{ sha256: string }> {
  const earlier = await invoicesOf(call).select('sha256').where('file_path', '=', path).executeTakeFirst();
  return earlier ?? attachFile(call, { path, purpose: 'invoice' });
}

export async function enterInvoice(call: MemberCall, input: NewInvoice): Promise<InvoiceDetail> {
  const { db, property, user, now } = call;
  const { supplier, amount_ore, due_date, file_path, kind = 'invoice' } = input;
  const number = input.invoice_number || null;
  const { sha256 } = await takeFile(call, file_path);
  const { id } = await db
    .insertInto('invoices')
    .values({
      property_id: property.id,
      supplier,
      supplier_key: matchKey(supplier),
      invoice_number: number,
      number_key: number && matchKey(number),
      kind,
      amount_ore,
      due_date,
      file_path,
      sha256,
      approvals_required: property.approvals_required,
      uploaded_by: user.id,
      created_at: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => invalid('file_path', 'invoice_file_in_use'));

  await addToTrail(call, id, 'entered');
  await rememberSupplier(call, supplier);
  await scheduleNotices(call, id, due_date);
  return readInvoice(call, id);
}
