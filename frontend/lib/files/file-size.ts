import type { Locale } from '@resident/contract/locale';

const MEGABYTE = 1_048_576;

/** `48 kB` or `1,7 MB` */
export const formatSize = (bytes: number, locale: Locale): string =>
  bytes < MEGABYTE
    ? `${Math.ceil(bytes / 1024).toLocaleString(locale)}\u00a0kB`
    : `${(bytes / MEGABYTE).toLocaleString(locale, { maximumFractionDigits: 1 })}\u00a0MB`;
