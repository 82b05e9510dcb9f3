import { sql } from 'kysely';
import { listTables } from '../../../core/backup/catalogue';

/** Every row of every table, in an order that does not depend on the engine. */
export async function allRows(db) {
  const tables = {};
  for (const { name } of await listTables(db)) {
    const { rows } = await sql`select to_jsonb(t.*)::text as row from ${sql.id(name)} t`.execute(db);
    tables[name] = rows.map(({ row }) => row).sort();
  }
  return tables;
}
