import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DeviceFiles, LocalFile } from './types';

const MOST_NAME_CHARACTERS = 80;

const onDisk = (file: LocalFile): File => new File(file.content as string);

/** A place in the cache under the file's own name, which is what the receiving app shows. */
function cachePlace(name: string): File {
  const folder = new Directory(Paths.cache, 'held', Math.random().toString(36).slice(2));
  folder.create({ intermediates: true });
  // Android refuses brackets in a file address, and 255 bytes is the most that a name can take.
  const safe = name.replace(/[/\\:*?"<>|[\]^]/g, '-');
  const dot = Math.max(safe.lastIndexOf('.'), 0);
  return new File(folder, [...safe.slice(0, dot)].slice(0, MOST_NAME_CHARACTERS).join('') + safe.slice(dot));
}

export const deviceFiles: DeviceFiles = {
  fromUri: async (uri, name, type) => ({ name, type, size: new File(uri).size, content: uri }),
  lendUri: (file) => ({ uri: file.content as string, release: () => undefined }),
  read: (file) => onDisk(file).bytes(),
  // React Native streams such a part from disk.
  formPart: ({ content, name, type }) => ({ uri: content, name, type }) as unknown as Blob,
  hold({ name, type, bytes }) {
    const place = cachePlace(name);
    place.write(new Uint8Array(bytes));
    return { name, type, size: bytes.byteLength, content: place.uri };
  },
  async share(file) {
    const copy = cachePlace(file.name);
    await onDisk(file).copy(copy);
    await shareAsync(copy.uri, { mimeType: file.type, dialogTitle: file.name });
  },
  sharesByDownload: false,
};
