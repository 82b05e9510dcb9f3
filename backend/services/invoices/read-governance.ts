import type { Governance } from '@resident/contract/schemas';
import { compareText } from '@resident/contract/text';
import { z } from 'zod';
import type { MemberCall } from '../../core/context';
import { page, PAGE_LIMIT, readCursor } from '../../core/paging';
import { peopleIn, recordName } from '../people';

export async function readGovernance(call: MemberCall, cursor?: string): Promise<Governance> {
  const { db, property } = call;
  const [before] = readCursor(cursor, z.tuple([z.int()])) ?? [Number.MAX_SAFE_INTEGER];
  const [changes, board] = await Promise.all([
    db
      .selectFrom('governance_changes')
      .selectAll()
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
