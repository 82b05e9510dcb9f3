import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import type { Keystore } from './twins';

const options = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const keystore: Keystore = {
  usesCookie: false,
  read: (name) => getItemAsync(name, options),
  async save({ token, refresh_token }) {
    if (refresh_token) await setItemAsync('refresh_token', refresh_token, options);
    await setItemAsync('token', token, options);
  },
  async clear() {
    await deleteItemAsync('token', options);
    await deleteItemAsync('refresh_token', options);
  },
};
