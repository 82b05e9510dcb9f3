import type { Tokens } from '@resident/contract/schemas';
import { DAY, HOUR, MINUTE, SECOND } from '@resident/contract/time';
import { inTransaction, type Context, type Job } from '../../core/context';
import { Refusal } from '../../core/errors';
import { digest, newSecret } from '../../core/secrets';

const SESSION_LIFE = 15 * MINUTE;
export const REFRESH_LIFE = 90 * DAY;
/** Two tabs may refresh with the same token at nearly the same time. */
const REUSE_GRACE = 60 * SECOND;

async function issueTokens(
  { db, now }: Context,
  signIn: { id: string; user_id: string },
): Promise<Required<Tokens>> {
  const tokens = { token: newSecret(), refresh_token: newSecret() };
  const after = (life: number) => new Date(now.getTime() + life);
  await db
    .insertInto('session_tokens')
    .values({
      hash: digest(tokens.token),
      sign_in_id: signIn.id,
      user_id: signIn.user_id,
      expires_at: after(SESSION_LIFE),
    })
    .execute();
  await db
    .insertInto('refresh_tokens')
    .values({ hash: digest(tokens.refresh_token), sign_in_id: signIn.id, expires_at: after(REFRESH_LIFE) })
    .execute();
  return tokens;
}

export async function startSession(context: Context, userId: string): Promise<Required<Tokens>> {
  const signIn = await context.db
    .insertInto('sign_ins')
    .values({ user_id: userId, expires_at: new Date(context.now.getTime() + REFRESH_LIFE) })
    .returning(['id', 'user_id'])
    .executeTakeFirstOrThrow();
  return issueTokens(context, signIn);
}

async function rotate(context: Context, hash: string, retryHash: string | null) {
  const { db, now } = context;
  const live = db
    .selectFrom('refresh_tokens')
    .where('hash', '=', hash)
    .where('expires_at', '>', now.toISOString());
  // Locks the sign-in, so that its refreshes and its sign-out take turns.
  const signIn = await db
    .updateTable('sign_ins')
    .set({ expires_at: new Date(now.getTime() + REFRESH_LIFE) })
    .where('id', '=', live.select('sign_in_id'))
    .returning(['id', 'user_id'])
    .executeTakeFirst();
  const used = signIn && (await live.select(['rotated_at', 'retry_hash']).executeTakeFirst());
  if (!signIn || !used) return undefined;

  if (used.rotated_at === null) {
    await db
      .updateTable('refresh_tokens')
      .set({ rotated_at: now, retry_hash: retryHash })
      .where('hash', '=', hash)
      .execute();
  } else {
    const isRetry = retryHash !== null && retryHash === used.retry_hash;
    if (!isRetry && now.getTime() - Date.parse(used.rotated_at) > REUSE_GRACE) {
      await db.deleteFrom('sign_ins').where('id', '=', signIn.id).execute();
      return undefined;
    }
  }
  return issueTokens(context, signIn);
}

/**
 * Late reuse of a rotated token means it was copied, and ends the sign-in. A client whose answer was lost
 * proves itself by sending the same `retryKey` again, so a network failure signs nobody out.
 */
export async function refreshSession(context: Context, refreshToken = '', retryKey?: string) {
  const retryHash = retryKey ? digest(retryKey) : null;
  const tokens = await inTransaction(context, (inner) => rotate(inner, digest(refreshToken), retryHash));
  if (!tokens) throw new Refusal('unauthenticated');
  return tokens;
}

export async function endSession({ db }: Context, refreshToken: string | undefined): Promise<void> {
  if (!refreshToken) return;
  await db
    .deleteFrom('sign_ins')
    .where(
      'id',
      '=',
      db.selectFrom('refresh_tokens').select('sign_in_id').where('hash', '=', digest(refreshToken)),
    )
    .execute();
}

export const forgetExpiredSessions: Job = {
  name: 'forget expired sessions',
  everyMs: HOUR,
  async run({ db, now }) {
    for (const table of ['sign_ins', 'session_tokens', 'refresh_tokens'] as const) {
      await db.deleteFrom(table).where('expires_at', '<', now.toISOString()).execute();
    }
    await db
      .deleteFrom('sign_in_codes')
      .where('created_at', '<', new Date(now.getTime() - HOUR).toISOString())
      .execute();
  },
};
