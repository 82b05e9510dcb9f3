import type { Readable } from 'node:stream';
import { Header, Unpack } from 'tar';

const BLOCK = 512;

export const END_OF_ARCHIVE = Buffer.alloc(2 * BLOCK);

/** One file of a tar archive. Written by hand so that its bytes can be hashed as they pass. */
export async function* tarEntry(
  entry: { path: string; size: number; mtime: Date },
  content: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): AsyncIterable<Uint8Array> {
  const header = Buffer.alloc(BLOCK);
  new Header({ ...entry, type: 'File', mode: 0o600 }).encode(header);
  yield header;
  yield* content;
  yield Buffer.alloc((BLOCK - (entry.size % BLOCK)) % BLOCK);
}

/** Unpacks files and folders, never links. Names that `wanted` does not match are passed over. */
export function unpack(archive: Readable, folder: string, wanted = /./): Promise<void> {
  return new Promise((resolve, reject) => {
    const fail = (error: unknown): void => {
      archive.destroy();
      reject(error);
    };
    const unpacker = new Unpack({
      cwd: folder,
      preserveOwner: false,
      noMtime: true,
      filter: (name, entry) => wanted.test(name) && 'type' in entry && /^(File|Directory)$/.test(entry.type),
      // A failed write is only a warning to the library, as is a leading slash that it has dropped.
      onwarn: (code, message, data) =>
        code === 'TAR_ENTRY_INFO' || fail(Object.assign(new Error(message), { code: data.code })),
    });
    unpacker.on('error', fail).on('close', resolve);
    archive.on('error', fail).pipe(unpacker);
  });
}
