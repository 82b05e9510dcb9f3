import { createReadStream } from 'node:fs';
import path from 'node:path';
import { createGunzip } from 'node:zlib';
import { sql } from 'kysely';
import type { Db } from '../database/open';
import { damaged, tableEntry, type Manifest } from './manifest';

type Table = Manifest['tables'][number];

/** A table's rows as JSON arrays. They are never parsed here, so no number loses a digit. */
async function* batchesOf(location: string): AsyncIterable<string> {
  const text = createReadStream(location).pipe(createGunzip({ chunkSize: 256 * 1024 }));
  let rest = '';
  for await (const chunk of text.setEncoding('utf8')) {
    const lines = `${rest}${chunk}`.split('\n');
    rest = lines.pop() ?? '';
    yield `[${lines.join()}]`;
  }
}

async function loadTable(db: Db, folder: string, { name, columns, rows }: Table): Promise<void> {
  const table = sql.id(name);
  const list = sql.join(columns.map((column) => sql.id(column)));
  let loaded = 0;
  await sql`alter table ${table} disable trigger user`.execute(db);
  for await (const batch of batchesOf(path.join(folder, tableEntry(name)))) {
    const { numAffectedRows } = await sql`
      insert into ${table} (${list}) overriding system value
      select ${list} from jsonb_populate_recordset(null::${table}, ${batch})`.execute(db);
    loaded += Number(numAffectedRows);
  }
  await sql`alter table ${table} enable trigger user`.execute(db);
  if (loaded !== rows) throw damaged(`${name} has ${loaded} of its ${rows} rows`);
}

async function continueCounters(db: Db): Promise<void> {
  const { rows } = await sql<{ statement: string }>`
    select format('select setval(%L, max(%I)) from %I', counter, column_name, table_name) as statement
    from information_schema.columns,
      pg_get_serial_sequence(format('%I.%I', table_schema, table_name), column_name) as counter
    where table_schema = current_schema() and counter is not null`.execute(db);
  for (const { statement } of rows) await sql.raw(statement).execute(db);
}

/**
 * Fills empty tables, within the caller's transaction. Foreign keys are set aside meanwhile, so order does
 * not matter, and putting them back checks every one. That takes the tables' owner, not a superuser.
 */
export async function loadTables(db: Db, folder: string, tables: Table[]): Promise<void> {
  const { rows: keys } = await sql<{ remove: string; add: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(db);
  for (const { remove } of keys) await sql.raw(remove).execute(db);
  for (const table of tables) await loadTable(db, folder, table);
  for (const { add } of keys) await sql.raw(add).execute(db);
  await continueCounters(db);
  for (const { name } of tables) await sql`analyze ${sql.id(name)}`.execute(db);
}
