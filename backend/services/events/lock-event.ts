import type { EventSummary } from '@resident/contract/schemas';
import type { MemberCall } from '../../core/context';
import { notFound } from '../../core/errors';
import { selectEvents } from './list-events';

/** The event, held still until the transaction ends. */
export async function lockEvent(call: MemberCall, id: string): Promise<EventSummary> {
  await call.db.selectFrom('events').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  // A statement of its own: the count must include whoever held the lock last.
  return selectEvents(call).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}
