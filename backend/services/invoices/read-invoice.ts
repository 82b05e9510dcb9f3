import type { InvoiceDetail } from '@resident/contract/schemas';
import { compareText } from '@resident/contract/text';
import { sql } from 'kysely';
import type { MemberCall } from '../../core/context';
import { notFound } from '../../core/errors';
import { recordName } from '../people';
import { findDuplicates } from './find-duplicates';
import { comes, INVOICE, invoicesOf, obstacleFor, waitsForCaller, withDeciders, type Place } from './queries';
import { readTrails } from './trail';

const MOST_PREVIOUS = 5;

async function waitingFor(call: MemberCall, id: string): Promise<InvoiceDetail['waiting_for']> {
  const people = await withDeciders(call)
    .select(['users.id', 'display_name', 'email'])
    .where('invoices.id', '=', id)
    .execute();
  return people
    .map((person) => ({ id: person.id, name: recordName(person) }))
    .sort((a, b) => compareText(a.name, b.name));
}

/** After the last waiting invoice comes the first, so that one passed over is met again. */
async function queueAround(call: MemberCall, place: Place) {
  const waiting = invoicesOf(call).where(waitsForCaller(call));
  const first = (side: '<' | '>') =>
    waiting.select('id').where(comes(side, place)).orderBy('due_date').orderBy('entry_order').limit(1);
  return waiting
    .select((eb) => [
      eb.fn.countAll<number>().as('count'),
      eb.fn.countAll<number>().filterWhere(comes('<', place)).as('ahead'),
      sql<string | null>`coalesce(${first('>')}, ${first('<')})`.as('next_id'),
    ])
    .executeTakeFirstOrThrow();
}

export async function readInvoice(call: MemberCall, id: string): Promise<InvoiceDetail> {
  const { db, user } = call;
  const invoice = await db
    .selectFrom('invoices')
    .innerJoin('files', 'files.path', 'invoices.file_path')
    .select(INVOICE)
    .select(['entry_order', 'supplier_key', 'invoices.sha256'])
    .select(['files.name as file_name', 'files.type as file_type', 'files.size as file_size'])
    .select(obstacleFor(sql.val(user.id)).as('obstacle'))
    .where('invoices.id', '=', id)
    .executeTakeFirstOrThrow(notFound);

  const [decisions, waiting_for, queue, possible_duplicates, previous_invoices, trail] = await Promise.all([
    db
      .selectFrom('invoice_decisions')
      .selectAll()
      .where('invoice_id', '=', id)
      .orderBy('entry_order')
      .execute(),
    waitingFor(call, id),
    queueAround(call, invoice),
    findDuplicates(call, invoice),
    invoicesOf(call)
      .select(INVOICE)
      .where('supplier_key', '=', invoice.supplier_key)
      .where(comes('<', invoice))
      .orderBy('due_date', 'desc')
      .orderBy('entry_order', 'desc')
      .limit(sql.lit(MOST_PREVIOUS))
      .execute(),
    readTrails(call, [id]),
  ]);

  const pending = invoice.status === 'pending';
  const cannot_decide = pending && !call.can('decide_invoices') ? 'not_on_board' : invoice.obstacle;
  return {
    ...invoice,
    decisions,
    waiting_for,
    too_few_deciders: pending && invoice.approvals + waiting_for.length < invoice.approvals_required,
    cannot_decide,
    queue: { ...queue, position: cannot_decide ? null : queue.ahead + 1 },
    possible_duplicates,
    previous_invoices,
    trail,
  };
}
