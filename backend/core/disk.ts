import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { open, rename } from 'node:fs/promises';
import path from 'node:path';

const MB = 1_048_576;

/** Free space below which writing stops. Files stop first, so that bookings and decisions go on. */
export const RESERVE = { files: 128 * MB, database: 48 * MB };

/** Fails as a full disk does, but before anything is half written. */
export function requireRoom(folder: string, bytes: number): void {
  const { bavail, bsize } = fs.statfsSync(folder);
  if (bavail * bsize < bytes) throw Object.assign(new Error('The disk is full'), { code: 'ENOSPC' });
}

/** Waits until a file's bytes, or a folder's names, are on the disk. Windows cannot sync a folder. */
export async function syncToDisk(location: string, kind: 'file' | 'folder'): Promise<void> {
  if (kind === 'folder' && process.platform === 'win32') return;
  const handle = await open(location, kind === 'file' ? 'r+' : 'r');
  await handle.sync().finally(() => handle.close());
}

export async function syncTree(folder: string): Promise<void> {
  for (const entry of fs.readdirSync(folder, { withFileTypes: true })) {
    const location = path.join(folder, entry.name);
    await (entry.isDirectory() ? syncTree(location) : syncToDisk(location, 'file'));
  }
  await syncToDisk(folder, 'folder');
}

/** Gives something finished and synced its real name, so that a crash leaves all of it or none. */
export async function publish(from: string, to: string): Promise<void> {
  await rename(from, to);
  await syncToDisk(path.dirname(to), 'folder');
}

export async function hashFile(location: string): Promise<string> {
  const hash = createHash('sha256');
  const chunk = Buffer.allocUnsafe(256 * 1024);
  const handle = await open(location);
  try {
    for (let read; (read = (await handle.read(chunk)).bytesRead);) hash.update(chunk.subarray(0, read));
  } finally {
    await handle.close();
  }
  return hash.digest('hex');
}
