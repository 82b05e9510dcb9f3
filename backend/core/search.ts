import { matchKey } from '@resident/contract/text';
import { sql, type RawBuilder } from 'kysely';
import { planEachTime } from './database/pool';

/**
 * SQL for whether a column of match keys holds the typed text. A rare text is best found through the column's
 * indexes and a common one by reading the list in order, so no plan is kept.
 */
export function holdsText(column: string, typed: string): RawBuilder<boolean> {
  const key = matchKey(typed);
  const holds = sql<boolean>`${sql.ref(column)} like ${`%${key.replace(/[\\%_]/g, '\\$&')}%`} ${planEachTime}`;
  const isShort = [1, 2].includes([...key].length);
  return isShort ? sql`(${holds} and short_parts(${sql.ref(column)}) @> array[${key}::text])` : holds;
}
