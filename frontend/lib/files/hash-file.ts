import { deviceFiles } from './device-files';
import type { LocalFile, OnProgress } from './types';

/** A phone's engine has no JIT and hashes some 2 MB a second, so the screen gets its turn in between. */
const CHUNK_BYTES = 32 * 1024;
const TURN_MS = 30;

/** The SHA-256 of a file's bytes, in hex. */
export async function hashFile(
  file: LocalFile,
  onProgress?: OnProgress,
  signal?: AbortSignal,
): Promise<string> {
  const [{ sha256 }, bytes] = await Promise.all([import('js-sha256'), deviceFiles.read(file)]);
  const hash = sha256.create();
  let turnEnds = Date.now() + TURN_MS;
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    hash.update(bytes.subarray(at, at + CHUNK_BYTES));
    if (Date.now() < turnEnds) continue;
    onProgress?.(at / bytes.length);
    await new Promise((resume) => setTimeout(resume));
    if (signal?.aborted) throw new Error('Hashing was cancelled');
    turnEnds = Date.now() + TURN_MS;
  }
  return hash.hex();
}
