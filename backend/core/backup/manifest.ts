/** A backup is `backup.json`, a file of rows for each table, and the stored files. */
import fs from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { OperatorError } from '../errors';
import { refuseNewerData } from '../migrations';

export const MANIFEST = 'backup.json';
export const ENTRY_NAMES = /^(backup\.json|tables\/\w+\.jsonl\.gz|files\/\w+)$/;
export const tableEntry = (name: string): string => `tables/${name}.jsonl.gz`;
export const fileEntry = (name: string): string => `files/${name}`;

const name = z.string().regex(/^\w+$/);
const version = z.object({ format: z.number(), schema: z.string().optional() });
const manifest = version.extend({
  schema: z.string(),
  release: z.string(),
  created_at: z.string(),
  tables: z.array(z.object({ name, columns: z.array(name), rows: z.number(), sha256: z.string() })),
  /** A file that is not `in_use` may be swept at any time. */
  files: z.array(z.object({ path: name, sha256: z.string(), in_use: z.boolean() })),
});
export type Manifest = z.infer<typeof manifest>;

export const damaged = (why: string): OperatorError =>
  new OperatorError(`The backup is damaged or incomplete: ${why}. Nothing was restored. Try another backup.`);

export async function readManifest(folder: string): Promise<Manifest> {
  const content: unknown = await fs
    .readFile(path.join(folder, MANIFEST), 'utf8')
    .then(JSON.parse)
    .catch(() => undefined);
  refuseNewerData('The backup', version.safeParse(content).data ?? {});
  const { data } = manifest.safeParse(content);
  if (!data) throw damaged(`${MANIFEST} cannot be read`);
  return data;
}

export const writeManifest = (folder: string, content: Manifest): Promise<void> =>
  fs.writeFile(path.join(folder, MANIFEST), JSON.stringify(content), { mode: 0o600 });

/**
 * Notes the hash of each file as `copy` found it, so that one spoilt file does not spoil the backup.
 * `faulty` names those that are gone or have changed.
 */
export async function copyFiles(
  snapshot: Manifest,
  copy: (file: Manifest['files'][number]) => Promise<string | undefined>,
): Promise<{ manifest: Manifest; faulty: string[] }> {
  const files: Manifest['files'] = [];
  const faulty: string[] = [];
  for (const file of snapshot.files) {
    const sha256 = await copy(file);
    if (sha256) files.push({ ...file, sha256 });
    if (sha256 !== file.sha256 && file.in_use) faulty.push(file.path);
  }
  return { manifest: { ...snapshot, files }, faulty };
}

export const describeFaulty = (faulty: string[]): string =>
  `These stored files are missing or have changed on the disk. Copy them back from an older backup:\n${faulty.map(fileEntry).join('\n')}`;
