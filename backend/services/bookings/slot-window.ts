/** A window's slots depend only on the settings and the date, and cost more to make than the rest of a grid. */
import { slotsOn, WINDOW_DAYS, type Hours, type Period } from '@resident/contract/slots';
import { addDays } from '@resident/contract/time';

export interface WindowSlot extends Period {
  /** The slot's JSON, up to the value of `state`. */
  head: string;
}

export interface WindowDay {
  date: string;
  slots: WindowSlot[];
}

/** About 30 MB, or some 700 different laundries. */
const MOST_SLOTS_KEPT = 150_000;
const windows = new Map<string, WindowDay[]>();
let slotsKept = 0;

function dayOf(hours: Hours, date: string): WindowDay {
  const slots = slotsOn(hours, date).map(({ start, end }) => {
    const json = JSON.stringify({ starts_at: new Date(start), ends_at: new Date(end), state: 0 });
    return { start, end, head: json.slice(0, -'0}'.length) };
  });
  return { date, slots };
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
