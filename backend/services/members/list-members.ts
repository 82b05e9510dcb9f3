import type { Member } from '@resident/contract/schemas';
import { compareText, compareUnits } from '@resident/contract/text';
import type { MemberCall } from '../../core/context';
import { notFound } from '../../core/errors';

const members = ({ db, property }: MemberCall) =>
  db
    .selectFrom('memberships')
    .leftJoin('users', 'users.id', 'memberships.user_id')
    .leftJoin('units', 'units.id', 'memberships.unit_id')
    .select([
      'memberships.id',
      'user_id',
      'memberships.property_id',
      'unit_id',
      'role',
      'status',
      'invited_email',
    ])
    .select(['display_name', 'phone', 'units.label as unit_label'])
    .where('memberships.property_id', '=', property.id)
    .where('status', '<>', 'removed');

export const readMember = (call: MemberCall, id: string): Promise<Member> =>
  members(call).where('memberships.id', '=', id).executeTakeFirstOrThrow(notFound);

export async function listMembers(call: MemberCall): Promise<Member[]> {
  const name = (member: Member): string => member.display_name || member.invited_email;
  return (await members(call).execute()).sort(
    (a, b) => compareUnits(a.unit_label, b.unit_label) || compareText(name(a), name(b)),
  );
}
