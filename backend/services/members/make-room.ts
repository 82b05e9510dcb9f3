import { rolesOf, type Role } from '@resident/contract/roles';
import type { MemberCall } from '../../core/context';
import { invalid, Refusal } from '../../core/errors';
import { sealUnitDocuments, unitHasDocuments } from '../documents/unit-documents';
import { peopleIn } from '../people';
import { requireUnit } from '../properties/units';
import { changeMemberships } from './change-memberships';

export function requireRole({ property }: MemberCall, role: Role): void {
  if (!rolesOf(property.type).includes(role)) throw invalid('role', 'no_board_in_rental');
}

/** Readies a unit for someone moving in. A newcomer must not inherit the last household's papers unasked. */
export async function makeRoom(
  call: MemberCall,
  unitId: string,
  email: string,
  takesOver?: boolean,
): Promise<void> {
  await requireUnit(call, unitId);
  if (takesOver) {
    await changeMemberships(call, { unit_id: unitId }, { status: 'removed' });
    // Also when the last household never signed in, and so had no active member to lose.
    return sealUnitDocuments(call, unitId);
  }
  if (takesOver === false) return;

  const household = await peopleIn(call, call.property.id, { unit_id: unitId });
  const isNewcomer = household.length > 0 && !household.some((person) => person.email === email);
  if (isNewcomer && (await unitHasDocuments(call, unitId))) throw new Refusal('household_choice');
}
