import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatSpan } from '../format';
import { addDays, dateOf, instantAt, minutesOf, timeOf, weekNumber, weekStart } from '../time';

test.each([
  ['2027-01-15', '10:00', '2027-01-15T09:00'],
  ['2027-03-28', '10:00', '2027-03-28T08:00'],
  ['2027-03-28', '02:30', '2027-03-28T01:00'],
  ['2027-10-31', '02:30', '2027-10-31T00:30'],
  ['2027-10-31', '03:00', '2027-10-31T02:00'],
])('%s at %s in Copenhagen is %s UTC', (date, time, utc) => {
  expect(instantAt(date, minutesOf(time)).toISOString()).toBe(`${utc}:00.000Z`);
});

test('the wall clock agrees with the platform’s own', () => {
  const platform = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/Copenhagen',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const moments = fc.date({ min: new Date('2020-01-01'), max: new Date('2035-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(moments, (moment) => `${dateOf(moment)} ${timeOf(moment)}` === platform.format(moment)),
    { seed: 1, numRuns: 3000 },
  );
});

test('weeks start on Monday and have ISO numbers', () => {
  expect([weekStart('2027-01-03'), weekNumber('2027-01-03'), weekNumber('2027-01-12')]).toEqual([
    '2026-12-28',
    53,
    2,
  ]);
  expect(addDays('2027-03-27', 2)).toBe('2027-03-29');
});

test('a span names the second day only when it needs to', () => {
  expect(formatSpan('2027-01-12T09:00Z', '2027-01-12T11:00Z', 'da')).toBe(
    'tirsdag 12. januar kl. 10.00–12.00',
  );
  expect(formatSpan('2027-01-12T21:00Z', '2027-01-12T23:00Z', 'en')).toBe('Tuesday 12 January, 22:00–24:00');
  expect(formatSpan('2027-01-12T09:00Z', '2027-01-13T09:00Z', 'en', 'dayShort')).toBe(
    '12 Jan, 10:00 – 13 Jan, 10:00',
  );
});
