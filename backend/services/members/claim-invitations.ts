import type { Me } from '@resident/contract/schemas';
import type { UserCall } from '../../core/context';
import { readMe } from '../me/read-me';
import { recordName } from '../people';
import { recordChange } from '../properties/record-change';

export async function claimInvitations(call: UserCall): Promise<Me> {
  const { db, user } = call;
  const claimed = await db
    .updateTable('memberships')
    .set({ status: 'active', user_id: user.id })
    .where('invited_email', '=', user.email)
    .where('status', '=', 'invited')
    .returning(['id', 'invited_by'])
    .execute();
  const me = await readMe(call);

  const seats = me.memberships.filter(({ role }) => role === 'board');
  for (const propertyId of new Set(seats.map((seat) => seat.property_id))) {
    const invitations = seats
      .filter((seat) => seat.property_id === propertyId)
      .map((seat) => claimed.find(({ id }) => id === seat.id));
    if (invitations.includes(undefined)) continue;
    // The auditor asks who put someone on the board, which is the one who invited them.
    const inviter = await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', invitations[0]?.invited_by ?? user.id)
      .executeTakeFirstOrThrow();
    await recordChange(
      call,
      { property_id: propertyId, kind: 'board_joined', person_name: recordName(user) },
      recordName(inviter) || undefined,
    );
  }
  return me;
}
