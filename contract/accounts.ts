import { matchKey } from './text';

export const LINE_KINDS = ['income', 'expense'] as const;
export type LineKind = (typeof LINE_KINDS)[number];

export const MAX_ACCOUNT_LINES = 200;

interface Line {
  category: string;
  kind: LineKind;
  amount_ore: number;
}

export interface Sums {
  income_ore: number;
  expense_ore: number;
  balance_ore: number;
}

export function sumLines(lines: readonly Line[]): Sums {
  const sums = { income: 0, expense: 0 };
  for (const line of lines) sums[line.kind] += line.amount_ore;
  return { income_ore: sums.income, expense_ore: sums.expense, balance_ore: sums.income - sums.expense };
}

export type CategorySums = Sums & { category: string };

/** In the order of first mention. Names that differ only in letter case and spacing are one category. */
export function sumByCategory(lines: readonly Line[]): CategorySums[] {
  const groups = new Map<string, { category: string; lines: Line[] }>();
  for (const line of lines) {
    const key = matchKey(line.category);
    const group = groups.get(key) ?? { category: line.category, lines: [] };
    group.lines.push(line);
    groups.set(key, group);
  }
  return [...groups.values()].map((group) => ({ category: group.category, ...sumLines(group.lines) }));
}
