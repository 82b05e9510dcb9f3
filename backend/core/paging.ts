import { PAGE_SIZE } from '@resident/contract/limits';
import type { List } from '@resident/contract/schemas';
import { sql } from 'kysely';
import type { z } from 'zod';
import { invalid } from './errors';

/**
 * Ask for this many rows: the extra one tells whether another page follows. A literal, since a statement with its
 * limit as a parameter is planned afresh at every call once its table is large.
 */
export const PAGE_LIMIT = sql.lit(PAGE_SIZE + 1);

/** A page whose cursor holds the sort key of its last row. */
export function page<Row>(rows: Row[], sortKey: (row: Row) => unknown[]): List<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return {
    items,
    next_cursor: last ? Buffer.from(JSON.stringify(sortKey(last))).toString('base64url') : null,
  };
}

/** A list with a stated upper size, sent in one piece. */
export const wholeList = <Row>(items: Row[]): List<Row> => ({ items, next_cursor: null });

export function readCursor<Key extends z.ZodType>(
  cursor: string | undefined,
  key: Key,
): z.output<Key> | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('cursor', 'malformed');
  }
}
