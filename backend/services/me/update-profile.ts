import type { Me, ProfileChange } from '@resident/contract/schemas';
import type { UserCall } from '../../core/context';
import { readMe } from './read-me';

export async function updateProfile(call: UserCall, change: ProfileChange): Promise<Me> {
  const values = change.phone === '' ? { ...change, phone: null } : change;
  if (Object.keys(values).length > 0) {
    await call.db
      .updateTable('users')
      .set(values)
      .where('id', '=', call.user.id)
      .where('email', 'is not', null)
      .execute();
  }
  return readMe({ ...call, user: { ...call.user, ...values } });
}
