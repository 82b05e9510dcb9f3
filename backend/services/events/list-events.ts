import { MAX_EVENT_DAYS } from '@resident/contract/events';
import { id, instant, type EventSummary, type List } from '@resident/contract/schemas';
import { DAY } from '@resident/contract/time';
import { sql } from 'kysely';
import { z } from 'zod';
import type { MemberCall } from '../../core/context';
import { page, PAGE_LIMIT, readCursor } from '../../core/paging';

/** The property's events, as they look to the caller just now. */
export const selectEvents = ({ db, property, user, now }: MemberCall) =>
  db
    .selectFrom('events')
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('attendances')
        .select([
          sql<number>`count(*)`.as('attendee_count'),
          sql<boolean>`count(*) filter (where user_id = ${user.id}) > 0`.as('joined'),
        ])
        .whereRef('event_id', '=', 'events.id')
        .as('attendance'),
    )
    .selectAll()
    .select(
      sql<EventSummary['phase']>`
        case when starts_at > ${now} then 'upcoming' when ends_at > ${now} then 'ongoing' else 'over' end`.as(
        'phase',
      ),
    )
    .where('property_id', '=', property.id);

/** As a subquery, its value is hidden from the planner, which then keeps one plan instead of making one at each call. */
const unseen = (moment: number) => sql<string>`(select ${new Date(moment)}::timestamptz)`;

/** Soonest first. No event lasts beyond the limit, so older history is never read. */
export const selectUnfinished = (call: MemberCall) =>
  selectEvents(call)
    .where('starts_at', '>', unseen(call.now.getTime() - MAX_EVENT_DAYS * DAY))
    .where('ends_at', '>', unseen(call.now.getTime()))
    .orderBy('starts_at')
    .orderBy('id');

const sortKey = z.tuple([instant, id]);

export async function listEvents(call: MemberCall, cursor?: string): Promise<List<EventSummary>> {
  const after = readCursor(cursor, sortKey);
  let query = selectUnfinished(call).limit(PAGE_LIMIT);
  if (after) query = query.where((eb) => eb(eb.refTuple('starts_at', 'id'), '>', eb.tuple(...after)));
  return page(await query.execute(), (event) => [event.starts_at, event.id]);
}
