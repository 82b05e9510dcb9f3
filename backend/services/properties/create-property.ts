import type { NewProperty, Property } from '@resident/contract/schemas';
import type { UserCall } from '../../core/context';
import type { Db } from '../../core/database/open';
import { Refusal } from '../../core/errors';
import { lockName } from '../../core/locks';
import { sameSecret } from '../../core/secrets';

export async function anyPropertyExists(db: Db): Promise<boolean> {
  return Boolean(await db.selectFrom('properties').select('id').limit(1).executeTakeFirst());
}

/** The first property takes the set-up key. After that, only administrators create more. */
async function mayCreate({ db, user, config }: UserCall, setupKey = ''): Promise<boolean> {
  await lockName(db, 'create property');
  if (!(await anyPropertyExists(db))) return sameSecret(setupKey, config.setupKey);
  const administers = await db
    .selectFrom('memberships')
    .select('id')
    .where((eb) => eb.and({ user_id: user.id, role: 'administrator', status: 'active' }))
    .executeTakeFirst();
  return Boolean(administers);
}

export async function createProperty(
  call: UserCall,
  { setup_key, ...values }: NewProperty,
): Promise<Property> {
  const { db, user, now } = call;
  if (!(await mayCreate(call, setup_key))) throw new Refusal('forbidden');
  const property = await db
    .insertInto('properties')
    .values({ ...values, created_at: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  await db
    .insertInto('memberships')
    .values({
      property_id: property.id,
      user_id: user.id,
      role: 'administrator',
      status: 'active',
      invited_email: user.email,
      invited_at: now,
    })
    .execute();
  return property;
}
