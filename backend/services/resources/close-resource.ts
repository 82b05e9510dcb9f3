import type { Closure, NewClosure } from '@resident/contract/schemas';
import type { MemberCall } from '../../core/context';
import { invalid } from '../../core/errors';
import { activeDuring } from '../bookings/conditions';
import { cancelWhere } from '../bookings/cancel-booking';
import { closureLetters, tellHolders } from '../bookings/notices';
import { lockResource } from './find-resources';

const MAX_CLOSURES = 100;

/** Cancels the unfinished bookings that the period touches, and tells those who held them. */
export async function closeResource(call: MemberCall, id: string, period: NewClosure): Promise<Closure> {
  const { db, property, user } = call;
  const now = call.now.toISOString();
  if (period.ends_at <= now) throw invalid('ends_at', 'closure_over');
  const resource = await lockResource(call, id);
  const coming = await db
    .selectFrom('closures')
    .select('id')
    .where('resource_id', '=', id)
    .where('ends_at', '>', now)
    .execute();
  if (coming.length >= MAX_CLOSURES) throw invalid('body', 'too_many', { max: MAX_CLOSURES });

  const closure = await db
    .insertInto('closures')
    .values({ ...period, resource_id: id, property_id: property.id, created_by: user.id })
    .returningAll()
    .executeTakeFirstOrThrow();
  const from = period.starts_at > now ? period.starts_at : now;
  const cancelled = await cancelWhere(call, activeDuring(id, from, period.ends_at), period.reason);
  await tellHolders(call, cancelled, closureLetters(call, resource.name, closure));
  return closure;
}

/** Frees the slots. Bookings that the closure cancelled stay cancelled. */
export async function reopenResource({ db }: MemberCall, closureId: string): Promise<void> {
  await db.deleteFrom('closures').where('id', '=', closureId).execute();
}
