import { rolesOf, type Role } from '@resident/contract/roles';
import type { MemberCall } from '../../core/context';
import { invalid, Refusal } from '../../core/errors';
import { unitHasDocuments } from '../documents/unit-documents';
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
  if (takesOver) return changeMemberships(call, { unit_id: unitId }, { status: 'removed' });
  if (takesOver === false) return;

  const household = await peopleIn(call, call.property.id, { unit_id: unitId });
  const isNewcomer = household.length > 0 && !household.some((person) => person.email === email);
  if (isNewcomer && (await unitHasDocuments(call, unitId))) throw new Refusal('household_choice');
}
