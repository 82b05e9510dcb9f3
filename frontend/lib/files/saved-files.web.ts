/** Saved copies lie in IndexedDB under `<user>/<property>/<slot>`. */
import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import { deviceFiles } from './device-files';
import type { ForgetFiles, Owner, SavedEntry, SavedFiles } from './types';

const store = createStore('saved-files', 'files');

const keyOf = ({ userId, propertyId }: Owner, slot = ''): string => `${userId}/${propertyId}/${slot}`;
const startingWith = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

export const savedFiles: SavedFiles = {
  list: (owner) => store('readonly', (files) => promisifyRequest(files.getAll(startingWith(keyOf(owner))))),
  read: (owner, slot) => get<SavedEntry>(keyOf(owner, slot), store),
  async write(owner, slot, path, download) {
    const entry = { slot, path, savedAt: Date.now(), file: deviceFiles.hold(download) };
    await set(keyOf(owner, slot), entry, store);
    return entry;
  },
  remove: (owner, slot) => del(keyOf(owner, slot), store),
};

export const forgetFiles: ForgetFiles = (userId, propertyId) =>
  store('readwrite', (files) => {
    files.delete(startingWith(userId ? `${userId}/${propertyId ?? ''}` : ''));
    return promisifyRequest(files.transaction);
  });
