import type { MemberCall } from '../../core/context';

/** Frees the places of someone who leaves the property. Started and cancelled events keep their lists. */
export async function endFutureAttendance({ db, property, now }: MemberCall, userId: string): Promise<void> {
  const open = db
    .selectFrom('events')
    .select('id')
    .where('property_id', '=', property.id)
    .where('starts_at', '>', now.toISOString())
    .where('cancelled', '=', false);
  await db.deleteFrom('attendances').where('user_id', '=', userId).where('event_id', 'in', open).execute();
}
