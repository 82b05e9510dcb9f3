import type { Reading } from './reading';

export const FIRST_YEAR = 1980;
export const LAST_YEAR = 2199;

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'ma[jy]', 'jun', 'jul', 'aug', 'sep', 'o[kc]t', 'nov', 'dec'].map(
  (start) => new RegExp(`^${start}`),
);
const two = (value: number): string => String(value).padStart(2, '0');

function dayMonthYear(text: string): (string | undefined)[] {
  const compact = /^(\d\d)(\d\d)(\d\d|\d{4})$/.exec(text);
  if (compact) return compact.slice(1);
  const parts = text.match(/\d+|[a-zæøå]+/g) ?? [];
  const numbers = parts.filter((part) => /^\d/.test(part));
  const named = MONTHS.findIndex((month) => parts.some((part) => month.test(part)));
  if (named >= 0 && numbers.length > 0) numbers.splice(1, 0, String(named + 1));
  if (numbers.length > 3) return [];
  return numbers[0]?.length === 4 ? numbers.reverse() : numbers;
}

/** Reads a date with the day first, as Danes write it, or as `YYYY-MM-DD`. */
export function readDate(typed: string): Reading<string> {
  const [day, month, year] = dayMonthYear(typed.trim().toLowerCase());
  if (day && month && !year) return { problem: { code: 'date_needs_year' } };
  const fullYear = Number(year) + (year?.length === 2 ? 2000 : 0);
  const value = `${fullYear}-${two(Number(month))}-${two(Number(day))}`;
  const read = fullYear >= FIRST_YEAR && fullYear <= LAST_YEAR && new Date(value).toJSON();
  if (!read) return { problem: { code: 'date_unreadable' } };
  return read.startsWith(value) ? { value } : { problem: { code: 'no_such_date' } };
}

/** `20-01-2027`: the spelling that a date field shows. */
export const typedDate = (date: string): string => date.split('-').reverse().join('-');

/** Reads `8`, `8.30`, `08:30`, `830` or `kl. 8` as `HH:MM`. 24 is midnight. */
export function readTime(typed: string): Reading<string> {
  const [, hours, minutes = '00'] = /^(?:kl\.?)?\s*(\d{1,2})(?:[.:, ]?([0-5]\d))?$/i.exec(typed.trim()) ?? [];
  return Number(hours) * 60 + Number(minutes) <= 1440
    ? { value: `${two(Number(hours) % 24)}:${minutes}` }
    : { problem: { code: 'time_unreadable' } };
}
