/** Stand-ins for what is written in Swift and Kotlin. Those not named here are jest-expo's. */
import { createHash, randomUUID } from 'node:crypto';
import * as fileSystem from 'expo-file-system';
import { createNetworking } from './networking';
import { phone } from './phone';

const fake = (name, create) => jest.doMock(name, () => ({ __esModule: true, ...create() }));

// Expo's own disk in memory. The same one serves every launch.
fake('expo-file-system', () => fileSystem);

fake('react-native/Libraries/Network/RCTNetworking', () => ({ default: createNetworking() }));

fake('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key) => phone.storage.get(key) ?? null,
    setItem: async (key, value) => void phone.storage.set(key, value),
    removeItem: async (key) => void phone.storage.delete(key),
  },
}));

fake('expo-secure-store', () => ({
  getItemAsync: async (key) => phone.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void phone.keychain.set(key, value),
  deleteItemAsync: async (key) => void phone.keychain.delete(key),
}));

fake('@react-native-community/netinfo', () => ({
  configure: () => undefined,
  addEventListener(listener) {
    phone.onConnection.add(listener);
    listener({ isConnected: phone.connected });
  },
}));

fake('react-native/Libraries/Utilities/BackHandler', () => ({
  default: {
    addEventListener(_name, listener) {
      phone.onBack.add(listener);
      return { remove: () => phone.onBack.delete(listener) };
    },
  },
}));

fake('react-native/Libraries/Utilities/NativeAppearance', () => ({
  default: { getColorScheme: () => phone.scheme, addListener: jest.fn(), removeListeners: jest.fn() },
}));
fake('react-native/Libraries/Utilities/useColorScheme', () => ({ default: () => phone.scheme }));
fake('react-native-gesture-handler', () => ({ GestureHandlerRootView: 'View' }));
fake('expo-crypto', () => ({ randomUUID }));
fake('expo-localization', () => ({ getLocales: () => [{ languageTag: phone.language }] }));
fake('expo-sharing', () => ({ shareAsync: async (uri) => void phone.shared.push(uri) }));
fake('react-native-blob-util', () => ({ default: { ios: { excludeFromBackupKey: async () => undefined } } }));
fake('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

fake('expo-image-picker', () => {
  const take = async () => ({ assets: [{ uri: phone.picture, mimeType: 'image/jpeg' }] });
  return {
    requestCameraPermissionsAsync: async () => ({ granted: phone.allowed.has('camera') }),
    requestMediaLibraryPermissionsAsync: async () => ({ granted: phone.allowed.has('library') }),
    launchCameraAsync: take,
    launchImageLibraryAsync: take,
  };
});

fake('expo-image-manipulator', () => {
  const release = () => undefined;
  const imageAt = (uri) => ({ width: 80, height: 60, saveAsync: async () => ({ uri }), release });
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: { manipulate: (uri) => ({ renderAsync: async () => imageAt(uri), release }) },
  };
});

// In place of pages, it shows the hash of the file that it was given.
fake('react-native-pdf', () => {
  const { createElement, useEffect, useEffectEvent } = require('react');
  return {
    default: function Pdf({ source, onLoadComplete }) {
      const onLoaded = useEffectEvent(() => onLoadComplete(1));
      useEffect(() => onLoaded(), []);
      const hash = createHash('sha256').update(new fileSystem.File(source.uri).bytesSync()).digest('hex');
      return createElement('Text', null, `PDF ${hash}`);
    },
  };
});

// There is no layout here, so lists are told of a screenful of room.
fake('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(80),
  };
});
