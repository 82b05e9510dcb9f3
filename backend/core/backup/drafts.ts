import fs from 'node:fs/promises';
import path from 'node:path';
import { DAY } from '@resident/contract/time';

const PREFIX = '.unfinished-';

export const removeDraft = (draft: string): Promise<void> => fs.rm(draft, { recursive: true, force: true });

/** A private folder to work in. Those that killed processes left behind are cleared on the way. */
export async function newDraft(parent: string): Promise<string> {
  await fs.mkdir(parent, { recursive: true, mode: 0o700 });
  for (const name of await fs.readdir(parent)) {
    const old = path.join(parent, name);
    const stats = name.startsWith(PREFIX) && (await fs.stat(old).catch(() => undefined));
    if (stats && Date.now() - stats.mtimeMs > DAY) await removeDraft(old);
  }
  return fs.mkdtemp(path.join(parent, PREFIX));
}
