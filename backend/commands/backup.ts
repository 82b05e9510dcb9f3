import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import { writeArchive } from '../core/backup/archive';
import { removeDraft } from '../core/backup/drafts';
import { describeFaulty, type Manifest } from '../core/backup/manifest';
import { restoreBackup } from '../core/backup/restore';
import { obtainSnapshot } from '../core/backup/snapshot';
import { readStorage } from '../core/config';
import { OperatorError } from '../core/errors';

const contentsOf = ({ tables, files }: Manifest): string =>
  `${tables.reduce((sum, table) => sum + table.rows, 0)} rows and ${files.length} files`;

function targetFor(given: string): string {
  const moment = new Date().toISOString().replace(/:|\.\d+/g, '');
  const isFolder = /[/\\]$/.test(given) || (existsSync(given) && statSync(given).isDirectory());
  const target = path.resolve(given, isFolder ? `resident-backup-${moment}.tar` : '');
  if (existsSync(target)) throw new OperatorError(`${target} exists already. Choose another name.`);
  if (!existsSync(path.dirname(target))) throw new OperatorError(`${path.dirname(target)} does not exist.`);
  return target;
}

export async function backup(given = '.'): Promise<void> {
  const storage = readStorage(process.env);
  const target = targetFor(given);
  const snapshot = await obtainSnapshot(storage);
  const { manifest, faulty } = await writeArchive(snapshot, storage.dataDir, target).finally(() =>
    removeDraft(snapshot),
  );
  console.log(`Backed up ${contentsOf(manifest)} to ${target}`);
  if (faulty.length > 0) throw new OperatorError(describeFaulty(faulty));
}

export async function restore(source?: string): Promise<void> {
  if (!source) throw new OperatorError('Name the backup: an archive, or a dated folder in DATA_DIR/backups.');
  const manifest = await restoreBackup(path.resolve(source), readStorage(process.env));
  console.log(`Restored ${contentsOf(manifest)} from ${manifest.created_at}. Every hash matched.`);
}
