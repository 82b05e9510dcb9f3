/** Dates and times in words, for screens, mail and receipts. */
import type { Locale } from './locale';
import { addDays, dateOf, timeOf, type Moment } from './time';

const DATE_STYLES = {
  /** Tuesday 12 January */
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Tue 12 Jan */
  weekdayShort: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Tuesday 12 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** 12 January 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 12 January */
  day: { day: 'numeric', month: 'long' },
  /** 12 Jan */
  dayShort: { day: 'numeric', month: 'short' },
  /** Tue */
  dayName: { weekday: 'short' },
  /** January */
  month: { month: 'long' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatDate(date: string, locale: Locale, style: DateStyle = 'long'): string {
  const key = `${locale} ${style}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    const tag = locale === 'da' ? 'da-DK' : 'en-GB';
    formatter = new Intl.DateTimeFormat(tag, { ...DATE_STYLES[style], timeZone: 'UTC' });
    formatters.set(key, formatter);
  }
  return formatter.format(Date.parse(date)).replace(',', '');
}

/** `10:00` in English, `10.00` in Danish. */
export const formatClock = (time: string, locale: Locale): string =>
  locale === 'da' ? time.replace(':', '.') : time;

export const formatTime = (moment: Moment, locale: Locale): string => formatClock(timeOf(moment), locale);

export function formatMoment(moment: Moment, locale: Locale, style: DateStyle = 'long'): string {
  return `${formatDate(dateOf(moment), locale, style)}${locale === 'da' ? ' kl.' : ','} ${formatTime(moment, locale)}`;
}

/** `Tuesday 12 January, 10:00–12:00`. The end gets its own date when it lies past midnight. */
export function formatSpan(start: Moment, end: Moment, locale: Locale, style: DateStyle = 'weekday'): string {
  const from = formatMoment(start, locale, style);
  if (dateOf(end) === dateOf(start)) return `${from}–${formatTime(end, locale)}`;
  if (timeOf(end) === '00:00' && dateOf(end) === addDays(dateOf(start), 1)) {
    return `${from}–${formatClock('24:00', locale)}`;
  }
  return `${from} – ${formatMoment(end, locale, style)}`;
}

export const capitalise = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
