import { createReadStream, existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { Storage } from '../config';
import { openDatabase, type Db } from '../database/open';
import { hashFile, syncToDisk } from '../disk';
import { isDiskFull, OperatorError, systemCode } from '../errors';
import { FileStore } from '../file-store';
import { migrate, refuseNewerData, schemaOf } from '../migrations';
import { unpack } from '../tar';
import { holdsRows, listTables } from './catalogue';
import { newDraft, removeDraft } from './drafts';
import { loadTables } from './load-tables';
import { damaged, ENTRY_NAMES, fileEntry, readManifest, tableEntry, type Manifest } from './manifest';

const notEmpty = (): OperatorError =>
  new OperatorError(
    'There is data here already, and restoring never overwrites any. Set DATA_DIR to a new folder and, on PostgreSQL, DATABASE_URL to a new database.',
  );

/** Each entry of a backup, with the hash that it must have. */
const entriesOf = ({ tables, files }: Manifest) => [
  ...tables.map(({ name, sha256 }) => ({ name: tableEntry(name), sha256 })),
  ...files.map(({ path: name, sha256 }) => ({ name: fileEntry(name), sha256 })),
];

async function copyNight(night: string, draft: string): Promise<void> {
  await fs.cp(night, draft, { recursive: true });
  await fs.mkdir(path.join(draft, 'files'), { recursive: true });
  for (const file of (await readManifest(draft)).files) {
    const shared = path.join(night, '..', fileEntry(file.path));
    if (existsSync(shared)) await fs.copyFile(shared, path.join(draft, fileEntry(file.path)));
  }
}

/** Brings an archive or a nightly folder into `draft`, and checks every hash. */
async function fetchBackup(source: string, draft: string): Promise<Manifest> {
  if ((await fs.stat(source)).isDirectory()) {
    await readManifest(source);
    await copyNight(source, draft);
  } else {
    await unpack(createReadStream(source), draft, ENTRY_NAMES).catch((error: unknown) => {
      throw isDiskFull(error) || systemCode(error) === 'EACCES'
        ? error
        : damaged('it is not a whole archive');
    });
  }
  const manifest = await readManifest(draft);
  for (const { name, sha256 } of entriesOf(manifest)) {
    const location = path.join(draft, name);
    if (!existsSync(location)) throw damaged(`${name} is missing`);
    if ((await hashFile(location)) !== sha256) throw damaged(`${name} does not match its hash`);
  }
  return manifest;
}

/** An interrupted restore may have left a file, and so may the embedded database that one is moving up from. */
async function placeFiles(draft: string, manifest: Manifest, store: FileStore): Promise<void> {
  for (const file of manifest.files) {
    if (existsSync(store.locate(file.path))) {
      if ((await store.hash(file.path)) !== file.sha256) throw notEmpty();
      continue;
    }
    const location = path.join(draft, fileEntry(file.path));
    await syncToDisk(location, 'file');
    await fs.rename(location, store.locate(file.path));
  }
  await syncToDisk(store.folder, 'folder');
}

/** The rows go into the tables as they were then; later migrations carry them on from there. */
async function restoreInto(db: Db, draft: string, manifest: Manifest, store: FileStore): Promise<void> {
  if (((await schemaOf(db)) ?? '') > manifest.schema) throw notEmpty();
  await migrate(db, manifest.schema);
  const names = (tables: { name: string }[]): string => String(tables.map(({ name }) => name).sort());
  if (names(await listTables(db)) !== names(manifest.tables))
    throw damaged('its tables are not this database’s');
  await placeFiles(draft, manifest, store);
  await db.transaction().execute(async (writer) => {
    if (await holdsRows(writer)) throw notEmpty();
    await loadTables(writer, draft, manifest.tables);
  });
  await migrate(db);
}

export async function restoreBackup(source: string, storage: Storage): Promise<Manifest> {
  if (!existsSync(source)) throw new OperatorError(`${source} does not exist.`);
  const store = await FileStore.open(storage.dataDir);
  // Beside the files, which may be on a disk of their own.
  const draft = await newDraft(store.folder);
  try {
    const manifest = await fetchBackup(source, draft);
    const { db, embedded, close } = await openDatabase(storage);
    try {
      refuseNewerData('The database', { schema: await schemaOf(db) });
      if (await holdsRows(db)) throw notEmpty();
      await restoreInto(db, draft, manifest, store);
      await embedded?.folder?.markMigrated();
    } finally {
      await close();
    }
    return manifest;
  } finally {
    await removeDraft(draft);
  }
}
