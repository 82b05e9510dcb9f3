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

/** Grouped here, since the database would start a sort for each person. */
export async function possibleSigners(call: MemberCall, documentId: string): Promise<PossibleSigner[]> {
  const memberships = await readersOf(call, documentId)
    .leftJoin('units', 'units.id', 'memberships.unit_id')
    .select(['users.id', 'display_name as name', 'memberships.role', 'units.label'])
    .select(sql<boolean | null>`units.id = documents.unit_id`.as('in_unit'))
    .execute();
  const people = new Map<string, PossibleSigner>();
  const including = <Text extends string>(texts: Text[], text: Text | null): Text[] =>
    text === null || texts.includes(text) ? texts : [...texts, text].sort(compareText);
  for (const { id, name, role, label, in_unit } of memberships) {
    const known = people.get(id);
    people.set(id, {
      id,
      name,
      roles: including(known?.roles ?? [], role),
      unit_labels: including(known?.unit_labels ?? [], label),
      in_unit: Boolean(known?.in_unit || in_unit),
    });
  }
  return [...people.values()].sort((a, b) => compareText(a.name, b.name));
}
