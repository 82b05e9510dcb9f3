/** A possible duplicate has the same supplier and number, or the same file. A withdrawn invoice is none. */
import type { DuplicateInvoice, InvoiceLikeness } from '@resident/contract/schemas';
import { matchKey } from '@resident/contract/text';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { MemberCall } from '../../core/context';
import { INVOICE } from './queries';

const MOST_SHOWN = 5;

type Column = 'id' | 'property_id' | 'supplier_key' | 'number_key' | 'sha256';

/** The ids of the newest matches of each sort. `own` gives a column of the invoice to compare with. */
function matchesOf(own: (column: Column) => Expression<unknown>) {
  const newest = (alike: Expression<SqlBool>) => sql<string[]>`array(
    select other.id from invoices other
    where ${alike} and other.property_id = ${own('property_id')}
      and other.status <> 'withdrawn' and other.id is distinct from ${own('id')}
    order by other.entry_order desc limit ${sql.lit(MOST_SHOWN)})`;
  return {
    number: newest(
      sql`other.number_key = ${own('number_key')} and other.supplier_key = ${own('supplier_key')}`,
    ),
    file: newest(sql`other.sha256 = ${own('sha256')}`),
  };
}

const ofRow = matchesOf((column) => sql.ref(`invoices.${column}`));

/** For a list. It matters only while someone has yet to decide. */
export const isPossibleDuplicate = sql<boolean>`invoices.status = 'pending' and ${ofRow.number} || ${ofRow.file} <> '{}'`;

export function findDuplicates(
  { db, property }: MemberCall,
  like: Omit<InvoiceLikeness, 'invoice_number'> & { id?: string; invoice_number?: string | null },
): Promise<DuplicateInvoice[]> {
  const values = {
    id: like.id,
    property_id: property.id,
    supplier_key: matchKey(like.supplier ?? ''),
    number_key: matchKey(like.invoice_number ?? ''),
    sha256: like.sha256,
  };
  const { number, file } = matchesOf((column) => sql.val(values[column] ?? null));
  return db
    .selectFrom('invoices')
    .select(INVOICE)
    .select(sql<'number' | 'file'>`case when id = any(${number}) then 'number' else 'file' end`.as('match'))
    .where(sql<SqlBool>`id = any(${number} || ${file})`)
    .orderBy('entry_order', 'desc')
    .execute();
}
