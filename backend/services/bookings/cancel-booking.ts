import type { Booking } from '@resident/contract/schemas';
import { sql } from 'kysely';
import type { MemberCall } from '../../core/context';
import { Refusal } from '../../core/errors';
import type { Condition } from './conditions';
import { readBooking } from './find-bookings';
import { cancellationLetters, tellHolders } from './notices';

/** Cancels the active bookings that match, and gives them. Of two calls that race, one gets each row. */
export function cancelWhere({ db, now, user }: MemberCall, condition: Condition, reason?: string) {
  return db
    .updateTable('bookings')
    .set({ status: 'cancelled', cancelled_at: now, cancelled_by: user.id, cancel_reason: reason ?? null })
    .where(condition)
    .where('status', '=', sql.lit('active'))
    .returning(['user_id', 'unit_id', 'for_unit'])
    .execute();
}

/** For the holder, or the administrator who made it for a unit. Cancelling twice is cancelling once. */
export async function cancelBooking(call: MemberCall, id: string): Promise<void> {
  const booking = await readBooking(call, id);
  const madeIt = booking.user_id === call.user.id && call.can('manage_bookings');
  if (!booking.held && !madeIt) throw new Refusal('forbidden');
  if (booking.status === 'cancelled') return;
  if (call.now.toISOString() > booking.cancel_until) {
    throw new Refusal('cutoff', { cancel_until: booking.cancel_until });
  }
  const cancelled = await cancelWhere(call, sql`id = ${id}`);
  if (!booking.held) await tellHolders(call, cancelled, cancellationLetters(call, booking));
}

/** The administrator's cancellation: it needs a reason, and ignores the cut-off. */
export async function revokeBooking(call: MemberCall, id: string, reason: string): Promise<Booking> {
  const cancelled = await cancelWhere(call, sql`id = ${id} and ends_at > ${call.now}`, reason);
  const booking = await readBooking(call, id);
  if (booking.status === 'active') throw new Refusal('booking_over');
  await tellHolders(call, cancelled, cancellationLetters(call, booking));
  return booking;
}
