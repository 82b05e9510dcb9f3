import type { EventDetail } from '@resident/contract/schemas';
import type { MemberCall } from '../../core/context';
import { notFound } from '../../core/errors';
import { nameOf } from '../people';
import { selectEvents } from './list-events';

export const isInCharge = (call: MemberCall, event: { creator_id: string }): boolean =>
  event.creator_id === call.user.id || call.can('moderate');

const readLinkedBooking = ({ db }: MemberCall, bookingId: string) =>
  db
    .selectFrom('bookings')
    .innerJoin('resources', 'resources.id', 'bookings.resource_id')
    .select(['resources.name as resource_name', 'starts_at', 'ends_at', 'status'])
    .where('bookings.id', '=', bookingId)
    .executeTakeFirstOrThrow();

export async function readEvent(call: MemberCall, id: string): Promise<EventDetail> {
  const { db, property } = call;
  const event = await selectEvents(call)
    .select(nameOf('events.creator_id', property.id).as('creator_name'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const attendees = await db
    .selectFrom('attendances')
    .select(['user_id', 'joined_at', nameOf('attendances.user_id', property.id).as('display_name')])
    .where('event_id', '=', id)
    .orderBy('joined_at')
    .orderBy('user_id')
    .execute();
  return {
    ...event,
    attendees,
    booking: event.booking_id ? await readLinkedBooking(call, event.booking_id) : null,
    can_cancel: isInCharge(call, event) && !event.cancelled && event.phase !== 'over',
  };
}
