import { allows, ROLES } from '@resident/contract/roles';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { MemberCall } from '../../core/context';

/**
 * SQL for whether a person may see the row of `documents` that the query is on. It is the caller unless
 * `userId` names someone else, as a value or as a column such as `sql.ref('users.id')`.
 */
export function maySeeDocument(
  { property, user }: MemberCall,
  userId: string | Expression<string | null> = user.id,
): RawBuilder<boolean> {
  const staff = ROLES.filter((role) => allows(property.type, [role], 'manage_documents'));
  return sql`exists (
    select from memberships reader
    where reader.user_id = ${userId} and reader.property_id = documents.property_id and reader.status = 'active'
      and (documents.unit_id is null or reader.role = any(${staff})
        or (reader.unit_id = documents.unit_id and not documents.staff_only)))`;
}
