import { sql } from 'kysely';
import type { MemberCall } from '../../core/context';
import { ownBookings } from './find-bookings';

const CANCELLED_ON_HOME = 10;

export async function bookingsForHome(call: MemberCall) {
  const [next, cancelled_bookings] = await Promise.all([
    ownBookings(call, 'active').limit(sql.lit(1)).executeTakeFirst(),
    ownBookings(call, 'cancelled').limit(sql.lit(CANCELLED_ON_HOME)).execute(),
  ]);
  return { next_booking: next ?? null, cancelled_bookings };
}

export async function hasResources({ db, property }: MemberCall): Promise<boolean> {
  const found = await db
    .selectFrom('resources')
    .select('id')
    .where('property_id', '=', property.id)
    .limit(1)
    .execute();
  return found.length > 0;
}
