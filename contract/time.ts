/**
 * Copenhagen time, whatever the device or server is set to.
 * A date is `YYYY-MM-DD`, a time of day `HH:MM`.
 */
import { addDays as addCalendarDays } from 'date-fns/addDays';
import { getISOWeek } from 'date-fns/getISOWeek';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export const ZONE = 'Europe/Copenhagen';
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export type Moment = Date | string | number;

let hourInZone: Intl.DateTimeFormat | undefined;
const offsets = new Map<number, number>();

/** Denmark's clock is whole hours ahead of UTC and changes on the hour, so one look-up serves an hour. */
function offsetAt(ms: number): number {
  const hour = Math.floor(ms / HOUR);
  let offset = offsets.get(hour);
  if (offset === undefined) {
    hourInZone ??= new Intl.DateTimeFormat('en-GB', { timeZone: ZONE, hour: '2-digit', hourCycle: 'h23' });
    offset = ((parseInt(hourInZone.format(hour * HOUR), 10) - (hour % 24) + 24) % 24) * HOUR;
    if (offsets.size > 50_000) offsets.clear();
    offsets.set(hour, offset);
  }
  return offset;
}

function wallClock(moment: Moment): string {
  const ms = new Date(moment).getTime();
  return new Date(ms + offsetAt(ms)).toISOString();
}

export const dateOf = (moment: Moment): string => wallClock(moment).slice(0, 10);
export const timeOf = (moment: Moment): string => wallClock(moment).slice(11, 16);
export const minutesOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/**
 * When the wall clock shows `minutes` past midnight on `date`; beyond 1440 runs into the next day.
 * A time that a clock change skips moves to the end of the gap. One that occurs twice takes the first.
 */
export function instantAt(date: string, minutes: number): Date {
  const wall = Date.parse(date) + minutes * MINUTE;
  const before = offsetAt(wall - DAY);
  const after = offsetAt(wall + DAY);
  if (offsetAt(wall - before) === before) return new Date(wall - before);
  if (offsetAt(wall - after) === after) return new Date(wall - after);
  return new Date(Math.floor((wall - before) / HOUR) * HOUR);
}

// date-fns counts in the device's zone; noon there is on the same calendar day in any zone.
const noonOf = (date: string): Date => new Date(`${date}T12:00:00`);
const dayOf = (noon: Date): string =>
  new Date(Date.UTC(noon.getFullYear(), noon.getMonth(), noon.getDate())).toISOString().slice(0, 10);

export const addDays = (date: string, days: number): string => dayOf(addCalendarDays(noonOf(date), days));
export const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY;
export const weekStart = (date: string): string => dayOf(startOfISOWeek(noonOf(date)));
export const weekNumber = (date: string): number => getISOWeek(noonOf(date));
