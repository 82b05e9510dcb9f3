/** The database at one moment, as rows of JSON that any version of either engine can read. */
import { createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'kysely';
import type { Storage } from '../config';
import { holdsDatabase } from '../database/folder';
import { askOwner, inUse, type FolderLock } from '../database/lock';
import { embeddedFolder, openDatabase, type Db } from '../database/open';
import { hashFile } from '../disk';
import { explain, OperatorError } from '../errors';
import { DATA_FORMAT, refuseNewerData, schemaOf } from '../migrations';
import { RELEASE } from '../release';
import { listTables } from './catalogue';
import { newDraft, removeDraft } from './drafts';
import { tableEntry, writeManifest, type Manifest } from './manifest';

const nothingHere = (where: string): OperatorError =>
  new OperatorError(`There is no data in ${where}. Use the same DATA_DIR and DATABASE_URL as the server.`);

async function dumpTable(db: Db, name: string, location: string): Promise<number> {
  let count = 0;
  async function* lines(): AsyncIterable<string> {
    await sql`declare dump no scroll cursor for
      select to_jsonb(t.*)::text as line from ${sql.id(name)} t`.execute(db);
    for (;;) {
      const { rows } = await sql<{ line: string }>`fetch 500 from dump`.execute(db);
      if (rows.length === 0) break;
      count += rows.length;
      yield rows.map(({ line }) => `${line}\n`).join('');
    }
    await sql`close dump`.execute(db);
  }
  await pipeline(lines, createGzip({ level: 3 }), createWriteStream(location, { mode: 0o600 }));
  return count;
}

async function dump(db: Db, draft: string, now: Date): Promise<Manifest> {
  const schema = await schemaOf(db);
  if (!schema) throw nothingHere('the database');
  refuseNewerData('The database', { schema });
  await fs.mkdir(path.join(draft, 'tables'));
  const tables: Manifest['tables'] = [];
  for (const table of await listTables(db)) {
    const location = path.join(draft, tableEntry(table.name));
    tables.push({
      ...table,
      rows: await dumpTable(db, table.name, location),
      sha256: await hashFile(location),
    });
  }
  const { rows: files } = await sql<Manifest['files'][number]>`
    select path, sha256, sweep_after is null as in_use from files order by path`.execute(db);
  return { format: DATA_FORMAT, release: RELEASE, schema, created_at: now.toISOString(), tables, files };
}

/** Writes tables and manifest to a new draft folder in `parent`, and gives that folder. */
export async function takeSnapshot(db: Db, parent: string, now: Date): Promise<string> {
  const draft = await newDraft(parent);
  try {
    const oneMoment = db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
    await writeManifest(draft, await oneMoment.execute((reader) => dump(reader, draft, now)));
    return draft;
  } catch (error) {
    await removeDraft(draft);
    throw error;
  }
}

const REQUEST = 'snapshot';

/** Only one process can open the embedded database, so a running server takes the backup command's snapshot. */
export function offerSnapshots(lock: FolderLock, db: Db, dataDir: string): void {
  lock.onRequest = async (request) => {
    if (request !== REQUEST) return '';
    return takeSnapshot(db, dataDir, new Date()).then(
      (draft) => JSON.stringify({ draft: path.basename(draft) }),
      (error: unknown) => JSON.stringify({ failure: explain(error) ?? String(error) }),
    );
  };
}

/** A snapshot, whether or not a server is running. */
export async function obtainSnapshot(storage: Storage): Promise<string> {
  if (!storage.databaseUrl) {
    const folder = embeddedFolder(storage.dataDir);
    if (!(await holdsDatabase(folder))) throw nothingHere(storage.dataDir);
    const answer = await askOwner(folder, REQUEST);
    if (answer === '') throw inUse(folder);
    if (answer) {
      const { draft, failure } = JSON.parse(answer) as { draft?: string; failure?: string };
      if (!draft) throw new OperatorError(failure);
      return path.join(storage.dataDir, draft);
    }
  }
  const database = await openDatabase(storage);
  return takeSnapshot(database.db, storage.dataDir, new Date()).finally(() => database.close());
}
