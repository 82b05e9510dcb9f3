import type { EventDetail } from '@resident/contract/schemas';
import type { MemberCall } from '../../core/context';
import { Refusal } from '../../core/errors';
import { lockEvent } from './lock-event';
import { isInCharge, readEvent } from './read-event';

export async function cancelEvent(call: MemberCall, id: string): Promise<EventDetail> {
  const event = await lockEvent(call, id);
  if (!isInCharge(call, event)) throw new Refusal('forbidden');
  if (event.phase === 'over') throw new Refusal('event_closed');
  await call.db.updateTable('events').set({ cancelled: true }).where('id', '=', id).execute();
  return readEvent(call, id);
}
