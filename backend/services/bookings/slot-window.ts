/** A window's slots depend only on the settings and the date, and cost more to make than the rest of a grid. */
import { slotsOn, WINDOW_DAYS, type Hours, type Period } from '@resident/contract/slots';
import { addDays } from '@resident/contract/time';

export interface WindowSlot extends Period {
  /** Where the slot's `FREE` stands in its day's JSON. */
  at: number;
}

export interface WindowDay {
  date: string;
  slots: WindowSlot[];
  /** The day with every slot free. */
  json: string;
}

/** How the JSON of a free slot ends. */
export const FREE = '"free"}';

/** About 30 MB, or some 700 different laundries. */
const MOST_SLOTS_KEPT = 150_000;
const windows = new Map<string, WindowDay[]>();
let slotsKept = 0;

function dayOf(hours: Hours, date: string): WindowDay {
  const periods = slotsOn(hours, date);
  const json = JSON.stringify({
    date,
    slots: periods.map(({ start, end }) => ({
      starts_at: new Date(start),
      ends_at: new Date(end),
      state: 'free',
    })),
  });
  let at = 0;
  const slots = periods.map(({ start, end }) => ({ start, end, at: (at = json.indexOf(FREE, at + 1)) }));
  return { date, slots, json };
}

/** Yesterday, whose night may not be over, and then the days of the window. */
export function windowOf(hours: Hours, today: string): WindowDay[] {
  const key = `${today} ${hours.open_from} ${hours.open_to} ${hours.slot_minutes}`;
  let days = windows.get(key);
  if (!days) {
    days = Array.from({ length: WINDOW_DAYS + 1 }, (_, index) => dayOf(hours, addDays(today, index - 1)));
    if (slotsKept > MOST_SLOTS_KEPT) {
      windows.clear();
      slotsKept = 0;
    }
    windows.set(key, days);
    for (const day of days) slotsKept += day.slots.length;
  }
  return days;
}
