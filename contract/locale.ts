export const LOCALES = ['da', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

/** The first supported language among tags in order of preference, such as `da-DK`. */
export function pickLocale(tags: readonly string[]): Locale | undefined {
  for (const tag of tags) {
    const match = LOCALES.find((locale) => new RegExp(`^\\s*${locale}\\b`, 'i').test(tag));
    if (match) return match;
  }
  return undefined;
}
