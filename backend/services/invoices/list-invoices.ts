import { date, type InvoiceList, type InvoiceQuery } from '@resident/contract/schemas';
import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { MemberCall } from '../../core/context';
import { page, PAGE_LIMIT, readCursor } from '../../core/paging';
import { holdsText } from '../../core/search';
import { isPossibleDuplicate } from './find-duplicates';
import { comes, INVOICE, invoicesOf, waitsForCaller } from './queries';

const placeKey = z.tuple([date, z.int()]).transform(([due_date, entry_order]) => ({ due_date, entry_order }));

type Filter = Omit<InvoiceQuery, 'cursor'>;

function hasStatus(call: MemberCall, status: Filter['status']) {
  if (status === 'for_me') return waitsForCaller(call);
  if (status === 'history') return sql`status <> 'pending'`;
  return status ? sql`status = ${sql.lit(status)}` : sql`true`;
}

function conditionOf(call: MemberCall, { status, q }: Filter) {
  const isFound = q ? sql`(${holdsText('supplier_key', q)} or ${holdsText('number_key', q)})` : sql`true`;
  return sql<SqlBool>`${hasStatus(call, status)} and ${isFound}`;
}

/** Rows that add up to a filter's totals: running totals where there are any, else the invoices that match. */
function partsOf(call: MemberCall, filter: Filter) {
  const { status, q } = filter;
  const from = (table: 'invoices' | 'invoice_totals' | 'invoice_supplier_totals', condition: unknown) => sql`
    select ${table === 'invoices' ? sql`1` : sql`count`} as count, signed_ore, status from ${sql.table(table)}
    where property_id = ${call.property.id} and ${condition}`;
  if (status === 'for_me') return from('invoices', conditionOf(call, filter));
  if (!q) return from('invoice_totals', hasStatus(call, status));
  const bySupplier = holdsText('supplier_key', q);
  const byNumberOnly = sql`${holdsText('number_key', q)} and not ${bySupplier}`;
  return sql`${from('invoice_supplier_totals', sql`${hasStatus(call, status)} and ${bySupplier}`)}
    union all ${from('invoices', sql`${hasStatus(call, status)} and ${byNumberOnly}`)}`;
}

export async function totalsOf(call: MemberCall, filter: Filter): Promise<InvoiceList['totals']> {
  const { rows } = await sql<InvoiceList['totals']>`
    select coalesce(sum(count), 0) as count,
      coalesce(sum(signed_ore) filter (where status in ('pending', 'approved')), 0) as amount_ore
    from (${partsOf(call, filter)}) part`.execute(call.db);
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
    .limit(PAGE_LIMIT);
  if (after) rows = rows.where(comes(direction === 'asc' ? '>' : '<', after));

  const [found, totals] = await Promise.all([rows.execute(), totalsOf(call, query)]);
  return { ...page(found, (row) => [row.due_date, row.entry_order]), totals };
}
