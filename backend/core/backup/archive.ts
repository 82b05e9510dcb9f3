import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs, { type FileHandle } from 'node:fs/promises';
import path from 'node:path';
import { publish } from '../disk';
import { END_OF_ARCHIVE, tarEntry } from '../tar';
import { copyFiles, fileEntry, MANIFEST, readManifest, tableEntry, writeManifest } from './manifest';

/** Appends a file to the archive, and gives the hash of the bytes that went in. */
async function append(archive: FileHandle, folder: string, name: string): Promise<string> {
  const source = await fs.open(path.join(folder, name));
  const hash = createHash('sha256');
  try {
    const { size, mtime } = await source.stat();
    const content = async function* (): AsyncIterable<Buffer> {
      for await (const chunk of source.createReadStream({ autoClose: false, highWaterMark: 1 << 20 })) {
        hash.update(chunk);
        yield chunk;
      }
    };
    await fs.writeFile(archive, tarEntry({ path: name, size, mtime }, content()));
  } finally {
    await source.close();
  }
  return hash.digest('hex');
}

/** Streams a snapshot and its files into one tar archive, which gets its name only once it is whole. */
export async function writeArchive(snapshot: string, dataDir: string, target: string) {
  const draft = `${target}.unfinished`;
  const archive = await fs.open(draft, 'w', 0o600);
  try {
    const result = await copyFiles(await readManifest(snapshot), async (file) => {
      const name = fileEntry(file.path);
      return existsSync(path.join(dataDir, name)) ? append(archive, dataDir, name) : undefined;
    });
    await writeManifest(snapshot, result.manifest);
    for (const name of [...result.manifest.tables.map((table) => tableEntry(table.name)), MANIFEST]) {
      await append(archive, snapshot, name);
    }
    await archive.appendFile(END_OF_ARCHIVE);
    await archive.sync();
    await archive.close();
    await publish(draft, target);
    return result;
  } catch (error) {
    await archive.close();
    await fs.rm(draft, { force: true });
    throw error;
  }
}
