import type { InvoiceSupplier } from '@resident/contract/schemas';
import { matchKey } from '@resident/contract/text';
import { sql } from 'kysely';
import type { MemberCall } from '../../core/context';

const MOST_SUGGESTED = 5;

/** The latest spelling wins, so a corrected name replaces its typo in case or spacing. */
export async function rememberSupplier({ db, property, now }: MemberCall, name: string): Promise<void> {
  await db
    .insertInto('invoice_suppliers')
    .values({ property_id: property.id, key: matchKey(name), name, used_at: now })
    .onConflict((conflict) => conflict.columns(['property_id', 'key']).doUpdateSet({ name, used_at: now }))
    .execute();
}

/** Names that start with the text come first, then the most recently used. */
export function suggestSuppliers({ db, property }: MemberCall, typed = ''): Promise<InvoiceSupplier[]> {
  const foundAt = sql<number>`strpos(key, ${matchKey(typed)})`;
  return db
    .selectFrom('invoice_suppliers')
    .select('name')
    .where('property_id', '=', property.id)
    .where(foundAt, '>', 0)
    .orderBy(sql`${foundAt} > 1`)
    .orderBy('used_at', 'desc')
    .limit(MOST_SUGGESTED)
    .execute();
}
