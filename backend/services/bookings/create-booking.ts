import { randomUUID } from 'node:crypto';
import type { Booking, NewBooking, Resource } from '@resident/contract/schemas';
import { cancelDeadline, lastDayOfWindow, slotAt, WINDOW_DAYS, type Period } from '@resident/contract/slots';
import { dateOf } from '@resident/contract/time';
import { sql } from 'kysely';
import type { MemberCall } from '../../core/context';
import { invalid, onConstraint, Refusal } from '../../core/errors';
import { requireUnit } from '../properties/units';
import { lockResource } from '../resources/find-resources';
import { activeDuring, futureOfUnit } from './conditions';
import { bookedForUnitLetters, tellHolders } from './notices';

async function chooseUnit(
  call: MemberCall,
  asked: NewBooking['unit_id'],
): Promise<Pick<Booking, 'unit_id' | 'for_unit'>> {
  const { unitIds, can } = call;
  const unit_id = asked ?? (unitIds.length === 1 ? unitIds[0] : undefined);
  if (!unit_id) {
    const hasChoice = unitIds.length > 1 || can('manage_bookings');
    throw invalid('unit_id', hasChoice ? 'booking_needs_unit' : 'booker_has_no_unit');
  }
  if (unitIds.includes(unit_id)) return { unit_id, for_unit: false };
  await requireUnit(call, unit_id);
  if (!can('manage_bookings')) throw new Refusal('forbidden');
  return { unit_id, for_unit: true };
}

function requireSlot(resource: Resource, startsAt: string, now: Date): Period {
  const slot = slotAt(resource, startsAt);
  if (!slot) throw invalid('starts_at', 'not_a_slot');
  if (slot.start <= now.getTime()) throw invalid('starts_at', 'slot_started');
  if (slot.date > lastDayOfWindow(dateOf(now)))
    throw invalid('starts_at', 'beyond_window', { days: WINDOW_DAYS });
  return slot;
}

interface Obstacles {
  closed: boolean;
  /** A booking in the way. `same` when it is the very one asked for, as after a lost answer. */
  clash: { id: string; same: boolean } | null;
  at_limit: boolean;
}

/**
 * Inserts the booking unless something is in its way, and says what is. It must be a later statement
 * than the lock on the resource, to see what the lock's last holder committed.
 */
async function insertUnlessBlocked(call: MemberCall, booking: Booking, limit: number) {
  const { resource_id, user_id, unit_id, starts_at, ends_at } = booking;
  // One parameter for the whole row keeps the statement small enough to stay prepared.
  const row = JSON.stringify({ ...booking, property_id: call.property.id, created_at: call.now });
  const { rows } = await sql<Obstacles>`
    with obstacles as (
      select
        exists (
          select from closures
          where resource_id = ${resource_id} and ends_at > ${starts_at} and starts_at < ${ends_at}) as closed,
        (select json_build_object('id', id, 'same',
            starts_at = ${starts_at} and ends_at = ${ends_at} and unit_id = ${unit_id}
            and (for_unit or user_id = ${user_id}))
          from bookings where ${activeDuring(resource_id, starts_at, ends_at)} limit 1) as clash,
        (select count(*) from bookings
          where ${futureOfUnit(unit_id, call.now)} and ${activeDuring(resource_id, call.now)})
          >= ${limit} as at_limit
    ), inserted as (
      insert into bookings
      select * from json_populate_record(null::bookings, ${row})
      where (select not closed and clash is null and not at_limit from obstacles)
    )
    select * from obstacles`
    .execute(call.db)
    .catch(onConstraint('booking_overlap', 'slot_taken'));
  return rows[0];
}

export async function createBooking(call: MemberCall, input: NewBooking): Promise<Booking> {
  const unit = await chooseUnit(call, input.unit_id);
  const resource = await lockResource(call, input.resource_id);
  if (!resource.active) throw new Refusal('resource_closed');
  const { start, end } = requireSlot(resource, input.starts_at, call.now);

  const booking: Booking = {
    id: randomUUID(),
    resource_id: resource.id,
    resource_name: resource.name,
    user_id: call.user.id,
    ...unit,
    starts_at: new Date(start).toISOString(),
    ends_at: new Date(end).toISOString(),
    status: 'active',
    cancel_until: new Date(cancelDeadline(start, resource.cancel_cutoff_hours)).toISOString(),
    cancel_reason: null,
  };
  const max = resource.max_future_bookings;
  const { closed, clash, at_limit } = (await insertUnlessBlocked(call, booking, max)) ?? {};
  if (closed) throw new Refusal('resource_closed');
  if (clash) throw new Refusal('slot_taken', clash.same ? { own_booking_id: clash.id } : undefined);
  if (at_limit) throw new Refusal('limit', { max });

  if (booking.for_unit) await tellHolders(call, [booking], bookedForUnitLetters(call, booking));
  return booking;
}
