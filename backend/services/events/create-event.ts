import type { EventDetail, NewEvent } from '@resident/contract/schemas';
import type { MemberCall } from '../../core/context';
import { invalid } from '../../core/errors';
import { ownBookings } from '../bookings/find-bookings';
import { readEvent } from './read-event';

export async function createEvent(call: MemberCall, input: NewEvent): Promise<EventDetail> {
  if (input.booking_id) {
    await ownBookings(call, 'active')
      .where('bookings.id', '=', input.booking_id)
      .executeTakeFirstOrThrow(() => invalid('booking_id', 'event_booking_unavailable'));
  }
  const { id } = await call.db
    .insertInto('events')
    .values({
      ...input,
      description: input.description ?? '',
      place: input.place ?? '',
      property_id: call.property.id,
      creator_id: call.user.id,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return readEvent(call, id);
}
