import { hasCode, isTransient } from '@/lib/failure';
import { deviceFiles } from '@/lib/files/device-files';
import { savedFiles } from '@/lib/files/saved-files';
import type { LocalFile, OnProgress, Owner } from '@/lib/files/types';
import { useSession } from '@/store/session';
import { download } from './transfer';

const DOCUMENT_SLOT = 'document-';
/** Documents stay. Of photos, invoices and the rest, only the latest are kept. */
const MOST_RECENT_FILES = 200;
const MOST_RECENT_BYTES = 100 * 1_048_576;

export const slotOfDocument = (id: string): string => DOCUMENT_SLOT + id;

export interface OpenFile {
  file: LocalFile;
  /** Missing if the device had no room for it. */
  savedAt?: number;
  /** An earlier version, since the present one could not be fetched. */
  outdated?: boolean;
}

interface Wanted {
  owner: Owner;
  slot: string;
  path: string;
  fresh: boolean;
  signal: AbortSignal;
  onProgress: OnProgress;
}

async function trimRecent(owner: Owner): Promise<void> {
  const recent = (await savedFiles.list(owner)).filter(({ slot }) => !slot.startsWith(DOCUMENT_SLOT));
  let bytes = 0;
  for (const [index, { slot, file }] of recent.sort((a, b) => b.savedAt - a.savedAt).entries()) {
    bytes += file.size;
    if (index >= MOST_RECENT_FILES || bytes > MOST_RECENT_BYTES) await savedFiles.remove(owner, slot);
  }
}

/** A stored file never changes, so a saved copy of the same path needs no download unless `fresh` asks. */
export async function openFile({ owner, slot, path, fresh, ...watch }: Wanted): Promise<OpenFile> {
  const { signInId } = useSession.getState();
  // A browser that refuses storage can still show what it downloads.
  const saved = await savedFiles.read(owner, slot).catch(() => undefined);
  if (saved?.path === path && !fresh) return saved;
  try {
    const downloaded = await download(`/files/${path}`, watch);
    // Signing out meanwhile has wiped the device, and it must stay so.
    if (useSession.getState().signInId !== signInId) throw new Error('Signed out');
    const entry = await savedFiles.write(owner, slot, path, downloaded).catch(() => undefined);
    trimRecent(owner).catch(() => undefined);
    return entry ?? { file: deviceFiles.hold(downloaded) };
  } catch (error) {
    if (saved && isTransient(error)) return { ...saved, outdated: saved.path !== path };
    if (saved?.path === path && hasCode(error, 'not_found')) await savedFiles.remove(owner, slot);
    throw error;
  }
}
