/** A window's slots depend only on the settings and the date, and cost more to make than the rest of a grid. */
import { slotsOn, WINDOW_DAYS, type Hours, type Period } from '@resident/contract/slots';
import { addDays } from '@resident/contract/time';

export interface WindowSlot extends Period {
  /** Where the slot's `FREE` stands in the window's JSON. */
  at: number;
}

interface Window {
  days: { date: string; at: number; slots: WindowSlot[] }[];
  /** The array of days, with every slot free. */
  json: Buffer;
}

/** How the JSON of a free slot ends. */
export const FREE = Buffer.from('"free"}');

/** About 30 MB, or some 700 different laundries. */
const MOST_SLOTS_KEPT = 150_000;
const windows = new Map<string, Window>();
let slotsKept = 0;

const asFree = ({ start, end }: Period) => ({
  starts_at: new Date(start),
  ends_at: new Date(end),
  state: 'free',
});

function makeWindow(hours: Hours, today: string): Window {
  const dates = Array.from({ length: WINDOW_DAYS + 1 }, (_, index) => addDays(today, index - 1));
  const days = dates.map((date) => ({ date, slots: slotsOn(hours, date) }));
  const json = Buffer.from(
    JSON.stringify(days.map(({ date, slots }) => ({ date, slots: slots.map(asFree) }))),
  );
  let at = 0;
  const findNext = (piece: Buffer | string): number => (at = json.indexOf(piece, at + 1));
  return {
    json,
    days: days.map(({ date, slots }) => ({
      date,
      at: findNext('{"date"'),
      slots: slots.map(({ start, end }) => ({ start, end, at: findNext(FREE) })),
    })),
  };
}

/** Yesterday, whose night may not be over, and then the days of the window. */
export function windowOf(hours: Hours, today: string): Window {
  const key = `${today} ${hours.open_from} ${hours.open_to} ${hours.slot_minutes}`;
  let window = windows.get(key);
  if (!window) {
    window = makeWindow(hours, today);
    if (slotsKept > MOST_SLOTS_KEPT) {
      windows.clear();
      slotsKept = 0;
    }
    windows.set(key, window);
    for (const day of window.days) slotsKept += day.slots.length;
  }
  return window;
}
