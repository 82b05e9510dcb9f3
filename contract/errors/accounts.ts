import type { Entry } from './entry';

export const accountErrors = {
  property_ambiguous: {
    en: 'You belong to several properties. Say which one.',
    da: 'Du er tilknyttet flere ejendomme. Angiv hvilken.',
  },
} satisfies Record<string, Entry>;
