import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { hashFile, publish, requireRoom, RESERVE, syncToDisk } from './disk';

export interface Incoming {
  /** The opaque name that the file keeps for good. */
  path: string;
  /** Where it lies until `keep`. */
  location: string;
  sha256: string;
  size: number;
}

/** Files that never change, in `DATA_DIR/files`. */
export class FileStore {
  private readonly incoming: string;

  private constructor(readonly folder: string) {
    this.incoming = path.join(folder, 'incoming');
  }

  static async open(dataDir: string): Promise<FileStore> {
    const store = new FileStore(path.join(dataDir, 'files'));
    await fs.mkdir(store.incoming, { recursive: true, mode: 0o700 });
    await fs.access(store.incoming, fs.constants.W_OK);
    return store;
  }

  locate(filePath: string): string {
    return path.join(this.folder, filePath);
  }

  /** Takes in the file that `write` makes at the location it is given, and syncs it. */
  async receiveFrom(write: (location: string) => Promise<unknown>): Promise<Incoming> {
    requireRoom(this.incoming, RESERVE.files);
    const name = randomBytes(16).toString('hex');
    const location = path.join(this.incoming, name);
    try {
      await fs.writeFile(location, '', { flag: 'wx', mode: 0o600 });
      await write(location);
      const [sha256, { size }] = await Promise.all([
        hashFile(location),
        fs.stat(location),
        syncToDisk(location, 'file'),
      ]);
      return { path: name, location, sha256, size };
    } catch (error) {
      await fs.rm(location, { force: true });
      throw error;
    }
  }

  receive(bytes: AsyncIterable<Uint8Array> | Iterable<Uint8Array>): Promise<Incoming> {
    return this.receiveFrom((location) => fs.writeFile(location, bytes));
  }

  async keep(file: Incoming): Promise<void> {
    await publish(file.location, this.locate(file.path));
  }

  async discard(file: Incoming): Promise<void> {
    await fs.rm(file.location, { force: true });
  }

  async remove(filePath: string): Promise<void> {
    await fs.rm(this.locate(filePath), { force: true });
  }

  /** The hash of the bytes as they lie on disk now. */
  hash(filePath: string): Promise<string> {
    return hashFile(this.locate(filePath));
  }

  /** Removes what interrupted uploads left behind. */
  async clearIncoming(olderThanMs: number): Promise<void> {
    for (const name of await fs.readdir(this.incoming)) {
      const location = path.join(this.incoming, name);
      const stats = await fs.stat(location).catch(() => undefined);
      if (stats && Date.now() - stats.mtimeMs > olderThanMs) await fs.rm(location, { force: true });
    }
  }
}
