import type { Entry } from './entry';

export const documentErrors = {
  too_many_folders: {
    en: 'There is room for at most {max} folders. Choose one that exists.',
    da: 'Der er højst plads til {max} mapper. Vælg en af dem, der findes.',
  },
} satisfies Record<string, Entry>;
