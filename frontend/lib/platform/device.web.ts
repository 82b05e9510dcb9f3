import { readyDates } from './dates.web';
import { addFonts } from './fonts.web';
import { keepForOffline } from './service-worker.web';
import type { Device } from './twins';

export const device: Device = {
  fixedServer: location.origin,
  // `crypto.randomUUID` is missing on plain http.
  newKey: () => Array.from(crypto.getRandomValues(new Uint32Array(4)), (part) => part.toString(36)).join('-'),
  languages: () => navigator.languages,
  prepare() {
    readyDates();
    addFonts();
  },
  keepForOffline,
  restart: () => location.reload(),
  announceLanguage(locale) {
    document.documentElement.lang = locale;
  },
  forgetAddress() {
    history.replaceState(null, '', '/');
    sessionStorage.clear();
  },
  onNetworkChange(listener) {
    addEventListener('online', () => listener(true));
    addEventListener('offline', () => listener(false));
  },
  onStoredElsewhere: (key, listener) =>
    addEventListener('storage', (event) => event.key === key && listener()),
};
