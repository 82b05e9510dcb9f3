import { expect, test } from 'vitest';
import { sumByCategory } from '../accounts';

test('a category gathers its lines, however it was spelled, in the order of first mention', () => {
  expect(
    sumByCategory([
      { category: 'Vaskeri', kind: 'income', amount_ore: 500 },
      { category: 'Ejendomsskat', kind: 'expense', amount_ore: 900 },
      { category: 'vaskeri', kind: 'expense', amount_ore: 120 },
      { category: 'VASKERI', kind: 'income', amount_ore: 1 },
    ]),
  ).toEqual([
    { category: 'Vaskeri', income_ore: 501, expense_ore: 120, balance_ore: 381 },
    { category: 'Ejendomsskat', income_ore: 0, expense_ore: 900, balance_ore: -900 },
  ]);
});
