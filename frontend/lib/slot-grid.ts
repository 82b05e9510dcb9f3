/** The server's grid as the screens show it. */
import type { Booking, Slot, SlotGrid } from '@resident/contract/schemas';
import { overlaps, periodOf, type SlotState } from '@resident/contract/slots';
import { addDays, dateOf, instantAt, minutesOf, timeOf, weekStart } from '@resident/contract/time';

/** A slot that was free when last heard of is `unknown`. */
export type ShownState = SlotState | 'unknown';
export type ShownSlot = Omit<Slot, 'state'> & { state: ShownState };

export interface ShownDay {
  date: string;
  slots: ShownSlot[];
}

function stateAt(slot: Slot, now: number, current: boolean): ShownState {
  const { start, end } = periodOf(slot);
  if (end <= now || (start <= now && !slot.booking_id)) return 'past';
  return slot.state === 'free' && !current ? 'unknown' : slot.state;
}

/** After a change of slots, the user's own booking stands in the place of those that it takes. */
export function withOwnBookings(grid: SlotGrid, own: Booking[]): SlotGrid {
  const asSlot = ({ id, starts_at, ends_at }: Booking): Slot => ({
    booking_id: id,
    starts_at,
    ends_at,
    state: 'mine',
  });
  const mine = own.map(asSlot);

  function inPlaceOf(slot: Slot): Slot[] {
    const takers =
      slot.state === 'taken' ? mine.filter((one) => overlaps(periodOf(one), periodOf(slot))) : [];
    return takers.length > 0 ? takers : [slot];
  }
  return {
    ...grid,
    days: grid.days.map(({ date, slots }) => ({ date, slots: [...new Set(slots.flatMap(inPlaceOf))] })),
  };
}

/** A saved grid may be days old: time has passed over it, and unless `current` nothing in it is known to be free. */
export function shownDays(grid: SlotGrid, now: number, current: boolean): ShownDay[] {
  const today = dateOf(now);
  return grid.days
    .map(({ date, slots }) => ({
      date,
      slots: slots.map((slot) => ({ ...slot, state: stateAt(slot, now, current) })),
    }))
    .filter(({ date, slots }) => date >= today || slots.some((slot) => slot.state !== 'past'));
}

export const countOf = (day: ShownDay, state: ShownState): number =>
  day.slots.filter((slot) => slot.state === state).length;

/** The first day with something to book, or else the first day. */
export const bestDay = (days: ShownDay[]): ShownDay | undefined =>
  days.find((day) => countOf(day, 'free') + countOf(day, 'unknown') > 0) ?? days[0];

/** Monday to Sunday around a date. Outside the window there is no day. */
export const weekOf = (days: ShownDay[], date: string): { date: string; day?: ShownDay }[] =>
  Array.from({ length: 7 }, (_, offset) => addDays(weekStart(date), offset)).map((date) => ({
    date,
    day: days.find((day) => day.date === date),
  }));

/** Where the arrows lead: the best day of the week before or after, if the window reaches it. */
export const dayInOtherWeek = (days: ShownDay[], date: string, weeks: number): ShownDay | undefined =>
  bestDay(weekOf(days, addDays(date, 7 * weeks)).flatMap(({ day }) => day ?? []));

/** By the wall clock, also across a clock change. */
export const aWeekAfter = (moment: string): string =>
  instantAt(addDays(dateOf(moment), 7), minutesOf(timeOf(moment))).toISOString();
