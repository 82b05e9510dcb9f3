import { DAY, HOUR } from '@resident/contract/time';
import type { Job, UserCall } from './context';
import { withNext } from './database/own-connections';
import { invalid, Refusal } from './errors';
import { digest } from './secrets';

const LONGEST_KEY = 200;

/**
 * Runs `write` once per key, inside the write's transaction. A second request with the key waits on the
 * first one's row, then gets its answer. A refused write rolls its key back, so it may be tried again.
 */
export async function once(
  { db, user, now }: UserCall,
  key: string,
  request: string,
  write: () => Promise<string | null>,
): Promise<string | null> {
  if (key.length > LONGEST_KEY) throw invalid('Idempotency-Key', 'too_long', { max: LONGEST_KEY });
  const fingerprint = digest(request);
  const claimed = await db
    .insertInto('idempotency_keys')
    .values({ user_id: user.id, key, fingerprint, created_at: now })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();

  if (claimed.numInsertedOrUpdatedRows === 0n) {
    const first = await db
      .selectFrom('idempotency_keys')
      .select(['fingerprint', 'answer'])
      .where('user_id', '=', user.id)
      .where('key', '=', key)
      .executeTakeFirstOrThrow();
    if (first.fingerprint !== fingerprint) throw new Refusal('key_reused');
    return first.answer;
  }

  const answer = await write();
  if (answer !== null) {
    await db
      .updateTable('idempotency_keys')
      .set({ answer })
      .where('user_id', '=', user.id)
      .where('key', '=', key)
      .modifyEnd(withNext)
      .execute();
  }
  return answer;
}

export const forgetOldKeys: Job = {
  name: 'forget idempotency keys',
  everyMs: HOUR,
  run: ({ db, now }) =>
    db
      .deleteFrom('idempotency_keys')
      .where('created_at', '<', new Date(now.getTime() - DAY).toISOString())
      .execute(),
};
