import { DAY, HOUR, MINUTE, SECOND } from '@resident/contract/time';
import type { Context, Job } from '../context';
import { logFailure } from '../log';

const GIVE_UP_AFTER = 7 * DAY;
/** Longer than a delivery can take, so that no other process picks the message up meanwhile. */
const LEASE = 2 * MINUTE;

function claimNext({ db }: Context, now: number) {
  return db
    .updateTable('mail_queue')
    .set((eb) => ({ attempts: eb('attempts', '+', 1), send_after: new Date(now + LEASE) }))
    .where('id', '=', (eb) =>
      eb
        .selectFrom('mail_queue')
        .select('id')
        .where('send_after', '<=', new Date(now).toISOString())
        .orderBy('send_after')
        .orderBy('id')
        .limit(1)
        .forUpdate()
        .skipLocked(),
    )
    .returningAll()
    .executeTakeFirst();
}

const LONGEST_RUN = 5 * SECOND;

async function deliverQueued(context: Context): Promise<void> {
  const { db, mailer, now } = context;
  const started = performance.now();
  while (performance.now() - started < LONGEST_RUN) {
    const mail = await claimNext(context, now.getTime());
    if (!mail) return;
    try {
      await mailer.send(mail.recipient, { subject: mail.subject, text: mail.body });
    } catch (error) {
      logFailure(`mail ${mail.id}, attempt ${mail.attempts}`, error);
      if (now.getTime() - Date.parse(mail.created_at) < GIVE_UP_AFTER) {
        const wait = Math.min(5 * SECOND * 2 ** (mail.attempts - 1), HOUR);
        await db
          .updateTable('mail_queue')
          .set({ send_after: new Date(now.getTime() + wait) })
          .where('id', '=', mail.id)
          .execute();
        continue;
      }
    }
    await db.deleteFrom('mail_queue').where('id', '=', mail.id).execute();
  }
}

export const deliverMail: Job = { name: 'deliver mail', everyMs: SECOND, run: deliverQueued };
