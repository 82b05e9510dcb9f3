import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import type { Device } from './twins';

export const device: Device = {
  fixedServer: process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') || undefined,
  newKey: randomUUID,
  languages: () => getLocales().map(({ languageTag }) => languageTag),
  prepare() {
    // Left on, NetInfo would probe an outside host. Whether our own server answers is learnt from calls to it.
    configure({ reachabilityShouldRun: () => false });
    AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  },
  keepForOffline: () => undefined,
  restart: () => void reloadAppAsync(),
  announceLanguage: () => undefined,
  forgetAddress: () => undefined,
  onNetworkChange: (listener) => void addEventListener(({ isConnected }) => listener(isConnected !== false)),
  onStoredElsewhere: () => undefined,
};
