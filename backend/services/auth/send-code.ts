import { randomInt, randomUUID } from 'node:crypto';
import { CODE_LENGTH } from '@resident/contract/limits';
import type { Locale } from '@resident/contract/locale';
import { HOUR } from '@resident/contract/time';
import { inTransaction, type Call } from '../../core/context';
import { Refusal } from '../../core/errors';
import { lockName } from '../../core/locks';
import { logFailure } from '../../core/log';
import type { Letters } from '../../core/mail/queue';
import { digest } from '../../core/secrets';

const TRIES = 5;
const CODES_AN_HOUR = { email: 5, ip: 300 };

// The code stands early on a short line, where no mail encoding can break it in two.
const letters = (code: string): Letters => ({
  da: {
    subject: `${code} er din kode til at logge ind`,
    text: `Din kode er ${code}\n\nSkriv den i appen inden for 10 minutter.\nHar du ikke bedt om en kode, kan du se bort fra denne e-mail.\n`,
  },
  en: {
    subject: `${code} is your sign-in code`,
    text: `Your code is ${code}\n\nType it into the app within 10 minutes.\nIf you did not ask for a code, you can ignore this e-mail.\n`,
  },
});

async function refuseBeyondLimit({ db, now }: Call, by: 'email' | 'ip', value: string): Promise<void> {
  await lockName(db, `codes ${by} ${value}`);
  const { sent } = await db
    .selectFrom('sign_in_codes')
    .select((eb) => eb.fn.countAll<number>().as('sent'))
    .where(by, '=', value)
    .where('created_at', '>', new Date(now.getTime() - HOUR).toISOString())
    .executeTakeFirstOrThrow();
  if (sent >= CODES_AN_HOUR[by]) throw new Refusal('rate_limited');
}

/** Known and unknown addresses are treated alike. The mail skips the queue, which would store the code. */
export async function sendCode(call: Call, email: string, chosenLocale?: Locale): Promise<void> {
  const id = randomUUID();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const known = await call.db
    .selectFrom('users')
    .select('locale')
    .where('email', '=', email)
    .executeTakeFirst();
  const locale = chosenLocale ?? known?.locale ?? call.locale;

  await inTransaction(call, async (inner) => {
    await refuseBeyondLimit(inner, 'email', email);
    await refuseBeyondLimit(inner, 'ip', call.ip);
    await inner.db
      .insertInto('sign_in_codes')
      .values({
        id,
        email,
        ip: call.ip,
        hash: digest(id + code),
        locale,
        tries_left: TRIES,
        created_at: call.now,
      })
      .execute();
  });

  try {
    await call.mailer.send(email, letters(code)[locale]);
  } catch (error) {
    logFailure('mailing a sign-in code', error);
    await call.db.deleteFrom('sign_in_codes').where('id', '=', id).execute();
    throw new Refusal('mail_unavailable');
  }
  if (!call.config.smtpUrl) console.log(`Sign-in code for ${email}: ${code}`);
}
