import type { EventDetail, EventSummary } from '@resident/contract/schemas';
import type { MemberCall } from '../../core/context';
import { Refusal } from '../../core/errors';
import { lockEvent } from './lock-event';
import { readEvent } from './read-event';

/** From the start or the cancellation on, the list of attendees is a record. */
async function lockOpenEvent(call: MemberCall, id: string): Promise<EventSummary> {
  const event = await lockEvent(call, id);
  if (event.cancelled || event.phase !== 'upcoming') throw new Refusal('event_closed');
  return event;
}

export async function joinEvent(call: MemberCall, id: string): Promise<EventDetail> {
  const { joined, capacity, attendee_count } = await lockOpenEvent(call, id);
  if (!joined) {
    if (capacity !== null && attendee_count >= capacity) throw new Refusal('event_full');
    await call.db
      .insertInto('attendances')
      .values({ event_id: id, user_id: call.user.id, joined_at: call.now })
      .execute();
  }
  return readEvent(call, id);
}

export async function leaveEvent(call: MemberCall, id: string): Promise<EventDetail> {
  await lockOpenEvent(call, id);
  await call.db
    .deleteFrom('attendances')
    .where('event_id', '=', id)
    .where('user_id', '=', call.user.id)
    .execute();
  return readEvent(call, id);
}
