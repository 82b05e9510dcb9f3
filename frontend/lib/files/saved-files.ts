/** Saved copies lie in `saved/<user>/<property>/<slot>/`: the file, and a note that names it. */
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { ForgetFiles, Owner, SavedEntry, SavedFiles } from './types';

const NOTE = 'note.json';
/** Where we, and Expo's pickers, leave copies in the cache. */
const CACHE_FOLDERS = ['held', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

const folderAt = (...names: string[]): Directory => new Directory(Paths.document, 'saved', ...names);
const slotFolder = ({ userId, propertyId }: Owner, slot: string) => folderAt(userId, propertyId, slot);

function wipe(folder: Directory): void {
  if (folder.exists) folder.delete();
}

/** The note holds only the file's name, since iOS moves an app's folders at each update. */
async function entryIn(folder: Directory): Promise<SavedEntry | undefined> {
  const note = new File(folder, NOTE);
  if (!note.exists) return undefined;
  const entry = JSON.parse(await note.text()) as SavedEntry;
  const stored = new File(folder, entry.file.content as string);
  return stored.exists ? { ...entry, file: { ...entry.file, content: stored.uri } } : undefined;
}

/** On Android, the app's config turns backups off. */
async function keepOutOfBackups(): Promise<void> {
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(folderAt().uri.replace('file://', ''));
}

export const savedFiles: SavedFiles = {
  async list({ userId, propertyId }) {
    const folder = folderAt(userId, propertyId);
    const slots = folder.exists ? folder.list().filter((item) => item instanceof Directory) : [];
    return (await Promise.all(slots.map(entryIn))).filter((entry) => entry !== undefined);
  },
  read: (owner, slot) => entryIn(slotFolder(owner, slot)),
  async write(owner, slot, path, { name, type, bytes }) {
    const folder = slotFolder(owner, slot);
    folder.create({ intermediates: true, idempotent: true });
    const savedAt = Date.now();
    const stored = new File(folder, `${savedAt}.${type.split('/')[1]}`);
    stored.write(new Uint8Array(bytes));

    const file = { name, type, size: bytes.byteLength, content: stored.name };
    const draft = new File(folder, `draft-${NOTE}`);
    draft.write(JSON.stringify({ slot, path, savedAt, file } satisfies SavedEntry));
    draft.moveSync(new File(folder, NOTE), { overwrite: true });
    for (const item of folder.list()) if (item.name !== NOTE && item.name !== stored.name) item.delete();
    await keepOutOfBackups();
    return { slot, path, savedAt, file: { ...file, content: stored.uri } };
  },
  remove: async (owner, slot) => wipe(slotFolder(owner, slot)),
};

export const forgetFiles: ForgetFiles = async (userId, propertyId) => {
  wipe(folderAt(...(userId ? [userId, propertyId].filter((id) => id !== undefined) : [])));
  for (const name of CACHE_FOLDERS) wipe(new Directory(Paths.cache, name));
};
