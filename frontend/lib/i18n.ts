import { pickLocale, type Locale } from '@resident/contract/locale';
import { createInstance } from 'i18next';
import { useSyncExternalStore } from 'react';
import { initReactI18next } from 'react-i18next';
import { textsIn, type Texts } from '@/locales';
import { device } from './platform/device';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Texts;
  }
}

export const deviceLocale = (): Locale => pickLocale(device.languages()) ?? 'en';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: deviceLocale(),
  resources: { da: textsIn('da'), en: textsIn('en') },
  defaultNS: 'common',
  initAsync: false,
  // React shows text as text, and what users wrote is never read as a template.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export const currentLocale = (): Locale => i18n.language as Locale;

function onLanguageChange(notify: () => void): () => void {
  i18n.on('languageChanged', notify);
  return () => i18n.off('languageChanged', notify);
}

/** Not through `useTranslation`, which copies the whole instance for each component that mounts. */
export const useLocale = (): Locale => useSyncExternalStore(onLanguageChange, currentLocale);
