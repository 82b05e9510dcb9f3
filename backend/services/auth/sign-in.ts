import { MINUTE } from '@resident/contract/time';
import { inTransaction, type Context } from '../../core/context';
import { Refusal } from '../../core/errors';
import { lockName } from '../../core/locks';
import { digest } from '../../core/secrets';
import { startSession } from './sessions';

const CODE_LIFE = 10 * MINUTE;

/** Any live code counts: someone who asked twice may well type the first. A try is charged to them all. */
async function spendCode(context: Context, email: string, code: string) {
  const { db, now } = context;
  await lockName(db, `codes email ${email}`);
  const live = await db
    .updateTable('sign_in_codes')
    .set((eb) => ({ tries_left: eb('tries_left', '-', 1) }))
    .where('email', '=', email)
    .where('tries_left', '>', 0)
    .where('created_at', '>', new Date(now.getTime() - CODE_LIFE).toISOString())
    .returning(['id', 'hash', 'locale'])
    .execute();
  const match = live.find(({ id, hash }) => hash === digest(id + code));
  if (!match) return undefined;

  await db.updateTable('sign_in_codes').set({ tries_left: 0 }).where('email', '=', email).execute();
  const user = await db
    .insertInto('users')
    .values({ email, locale: match.locale, created_at: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return startSession(context, user.id);
}

export async function signIn(context: Context, email: string, code: string) {
  const tokens = await inTransaction(context, (inner) => spendCode(inner, email, code));
  if (!tokens) throw new Refusal('wrong_code');
  return tokens;
}
