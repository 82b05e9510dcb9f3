import type { Insertable } from 'kysely';
import type { UserCall } from '../../core/context';
import type { Tables } from '../../core/tables';
import { recordName } from '../people';

type Change = Omit<Insertable<Tables['governance_changes']>, 'actor_name' | 'created_at'>;

/** Keeps, for the board and the auditor, each change to who approves invoices and how many must. */
export async function recordChange(
  { db, user, now }: UserCall,
  change: Change,
  actorName = recordName(user),
): Promise<void> {
  await db
    .insertInto('governance_changes')
    .values({ ...change, actor_name: actorName, created_at: now })
    .execute();
}
