import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { describe as message } from '../errors';
import { formatAmount, MAX_ORE, readAmount } from '../money';
import { readLabels } from '../text';
import { readDate, readTime } from '../typed-time';

describe('amounts', () => {
  test.each([
    ['1.355,90', 135590],
    ['4.500', 450000],
    ['4.500,-', 450000],
    ['19,99', 1999],
    ['4500', 450000],
    ['kr. 4 500,5', 450050],
    ['12.345,00\u00a0kr.', 1234500],
    ['1,234.56', 123456],
    ['19.99', 1999],
    ['DKK 1.234.567', 123456700],
    ['1,234,567', 123456700],
  ])('%s is %i øre', (typed, value) => expect(readAmount(typed)).toEqual({ value }));

  test('4,500 is refused, naming both readings', () => {
    expect(message(readAmount('4,500').problem, 'en')).toMatch(/4\.500,00\skr\. or 4,50\skr\./);
  });

  test.each(['', 'abc', '12.34.56', '1,2,3', '0.500', '1e3', '-45', '45 EUR', '1234,567', '9999999999999'])(
    '"%s" is refused',
    (typed) => expect(readAmount(typed).value).toBeUndefined(),
  );

  test('what is shown reads back as the same amount', () => {
    expect(formatAmount(1234500)).toBe('12.345,00\u00a0kr.');
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_ORE }), (ore) => readAmount(formatAmount(ore)).value === ore),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('dates and times', () => {
  test.each([
    '20-01-2027',
    '20.1.2027',
    '20/1 2027',
    '2027-01-20',
    '20/1-27',
    '200127',
    'onsdag d. 20. januar 2027',
    'Jan 20, 2027',
  ])('%s is 20 January', (typed) => expect(readDate(typed)).toEqual({ value: '2027-01-20' }));

  test.each([
    ['31-02-2027', 'no_such_date'],
    ['1/20/2027', 'date_unreadable'],
    ['snart', 'date_unreadable'],
    ['20/1', 'date_needs_year'],
  ])('%s is refused', (typed, code) => expect(readDate(typed).problem).toEqual({ code }));

  test.each([
    ['8', '08:00'],
    ['8.30', '08:30'],
    ['830', '08:30'],
    ['kl. 1415', '14:15'],
    ['24', '00:00'],
    ['25', undefined],
    ['8.5', undefined],
    ['', undefined],
  ])('the time "%s" is %s', (typed, value) => expect(readTime(typed).value).toBe(value));
});

test('pasted unit labels lose blanks and repeats, and keep their commas', () => {
  expect(readLabels('\ufeffLejlighed nr.\n1A\r\n\r\n  2B \n1a\nSøgade 4,  st. tv\n\t\n')).toEqual([
    '1A',
    '2B',
    'Søgade 4, st. tv',
  ]);
});
