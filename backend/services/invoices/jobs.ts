import { HOUR, SECOND } from '@resident/contract/time';
import { inTransaction, type Context, type Job } from '../../core/context';
import { lockName } from '../../core/locks';
import { linkTo, notify } from '../../core/mail/queue';
import type { InvoiceNotice } from '../../core/tables/invoices';
import { waitingLetters } from './letters';
import { withDeciders } from './queries';

/** A steady stream of new invoices holds the mail back no longer than this. */
const LONGEST_DELAY = HOUR;

function propertiesToTell({ db, now }: Context, kind: InvoiceNotice) {
  const notices = db
    .selectFrom('invoice_notices')
    .innerJoin('properties', 'properties.id', 'invoice_notices.property_id')
    .select(['properties.id', 'properties.name'])
    .where('kind', '=', kind)
    .groupBy('properties.id');
  if (kind === 'reminder') return notices.where('send_after', '<=', now.toISOString()).execute();
  return notices
    .having((eb) =>
      eb.or([
        eb(eb.fn.max('send_after'), '<=', now.toISOString()),
        eb(eb.fn.min('send_after'), '<=', new Date(now.getTime() - LONGEST_DELAY).toISOString()),
      ]),
    )
    .execute();
}

/** One mail to each board member, with those of the invoices that they can still decide. */
async function tellBoard(context: Context, property: { id: string; name: string }, kind: InvoiceNotice) {
  const { db, now } = context;
  await lockName(db, `invoice notices ${property.id}`);
  const claimed = await db
    .deleteFrom('invoice_notices')
    .where((eb) => eb.and({ kind, property_id: property.id }))
    .where('send_after', '<=', now.toISOString())
    .returning('invoice_id')
    .execute();
  const waiting = await withDeciders(context)
    .select(['users.id as user_id', 'invoices.id', 'entry_order'])
    .select(['supplier', 'invoice_number', 'kind', 'amount_ore', 'due_date'])
    .where((eb) => eb('invoices.id', '=', eb.fn.any(eb.val(claimed.map((notice) => notice.invoice_id)))))
    .orderBy('due_date')
    .orderBy('entry_order')
    .execute();

  for (const userId of new Set(waiting.map((row) => row.user_id))) {
    const own = waiting.filter((row) => row.user_id === userId);
    const link = linkTo(context, property.id, own.length === 1 ? `invoices/${own[0]?.id}` : 'invoices');
    await notify(context, property.id, [userId], waitingLetters(kind, own, property.name, link));
  }
}

const jobFor = (kind: InvoiceNotice): Job => ({
  name: `send invoice notices (${kind})`,
  everyMs: 30 * SECOND,
  async run(context) {
    for (const property of await propertiesToTell(context, kind)) {
      await inTransaction(context, (writer) => tellBoard(writer, property, kind));
    }
  },
});

export const invoiceJobs: Job[] = [jobFor('waiting'), jobFor('reminder')];
