/** Questions about people that several features ask. */
import type { Role } from '@resident/contract/roles';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../core/context';

/** The name that goes into a record. Someone who has given none is known by their address. */
export const recordName = (user: { display_name: string; email: string | null }): string =>
  user.display_name || (user.email ?? '');

/**
 * SQL for the name to show beside what a user wrote, such as `nameOf('posts.author_id', propertyId)`.
 * Null once they have left the property. It never falls back on their address.
 */
export const nameOf = (userColumn: string, propertyId: string): RawBuilder<string | null> => sql`(
  select person.display_name from users person
  where person.id = ${sql.ref(userColumn)} and exists (
    select from memberships held
    where held.user_id = person.id and held.property_id = ${propertyId} and held.status = 'active'))`;

/** The active members who hold a role or live in a unit, each once. */
export function peopleIn({ db }: Context, propertyId: string, filter: { role: Role } | { unit_id: string }) {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.user_id')
    .select(['users.id', 'display_name', 'email', 'phone'])
    .distinct()
    .where('property_id', '=', propertyId)
    .where((eb) =>
      'role' in filter ? eb('role', '=', sql.lit(filter.role)) : eb('unit_id', '=', filter.unit_id),
    )
    .where('status', '=', sql.lit('active'))
    .execute();
}
