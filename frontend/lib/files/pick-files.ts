import { getDocumentAsync } from 'expo-document-picker';
import { deviceFiles } from './device-files';
import type { LocalFile } from './types';

/** Opens the system's file chooser. Empty if it is closed without a choice. */
export async function pickFiles(types: readonly string[], multiple = false): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ type: [...types], multiple, base64: false });
  return Promise.all(
    (assets ?? []).map(({ uri, name, mimeType }) =>
      deviceFiles.fromUri(uri, name, mimeType || 'application/octet-stream'),
    ),
  );
}
