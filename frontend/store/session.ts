import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Locale } from '@resident/contract/locale';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { device } from '@/lib/platform/device';

/** What this device remembers between launches. No token is kept here. */
interface Session {
  /** Names the present sign-in and its saved data. Null after signing out, undefined before any sign-in. */
  signInId?: string | null;
  /** A sign-out that the server has not heard of yet. */
  revokePending?: boolean;
  /** Sent with a refresh until it is answered, so that the server can tell a retry from a stolen token. */
  refreshKey?: string;
  lastPropertyId?: string;
  locale?: Locale;
  /** The server that the user named, in a build that has none fixed. */
  server?: string;
}

export const SESSION_KEY = 'session';

export const useSession = create<Session>()(
  persist(() => ({}), {
    name: SESSION_KEY,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    merge: (stored) => (stored ?? {}) as Session,
  }),
);

export const serverAddress = (): string | undefined => device.fixedServer ?? useSession.getState().server;
