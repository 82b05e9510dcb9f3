import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isOnGrid, openMinutes, slotAt, slotsOn, slotsPerDay } from '../slots';
import { addDays, HOUR, instantAt, MINUTE, minutesOf, timeOf } from '../time';

const hours = (open_from, open_to, slot_minutes) => ({ open_from, open_to, slot_minutes });
const iso = (ms) => new Date(ms).toISOString();
const starts = (settings, date) => slotsOn(settings, date).map((slot) => timeOf(slot.start));

test('slots follow the wall clock over the spring change', () => {
  const [before, after] = ['2027-03-27', '2027-03-28'].map((date) =>
    slotsOn(hours('08:00', '22:00', 120), date),
  );
  expect([before.length, after.length]).toEqual([7, 7]);
  expect([iso(before[1].start), iso(after[1].start)]).toEqual([
    '2027-03-27T09:00:00.000Z',
    '2027-03-28T08:00:00.000Z',
  ]);
});

test('equal times mean 24 hours on the clock', () => {
  const lengths = (date) =>
    slotsOn(hours('10:00', '10:00', 1440), date).map(({ start, end }) => (end - start) / HOUR);
  expect(['2027-03-26', '2027-03-27', '2027-10-30'].map(lengths)).toEqual([[24], [23], [25]]);
  const count = (date) => slotsOn(hours('00:00', '00:00', 60), date).length;
  expect(['2027-03-27', '2027-03-28', '2027-10-31'].map(count)).toEqual([24, 23, 24]);
});

test('a skipped boundary moves to the end of the gap, and a repeated one takes the first', () => {
  expect(starts(hours('01:30', '03:30', 30), '2027-03-28')).toEqual(['01:30', '03:00']);
  const autumn = slotsOn(hours('02:00', '03:00', 30), '2027-10-31');
  expect(autumn.map(({ start, end }) => (end - start) / MINUTE)).toEqual([30, 90]);
  expect(iso(autumn[0].start)).toBe('2027-10-31T00:00:00.000Z');
});

test('a night stays under its opening day, and a remainder is dropped', () => {
  const night = hours('18:00', '02:00', 120);
  expect(starts(night, '2027-01-15')).toEqual(['18:00', '20:00', '22:00', '00:00']);
  expect(slotAt(night, '2027-01-16T00:00:00+01:00').date).toBe('2027-01-15');
  expect(starts(hours('08:00', '12:59', 120), '2027-01-15')).toEqual(['08:00', '10:00']);
  expect(slotsPerDay(hours('08:00', '09:00', 120))).toBe(0);
});

test('a booking is on the grid only when both its ends match a slot', () => {
  const [booking] = slotsOn(hours('08:00', '22:00', 120), '2027-01-15');
  const settings = [hours('06:00', '22:00', 120), hours('08:00', '22:00', 60), hours('07:00', '22:00', 120)];
  expect(settings.map((changed) => isOnGrid(changed, booking))).toEqual([true, false, false]);
});

test('under any settings, slots never overlap, lie inside opening hours and are found by their start', () => {
  const time = fc
    .oneof(fc.integer({ min: 0, max: 1439 }), fc.constantFrom(0, 120, 150, 180))
    .map((minutes) => iso(minutes * MINUTE).slice(11, 16));
  const length = fc.oneof(fc.integer({ min: 15, max: 1440 }), fc.constantFrom(30, 60, 120, 1440));
  const firstDay = fc.constantFrom('2027-03-26', '2027-10-29', '2027-12-30', '2028-02-27');
  const property = fc.property(time, time, length, firstDay, (from, to, minutes, first) => {
    const settings = hours(from, to, minutes);
    let previousEnd = 0;
    for (const date of [0, 1, 2, 3].map((days) => addDays(first, days))) {
      const opens = instantAt(date, minutesOf(from)).getTime();
      const closes = instantAt(date, minutesOf(from) + openMinutes(settings)).getTime();
      for (const slot of slotsOn(settings, date)) {
        expect(
          Math.max(previousEnd, opens) <= slot.start && slot.start < slot.end && slot.end <= closes,
        ).toBe(true);
        expect(slotAt(settings, slot.start)).toEqual({ ...slot, date });
        previousEnd = slot.end;
      }
    }
  });
  fc.assert(property, { seed: 2027, numRuns: 500 });
});
