import type { InvoiceDetail, NewInvoiceDecision } from '@resident/contract/schemas';
import { sql } from 'kysely';
import type { MemberCall } from '../../core/context';
import { notFound, Refusal } from '../../core/errors';
import { recordName } from '../people';
import { announceOutcome } from './notices';
import { obstacleFor } from './queries';
import { readInvoice } from './read-invoice';
import { addToTrail } from './trail';

export async function decideInvoice(
  call: MemberCall,
  id: string,
  input: NewInvoiceDecision,
): Promise<InvoiceDetail> {
  const { db, user, now } = call;
  const { decision } = input;
  const reason = input.reason || null;
  const invoice = await db
    .selectFrom('invoices')
    .select(['approved_by', 'approvals_required', obstacleFor(sql.val(user.id)).as('obstacle')])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  if (invoice.obstacle) throw new Refusal(invoice.obstacle);

  await db
    .insertInto('invoice_decisions')
    .values({
      invoice_id: id,
      board_user_id: user.id,
      name: recordName(user),
      decision,
      reason,
      decided_at: now,
    })
    .execute();
  await addToTrail(call, id, decision === 'approve' ? 'approval' : 'rejected', reason);

  const update = db.updateTable('invoices').where('id', '=', id);
  const approved_by = [...invoice.approved_by, user.id];
  if (decision === 'reject') {
    await update.set({ status: 'rejected', closed_at: now }).execute();
  } else if (approved_by.length < invoice.approvals_required) {
    await update.set({ approved_by }).execute();
  } else {
    await update.set({ approved_by, status: 'approved', closed_at: now }).execute();
    await addToTrail(call, id, 'approved');
  }

  const decided = await readInvoice(call, id);
  await announceOutcome(call, decided);
  return decided;
}
