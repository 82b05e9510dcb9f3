/** Who is calling, and may they? Every route that is not public passes through here. */
import { allows, type Permission, type Role } from '@resident/contract/roles';
import type { Property, User } from '@resident/contract/schemas';
import { sql, type RawBuilder } from 'kysely';
import type { Context, MemberCall, UserCall } from './context';
import { withNext } from './database/own-connections';
import { Refusal } from './errors';
import { lockOn, type LockMode } from './locks';
import { digest } from './secrets';
import type { Tables } from './tables';

export type PropertyTable =
  | 'properties'
  | {
      [Name in keyof Tables]: Tables[Name] extends { id: unknown; property_id: string } ? Name : never;
    }[keyof Tables];

/** SQL for a property's id. */
export type Target = RawBuilder<string | null>;

/** The property that a row belongs to. */
export const propertyOf = (table: PropertyTable, id: string): Target =>
  table === 'properties'
    ? sql`${id}::uuid`
    : sql`(select property_id from ${sql.table(table)} where id = ${id})`;

/** A property, and all that a person has been in it. */
export interface Standing {
  property: Property;
  memberships: { role: Role; unit_id: string | null; active: boolean }[] | null;
}

const standingOf = (userId: RawBuilder<unknown>, target: Target) => sql<Standing | null>`(
  select json_build_object('property', p, 'memberships', (
    select json_agg(json_build_object('role', role, 'unit_id', unit_id, 'active', status = 'active'))
    from memberships where user_id = ${userId} and property_id = p.id))
  from properties p where p.id = ${target})`;

/** The user behind a session token and, in the same round trip, their standing in `target`. */
export async function identify(
  { db, now }: Context,
  authorization: string | undefined,
  target?: Target,
): Promise<{ user: User; standing: Standing | null }> {
  const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
  if (!token) throw new Refusal('unauthenticated');
  // As one column, since the driver pays for each.
  const { rows } = await sql<{ caller: { user: User; standing: Standing | null } }>`
    select json_build_object(
      'user', json_build_object('id', u.id, 'email', u.email, 'display_name', u.display_name, 'phone', u.phone,
        'locale', u.locale, 'notifications', u.notifications),
      'standing', ${target ? standingOf(sql.raw('u.id'), target) : sql.raw('null')}) as caller
    from session_tokens s join users u on u.id = s.user_id
    where s.hash = ${digest(token)} and s.expires_at > ${now}`.execute(db);
  if (!rows[0]) throw new Refusal('unauthenticated');
  return rows[0].caller;
}

/** An outsider learns nothing: another property's id answers like an unknown one. */
export function rightsOf(
  standing: Standing | null,
  permission: Permission,
): Omit<MemberCall, keyof UserCall> {
  if (!standing?.memberships) throw new Refusal('not_found');
  const active = standing.memberships.filter((membership) => membership.active);
  if (active.length === 0) throw new Refusal('membership_removed', { property_id: standing.property.id });

  const { property } = standing;
  const roles = [...new Set(active.map((membership) => membership.role))];
  const unitIds = [...new Set(active.flatMap((membership) => membership.unit_id ?? []))];
  const can = (wanted: Permission): boolean => allows(property.type, roles, wanted);
  if (!can(permission)) throw new Refusal('forbidden');
  return { property, roles, unitIds, can };
}

// V8 is many times slower at a spread that is followed by more fields.
export const authorize = (call: UserCall, standing: Standing | null, permission: Permission): MemberCall =>
  Object.assign({}, call, rightsOf(standing, permission));

/**
 * Admits the caller to a property. Writes pass a lock: shared for most, exclusive for those that change
 * memberships. So within any write, who belongs to the property, a unit or the board holds still.
 */
export async function enter(
  call: UserCall,
  target: Target,
  permission: Permission,
  lock?: LockMode,
): Promise<MemberCall> {
  // A statement of its own: the next one must see what the lock's last holder committed.
  if (lock) await sql`select ${lockOn(target, lock)} ${withNext}`.execute(call.db);
  const { rows } = await sql<{ standing: Standing | null }>`
    select ${standingOf(sql.val(call.user.id), target)} as standing`.execute(call.db);
  return authorize(call, rows[0]?.standing ?? null, permission);
}
