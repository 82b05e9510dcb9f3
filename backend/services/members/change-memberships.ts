import type { Role } from '@resident/contract/roles';
import type { MemberCall } from '../../core/context';
import { onConstraint, Refusal } from '../../core/errors';
import { cancelLeaversBookings } from '../bookings/cancel-leavers-bookings';
import { sealUnitDocuments } from '../documents/unit-documents';
import { endFutureAttendance } from '../events/end-future-attendance';
import { peopleIn, recordName } from '../people';
import { recordChange } from '../properties/record-change';
import { withdrawAwaiting } from '../signatures/withdraw-awaiting';

interface Held {
  user_id: string | null;
  unit_id: string | null;
  role: Role;
}

function activeOf({ db, property }: MemberCall, userIds: string[]): Promise<Held[]> {
  return db
    .selectFrom('memberships')
    .select(['user_id', 'unit_id', 'role'])
    .where((eb) => eb.and({ property_id: property.id, status: 'active' }))
    .where((eb) => eb('user_id', '=', eb.fn.any(eb.val(userIds))))
    .execute();
}

async function settlePerson(call: MemberCall, userId: string, before: Held[], after: Held[]): Promise<void> {
  for (const unitId of new Set(before.map((held) => held.unit_id))) {
    if (!unitId || after.some((held) => held.unit_id === unitId)) continue;
    const unitEmptied = (await peopleIn(call, call.property.id, { unit_id: unitId })).length === 0;
    await cancelLeaversBookings(call, { userId, unitId, unitEmptied });
    if (unitEmptied) await sealUnitDocuments(call, unitId);
  }
  if (after.length === 0) {
    await endFutureAttendance(call, userId);
    await withdrawAwaiting(call, userId);
  }

  const onBoard = (held: Held[]): boolean => held.some(({ role }) => role === 'board');
  if (onBoard(before) !== onBoard(after)) {
    const person = await call.db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    await recordChange(call, {
      property_id: call.property.id,
      kind: onBoard(after) ? 'board_joined' : 'board_left',
      person_name: recordName(person),
    });
  }
}

/**
 * The one way a membership is changed or ended, with all that follows from it.
 * The caller holds the property's exclusive lock.
 */
export async function changeMemberships(
  call: MemberCall,
  which: { id: string } | { user_id: string } | { unit_id: string },
  change: { status: 'removed' } | { role: Role; unit_id: string | null },
): Promise<void> {
  const { db, property } = call;
  const rows = await db
    .selectFrom('memberships')
    .select(['id', 'user_id'])
    .where((eb) => eb.and({ ...which, property_id: property.id }))
    .where('status', '<>', 'removed')
    .forUpdate()
    .execute();
  const userIds = [...new Set(rows.flatMap((row) => row.user_id ?? []))];

  const before = await activeOf(call, userIds);
  await db
    .updateTable('memberships')
    .set(change)
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(rows.map((row) => row.id)))))
    .execute()
    .catch(onConstraint('membership_once', 'already_member'));
  const after = await activeOf(call, userIds);

  if ((await peopleIn(call, property.id, { role: 'administrator' })).length === 0)
    throw new Refusal('last_administrator');
  for (const userId of userIds) {
    const own = (held: Held[]) => held.filter((row) => row.user_id === userId);
    await settlePerson(call, userId, own(before), own(after));
  }
}
