import type { Governance } from '@resident/contract/schemas';
import { compareText } from '@resident/contract/text';
import { sql } from 'kysely';
import { z } from 'zod';
import type { MemberCall } from '../../core/context';
import { page, PAGE_LIMIT, readCursor } from '../../core/paging';
import { peopleIn, recordName } from '../people';

/** A newcomer joins before giving a name, and is recorded by address. Their name is shown beside it. */
const personName = sql<string | null>`coalesce((
  select person.display_name || ' (' || person_name || ')'
  from memberships held join users person on person.id = held.user_id
  where held.invited_email = person_name and held.property_id = governance_changes.property_id
    and person.display_name <> ''
  limit 1), person_name)`;

export async function readGovernance(call: MemberCall, cursor?: string): Promise<Governance> {
  const { db, property } = call;
  const [before] = readCursor(cursor, z.tuple([z.int()])) ?? [Number.MAX_SAFE_INTEGER];
  const [changes, board] = await Promise.all([
    db
      .selectFrom('governance_changes')
      .select(['id', 'kind', 'actor_name', 'old_value', 'new_value', 'created_at'])
      .select(personName.as('person_name'))
      .where('property_id', '=', property.id)
      .where('id', '<', before)
      .orderBy('id', 'desc')
      .limit(PAGE_LIMIT)
      .execute(),
    peopleIn(call, property.id, { role: 'board' }),
  ]);
  return {
    ...page(changes, ({ id }) => [id]),
    approvals_required: property.approvals_required,
    board: board.map(recordName).sort(compareText),
  };
}
