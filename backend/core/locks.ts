import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Db } from './database/open';

export type LockMode = 'shared' | 'exclusive';

/** A lock on a name, held until the transaction ends. */
export function lockOn(name: Expression<unknown>, mode: LockMode): RawBuilder<unknown> {
  const take = sql.raw(mode === 'shared' ? 'pg_advisory_xact_lock_shared' : 'pg_advisory_xact_lock');
  return sql`${take}(hashtextextended(${name}::text, 0))`;
}

export async function lockName(db: Db, name: string): Promise<void> {
  await sql`select ${lockOn(sql.val(name), 'exclusive')}`.execute(db);
}
