import { sql } from 'kysely';
import type { MemberCall } from '../../core/context';
import { selectUnfinished } from './list-events';

export async function eventsForHome(call: MemberCall) {
  const next = await selectUnfinished(call)
    .where('cancelled', '=', sql.lit(false))
    .limit(sql.lit(1))
    .executeTakeFirst();
  return { next_event: next ?? null };
}
