import { enter, propertyOf } from '../../core/access';
import type { UserCall } from '../../core/context';
import { changeMemberships } from '../members/change-memberships';
import { readMe } from './read-me';

/** The row stays, empty, for what the person wrote. Decisions and signatures hold their own copy of the name. */
export async function deleteAccount(call: UserCall): Promise<void> {
  const { db, user } = call;
  const { memberships } = await readMe(call);
  // Locks are taken in one order, so two people leaving the same properties cannot deadlock.
  for (const propertyId of [...new Set(memberships.map((held) => held.property_id))].sort()) {
    const member = await enter(call, propertyOf('properties', propertyId), 'take_part', 'exclusive');
    await changeMemberships(member, { user_id: user.id }, { status: 'removed' });
  }

  await db
    .updateTable('memberships')
    .set({ status: 'removed', invited_email: '' })
    .where('invited_email', '=', user.email)
    .execute();
  await db
    .updateTable('users')
    .set({ email: null, display_name: '', phone: null })
    .where('id', '=', user.id)
    .execute();
  await db.deleteFrom('sign_ins').where('user_id', '=', user.id).execute();
  await db.deleteFrom('idempotency_keys').where('user_id', '=', user.id).execute();
  await db.deleteFrom('sign_in_codes').where('email', '=', user.email).execute();
  await db.deleteFrom('mail_queue').where('recipient', '=', user.email).execute();
}
