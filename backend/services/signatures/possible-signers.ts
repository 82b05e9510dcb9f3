import type { Role } from '@resident/contract/roles';
import type { PossibleSigner } from '@resident/contract/schemas';
import { compareText } from '@resident/contract/text';
import { sql } from 'kysely';
import type { MemberCall } from '../../core/context';
import { maySeeDocument } from '../documents/visibility';

/** The active memberships of everyone who may see a document. */
export const readersOf = (call: MemberCall, documentId: string) =>
  call.db
    .selectFrom('documents')
    .innerJoin('memberships', 'memberships.property_id', 'documents.property_id')
    .innerJoin('users', 'users.id', 'memberships.user_id')
    .where('documents.id', '=', documentId)
    .where('memberships.status', '=', sql.lit('active'))
    .where(maySeeDocument(call, sql.ref('users.id')));

export async function possibleSigners(call: MemberCall, documentId: string): Promise<PossibleSigner[]> {
  const people = await readersOf(call, documentId)
    .leftJoin('units', 'units.id', 'memberships.unit_id')
    .select([
      'users.id',
      'display_name as name',
      sql<Role[]>`array_agg(distinct memberships.role)`.as('roles'),
      sql<string[]>`array_remove(array_agg(distinct units.label), null)`.as('unit_labels'),
      sql<boolean>`coalesce(bool_or(units.id = documents.unit_id), false)`.as('in_unit'),
    ])
    .groupBy('users.id')
    .execute();
  return people.sort((a, b) => compareText(a.name, b.name));
}
