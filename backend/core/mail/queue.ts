/** Mail is queued in the transaction of its cause, so a dead relay fails nothing and loses nothing. */
import type { Locale } from '@resident/contract/locale';
import type { Context } from '../context';
import type { Letter } from './mailer';

/** One letter in both languages; each recipient gets their own. */
export type Letters = Record<Locale, Letter>;

export async function queueMail(
  { db, now }: Context,
  mail: (Letter & { recipient: string })[],
): Promise<void> {
  if (mail.length === 0) return;
  const rows = mail.map(({ recipient, subject, text }) => ({
    recipient,
    subject,
    body: text,
    send_after: now,
    created_at: now,
  }));
  await db.insertInto('mail_queue').values(rows).execute();
}

/** Sends a notice to those of the users who are active in the property and have notifications on. */
export async function notify(
  context: Context,
  propertyId: string,
  userIds: string[],
  letters: Letters,
): Promise<void> {
  if (userIds.length === 0) return;
  const recipients = await context.db
    .selectFrom('users')
    .innerJoin('memberships', 'memberships.user_id', 'users.id')
    .select(['email', 'locale'])
    .distinct()
    .where((eb) => eb('users.id', '=', eb.fn.any(eb.val(userIds))))
    .where('property_id', '=', propertyId)
    .where('status', '=', 'active')
    .where('notifications', '=', true)
    .execute();
  await queueMail(
    context,
    recipients.flatMap(({ email, locale }) => (email ? { recipient: email, ...letters[locale] } : [])),
  );
}

/** The address of a screen in a property, such as `invoices/<id>`. */
export const linkTo = ({ config }: Context, propertyId: string, screen: string): string =>
  `${config.publicUrl}/p/${propertyId}/${screen}`;
