import type { TrailStep } from '@resident/contract/invoices';
import type { Context, MemberCall } from '../../core/context';
import { recordName } from '../people';

export async function addToTrail(
  { db, user, now }: MemberCall,
  invoiceId: string,
  step: TrailStep,
  reason?: string | null,
): Promise<void> {
  await db
    .insertInto('invoice_trail')
    .values({
      invoice_id: invoiceId,
      step,
      actor_id: user.id,
      actor_name: recordName(user),
      reason,
      created_at: now,
    })
    .execute();
}

export const readTrails = ({ db }: Context, invoiceIds: string[]) =>
  db
    .selectFrom('invoice_trail')
    .select(['invoice_id', 'step', 'actor_name', 'reason', 'created_at'])
    .where((eb) => eb('invoice_id', '=', eb.fn.any(eb.val(invoiceIds))))
    .orderBy('entry_order')
    .execute();
