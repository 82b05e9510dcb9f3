import { date, type InvoiceList, type InvoiceQuery } from '@resident/contract/schemas';
import { matchKey } from '@resident/contract/text';
import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { MemberCall } from '../../core/context';
import { page, PAGE_LIMIT, readCursor } from '../../core/paging';
import { isPossibleDuplicate } from './find-duplicates';
import { comes, INVOICE, invoicesOf, waitsForCaller } from './queries';

const placeKey = z.tuple([date, z.int()]).transform(([due_date, entry_order]) => ({ due_date, entry_order }));

type Filter = Omit<InvoiceQuery, 'cursor'>;

function conditionOf(call: MemberCall, { status, q }: Filter) {
  const parts = [sql`true`];
  if (status === 'for_me') parts.push(waitsForCaller(call));
  else if (status === 'history') parts.push(sql`status <> 'pending'`);
  else if (status) parts.push(sql`status = ${sql.lit(status)}`);
  if (q)
    parts.push(sql`(strpos(supplier_key, ${matchKey(q)}) > 0 or strpos(number_key, ${matchKey(q)}) > 0)`);
  return sql<SqlBool>`${sql.join(parts, sql` and `)}`;
}

/** From the running totals where the filter is only a status, else from the invoices that match. */
export async function totalsOf(call: MemberCall, filter: Filter): Promise<InvoiceList['totals']> {
  const byStatus = !filter.q && filter.status !== 'for_me';
  const { rows } = await sql<InvoiceList['totals']>`
    select ${byStatus ? sql`coalesce(sum(count), 0)` : sql`count(*)`} as count,
      coalesce(sum(signed_ore) filter (where status in ('pending', 'approved')), 0) as amount_ore
    from ${sql.table(byStatus ? 'invoice_totals' : 'invoices')}
    where property_id = ${call.property.id} and ${conditionOf(call, filter)}`.execute(call.db);
  return rows[0] ?? { count: 0, amount_ore: 0 };
}

/** What waits comes soonest due first; any other list starts with the latest. */
export async function listInvoices(call: MemberCall, query: InvoiceQuery): Promise<InvoiceList> {
  const after = readCursor(query.cursor, placeKey);
  const direction = query.status === 'pending' || query.status === 'for_me' ? 'asc' : 'desc';
  let rows = invoicesOf(call)
    .select([...INVOICE, 'entry_order', isPossibleDuplicate.as('possible_duplicate')])
    .where(conditionOf(call, query))
    .orderBy('due_date', direction)
    .orderBy('entry_order', direction)
    .limit(sql.lit(PAGE_LIMIT));
  if (after) rows = rows.where(comes(direction === 'asc' ? '>' : '<', after));

  const [found, totals] = await Promise.all([rows.execute(), totalsOf(call, query)]);
  return { ...page(found, (row) => [row.due_date, row.entry_order]), totals };
}
