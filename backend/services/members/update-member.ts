import type { Member, MemberChange } from '@resident/contract/schemas';
import type { MemberCall } from '../../core/context';
import { changeMemberships } from './change-memberships';
import { readMember } from './list-members';
import { makeRoom, requireRole } from './make-room';

export async function updateMember(call: MemberCall, id: string, change: MemberChange): Promise<Member> {
  const member = await readMember(call, id);
  const { role = member.role, unit_id = member.unit_id } = change;
  requireRole(call, role);
  if (unit_id && unit_id !== member.unit_id)
    await makeRoom(call, unit_id, member.invited_email, change.takes_over);
  await changeMemberships(call, { id }, { role, unit_id });
  return readMember(call, id);
}

export async function removeMember(call: MemberCall, id: string): Promise<void> {
  await changeMemberships(call, { id }, { status: 'removed' });
}
