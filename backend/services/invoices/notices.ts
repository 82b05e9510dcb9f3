import type { InvoiceDetail } from '@resident/contract/schemas';
import { addDays, dateOf, instantAt, MINUTE } from '@resident/contract/time';
import type { MemberCall } from '../../core/context';
import { linkTo, notify } from '../../core/mail/queue';
import { peopleIn } from '../people';
import { outcomeLetters } from './letters';

/** The board is told once no invoice has been entered for this long, so a pile makes one mail. */
const QUIET = 5 * MINUTE;
const REMIND_DAYS_BEFORE = 3;
const REMIND_AT_MINUTES = 9 * 60;

/** Never on the day of entry, which has its own mail, and never after the due date. */
function reminderTime(now: Date, dueDate: string): Date | undefined {
  const usual = addDays(dueDate, -REMIND_DAYS_BEFORE);
  const tomorrow = addDays(dateOf(now), 1);
  const day = usual > tomorrow ? usual : tomorrow;
  return day <= dueDate ? instantAt(day, REMIND_AT_MINUTES) : undefined;
}

export async function scheduleNotices(call: MemberCall, invoiceId: string, dueDate: string): Promise<void> {
  const { db, property, now } = call;
  const about = { invoice_id: invoiceId, property_id: property.id };
  const remindAt = reminderTime(now, dueDate);
  await db
    .insertInto('invoice_notices')
    .values([
      { ...about, kind: 'waiting', send_after: new Date(now.getTime() + QUIET) },
      ...(remindAt ? [{ ...about, kind: 'reminder' as const, send_after: remindAt }] : []),
    ])
    .execute();
}

/** Administrators hear how the board decided. Those who had approved hear of a withdrawal. */
export async function announceOutcome(call: MemberCall, invoice: InvoiceDetail): Promise<void> {
  const { property, user } = call;
  if (invoice.status === 'pending') return;
  const withdrawn = invoice.status === 'withdrawn';
  const people = await peopleIn(call, property.id, { role: withdrawn ? 'board' : 'administrator' });
  const hadApproved = (id: string) =>
    id !== user.id && invoice.decisions.some((decision) => decision.board_user_id === id);
  await notify(
    call,
    property.id,
    people.map(({ id }) => id).filter((id) => !withdrawn || hadApproved(id)),
    outcomeLetters(
      invoice.status,
      invoice,
      property.name,
      linkTo(call, property.id, `invoices/${invoice.id}`),
    ),
  );
}
