import { matchKey } from '@resident/contract/text';
import { sql, type RawBuilder } from 'kysely';
import { planEachTime } from './database/pool';

/**
 * SQL for whether a column of match keys holds the typed text. A rare text is best found through the column's
 * trigram index and a common one by reading the list in order, so no plan is kept.
 */
export function holdsText(column: string, typed: string): RawBuilder<boolean> {
  const pattern = `%${matchKey(typed).replace(/[\\%_]/g, '\\$&')}%`;
  return sql`${sql.ref(column)} like ${pattern} ${planEachTime}`;
}
