import { sql } from 'kysely';
import type { Db } from '../database/open';

export interface Table {
  name: string;
  /** Those that take a value; computed ones are left out. */
  columns: string[];
}

/** Every table that the database itself lists, so that a new feature is backed up without being told. */
export async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await sql<Table>`
    select relname as name, json_agg(attname order by attnum) as columns
    from pg_class c join pg_attribute on attrelid = c.oid
    where relnamespace = current_schema()::regnamespace and relkind = 'r'
      and relname not in ('kysely_migration', 'kysely_migration_lock')
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`.execute(db);
  return rows;
}

export async function holdsRows(db: Db): Promise<boolean> {
  for (const { name } of await listTables(db)) {
    const { rows } = await sql`select from ${sql.id(name)} limit 1`.execute(db);
    if (rows.length > 0) return true;
  }
  return false;
}
