import { Directory, Paths } from 'expo-file-system';
import { phone } from '../fakes/phone';
import { backstage } from './send';

export const PLATFORM = process.env.EXPO_OS;
const PATIENCE_MS = 45_000;

/** React Native Testing Library, as loaded with the running app. */
export let ui;
let stop;

// A closed app's timers stop. They are not spied on, since Testing Library would take that for a fake clock.
const timers = [];
for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = (...values) => timers[timers.push(start(...values)) - 1];
}

export function closeApp() {
  stop?.();
  stop = undefined;
  phone.onConnection.clear();
  timers.splice(0).forEach((timer) => clearTimeout(timer));
}

export function resetPhone() {
  for (const kept of [phone.storage, phone.keychain, phone.allowed]) kept.clear();
  for (const folder of [Paths.document, Paths.cache])
    new Directory(folder).list().forEach((item) => item.delete());
  Object.assign(phone, { connected: true, language: 'en-GB', scheme: 'light', shared: [] });
}

export function setWindow(width, height) {
  require('react-native').Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });
}

/** A cold start: every module is loaded anew, so only what the phone has stored is left from before. */
export async function launchApp({ link = null } = {}) {
  closeApp();
  jest.resetModules();
  delete globalThis.__css_interop;
  globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
  globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
  setWindow(390, 844);
  require('react-native').Linking.getInitialURL.mockResolvedValue(link);

  // NativeWind leaves both to the test when it finds itself in one.
  require('react-native-css-interop/dist/runtime/components');
  require('react-native-css-interop/dist/runtime/native/styles').injectData(
    await backstage('styles', PLATFORM),
  );

  ui = require('@testing-library/react-native/pure');
  ui.configure({ asyncUtilTimeout: PATIENCE_MS });
  const { App } = require('../../../app');
  // Loaded now, so that compiling it does not count as waiting for a screen.
  require('../../../navigation/signed-in');
  const { unmount } = ui.render(require('react').createElement(App));
  const networking = require('react-native/Libraries/Network/RCTNetworking').default;
  stop = () => {
    unmount();
    networking.hangUp();
  };
}
