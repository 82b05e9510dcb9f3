import {
  id as uuid,
  instant,
  type Booking,
  type BookingsQuery,
  type List,
  type StaffBooking,
} from '@resident/contract/schemas';
import { sql } from 'kysely';
import { z } from 'zod';
import type { MemberCall } from '../../core/context';
import { notFound } from '../../core/errors';
import { page, PAGE_LIMIT, readCursor } from '../../core/paging';
import { activeDuring, heldBy, holderName, unitLabel } from './conditions';

const bookings = ({ db }: MemberCall) =>
  db
    .selectFrom('bookings')
    .selectAll('bookings')
    .select(sql<string>`(select name from resources where id = bookings.resource_id)`.as('resource_name'));

/** A booking of the property, and whether the caller holds it. */
export const readBooking = (call: MemberCall, id: string): Promise<Booking & { held: boolean }> =>
  bookings(call)
    .select(heldBy(call).as('held'))
    .where('id', '=', id)
    .where('property_id', '=', call.property.id)
    .executeTakeFirstOrThrow(notFound);

/** The caller's unfinished bookings, soonest first. Cancelled ones count only when staff gave a reason. */
export const ownBookings = (call: MemberCall, status: Booking['status']) =>
  bookings(call)
    .where(heldBy(call))
    .where('ends_at', '>', call.now.toISOString())
    .where(status === 'active' ? sql<boolean>`status = 'active'` : sql<boolean>`cancel_reason is not null`)
    .orderBy('starts_at')
    .orderBy('id');

const sortKey = z.tuple([instant, uuid]);

export async function listOwnBookings(call: MemberCall, query: BookingsQuery): Promise<List<Booking>> {
  const after = readCursor(query.cursor, sortKey);
  let rows = ownBookings(call, query.status ?? 'active').limit(PAGE_LIMIT);
  if (after) rows = rows.where(sql<boolean>`(starts_at, id) > (${after[0]}, ${after[1]})`);
  return page(await rows.execute(), (row) => [row.starts_at, row.id]);
}

/** Who has booked a resource. The window bounds the list. */
export const listResourceBookings = (call: MemberCall, resourceId: string): Promise<StaffBooking[]> =>
  bookings(call)
    .select([unitLabel.as('unit_label'), holderName.as('user_name')])
    .where(activeDuring(resourceId, call.now))
    .orderBy('starts_at')
    .execute();
