import { MINUTE } from '@resident/contract/time';
import type { DeviceFiles, LocalFile } from './types';

const blobOf = (file: LocalFile): Blob => file.content as Blob;

export const deviceFiles: DeviceFiles = {
  async fromUri(uri, name, type) {
    const content = await (await fetch(uri)).blob();
    URL.revokeObjectURL(uri);
    return { name, type, size: content.size, content };
  },
  lendUri(file) {
    const uri = URL.createObjectURL(blobOf(file));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
  read: async (file) => new Uint8Array(await blobOf(file).arrayBuffer()),
  formPart: (file) => new File([blobOf(file)], file.name, { type: file.type }),
  hold: ({ name, type, bytes }) => ({
    name,
    type,
    size: bytes.byteLength,
    content: new Blob([bytes], { type }),
  }),
  async share(file) {
    const { uri, release } = deviceFiles.lendUri(file);
    Object.assign(document.createElement('a'), { href: uri, download: file.name }).click();
    // Safari asks first, and reads the address only after the answer.
    setTimeout(release, MINUTE);
  },
  sharesByDownload: true,
};
