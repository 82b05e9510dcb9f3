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
    .returning('id')
    .execute();
  const me = await readMe(call);

  const seats = me.memberships.filter(({ role }) => role === 'board');
  for (const propertyId of new Set(seats.map((seat) => seat.property_id))) {
    const isNew = seats.every(
      (seat) => seat.property_id !== propertyId || claimed.some(({ id }) => id === seat.id),
    );
    if (isNew)
      await recordChange(call, {
        property_id: propertyId,
        kind: 'board_joined',
        person_name: recordName(user),
      });
  }
  return me;
}
