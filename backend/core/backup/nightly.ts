/** `DATA_DIR/backups` has a folder of tables for each night, and one `files` folder that the nights share. */
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { dateOf, HOUR, MINUTE } from '@resident/contract/time';
import type { Context, Job } from '../context';
import { hashFile, publish, requireRoom, RESERVE, syncToDisk, syncTree } from '../disk';
import { removeDraft } from './drafts';
import { copyFiles, describeFaulty, fileEntry, readManifest, writeManifest, type Manifest } from './manifest';
import { takeSnapshot } from './snapshot';

const NIGHTS_KEPT = 7;
const TIME_OF_NIGHT = 3 * HOUR;

/** Copies a file unless a sound copy is there, and gives the copy's hash. */
async function keepCopy({ files }: Context, backups: string, file: Manifest['files'][number]) {
  const copy = path.join(backups, fileEntry(file.path));
  const source = files.locate(file.path);
  const kept = existsSync(copy) ? await hashFile(copy) : undefined;
  if (kept === file.sha256 || !existsSync(source)) return kept;
  const sha256 = await hashFile(source);
  if (kept && sha256 !== file.sha256) return kept;
  requireRoom(backups, RESERVE.files);
  await fs.copyFile(source, `${copy}.new`, fs.constants.COPYFILE_FICLONE);
  await syncToDisk(`${copy}.new`, 'file');
  await publish(`${copy}.new`, copy);
  return sha256;
}

async function prune(backups: string): Promise<void> {
  const nights = (await fs.readdir(backups)).filter((name) => /^\d{4}-\d\d-\d\d$/.test(name)).sort();
  for (const night of nights.slice(0, -NIGHTS_KEPT))
    await fs.rm(path.join(backups, night), { recursive: true });
  const unused = new Set(await fs.readdir(path.join(backups, 'files')));
  for (const night of nights.slice(-NIGHTS_KEPT)) {
    for (const file of (await readManifest(path.join(backups, night))).files) unused.delete(file.path);
  }
  for (const name of unused) await fs.rm(path.join(backups, fileEntry(name)));
}

async function backUpOnce(context: Context): Promise<void> {
  const { db, config, now } = context;
  const backups = path.join(config.dataDir, 'backups');
  const night = path.join(backups, dateOf(new Date(now.getTime() - TIME_OF_NIGHT)));
  if (existsSync(night)) return;
  // An empty database must not push out the backups of the one that it replaced.
  if (!(await db.selectFrom('properties').select('id').limit(1).executeTakeFirst())) return;

  await fs.mkdir(path.join(backups, 'files'), { recursive: true, mode: 0o700 });
  requireRoom(backups, RESERVE.files);
  const draft = await takeSnapshot(db, backups, now);
  try {
    const { manifest, faulty } = await copyFiles(await readManifest(draft), (file) =>
      keepCopy(context, backups, file),
    );
    await writeManifest(draft, manifest);
    await syncTree(draft);
    await publish(draft, night);
    if (faulty.length > 0) console.error(describeFaulty(faulty));
  } finally {
    await removeDraft(draft);
  }
  await prune(backups);
}

/** Soon after 03:00, or at the next start if the server was off then. */
export const nightlyBackup: Job = { name: 'nightly backup', everyMs: 10 * MINUTE, run: backUpOnce };
