/** Conditions on the table `bookings`, each written so that an index serves it and history is never read. */
import { sql, type RawBuilder } from 'kysely';
import type { MemberCall } from '../../core/context';

export type Condition = RawBuilder<boolean>;

/** In the exclusion constraint's own terms. With no `until`, everything from `from` on. */
export const activeDuring = (
  resourceId: string,
  from: Date | string,
  until: string | null = null,
): Condition =>
  sql`(bookings.resource_id = ${resourceId} and bookings.status = 'active'
    and tstzrange(bookings.starts_at, bookings.ends_at) && tstzrange(${from}, ${until}))`;

/** A unit's bookings that have not started. The test on `ends_at` adds nothing but the use of the index. */
export const futureOfUnit = (unitId: string, now: Date): Condition =>
  sql`(bookings.unit_id = ${unitId} and bookings.ends_at > ${now}
    and bookings.starts_at > ${now} and bookings.status = 'active')`;

/** The caller's own: those they made for a unit they live in, and those the administrator made for it. */
export const heldBy = ({ user, unitIds }: MemberCall): Condition =>
  sql`(bookings.unit_id = any(${unitIds}) and (bookings.for_unit or bookings.user_id = ${user.id}))`;

/** The columns that tell staff who holds a booking. */
export const unitLabel = sql<string>`(select label from units where units.id = bookings.unit_id)`;
export const holderName = sql<string | null>`(
  select nullif(display_name, '') from users where users.id = bookings.user_id and not bookings.for_unit)`;
