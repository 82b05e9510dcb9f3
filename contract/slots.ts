/** The slots that a resource's settings give. The server books by them; the resource form previews them. */
import { addDays, dateOf, HOUR, instantAt, minutesOf, type Moment } from './time';

export const WINDOW_DAYS = 30;
export const MINUTES_PER_DAY = 1440;
export const SHORTEST_SLOT = 15;

export const SLOT_STATES = ['free', 'mine', 'taken', 'closed', 'past'] as const;
export type SlotState = (typeof SLOT_STATES)[number];

export interface Hours {
  slot_minutes: number;
  open_from: string;
  open_to: string;
}

/** In milliseconds since 1970. The end is not part of it. */
export interface Period {
  start: number;
  end: number;
}

export const periodOf = (row: { starts_at: string; ends_at: string }): Period => ({
  start: Date.parse(row.starts_at),
  end: Date.parse(row.ends_at),
});

export const overlaps = (a: Period, b: Period): boolean => a.start < b.end && b.start < a.end;

/** Closing at or before opening means the next day, so equal times mean 24 hours. */
export function openMinutes({ open_from, open_to }: Hours): number {
  const span = minutesOf(open_to) - minutesOf(open_from);
  return span > 0 ? span : span + MINUTES_PER_DAY;
}

export const slotsPerDay = (hours: Hours): number => Math.floor(openMinutes(hours) / hours.slot_minutes);

/** The slots of the day that opens on `date`. They step along the wall clock, also when the clock changes. */
export function slotsOn(hours: Hours, date: string): Period[] {
  const opening = minutesOf(hours.open_from);
  const count = slotsPerDay(hours);
  const slots: Period[] = [];
  let start = instantAt(date, opening).getTime();
  for (let step = 1; step <= count; step++) {
    const end = instantAt(date, opening + step * hours.slot_minutes).getTime();
    if (end > start) slots.push({ start, end });
    start = end;
  }
  return slots;
}

/** The slot that starts at exactly this moment, with the day it belongs to: after midnight, the day before. */
export function slotAt(hours: Hours, moment: Moment): (Period & { date: string }) | undefined {
  const start = new Date(moment).getTime();
  const day = dateOf(start);
  const date = start < instantAt(day, minutesOf(hours.open_from)).getTime() ? addDays(day, -1) : day;
  const slot = slotsOn(hours, date).find((candidate) => candidate.start === start);
  return slot && { ...slot, date };
}

/** Whether a booking still matches one slot under these settings. */
export const isOnGrid = (hours: Hours, { start, end }: Period): boolean => slotAt(hours, start)?.end === end;

export const lastDayOfWindow = (today: string): string => addDays(today, WINDOW_DAYS - 1);

/** The last moment at which a booking can be cancelled. */
export const cancelDeadline = (start: number, cutoffHours: number): number => start - cutoffHours * HOUR;
