import type { Keystore } from './twins';

let sessionToken: string | null = null;

export const keystore: Keystore = {
  usesCookie: true,
  read: async (name) => (name === 'token' ? sessionToken : null),
  async save({ token }) {
    sessionToken = token;
  },
  async clear() {
    sessionToken = null;
  },
};
