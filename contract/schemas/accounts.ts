import { z } from 'zod';
import { LINE_KINDS, MAX_ACCOUNT_LINES } from '../accounts';
import { MAX_ORE } from '../money';
import { filePath, id, line, out, year } from './common';

const accountLine = z.object({
  id: out.id,
  property_id: out.id,
  fiscal_year: z.number(),
  category: z.string(),
  kind: z.enum(LINE_KINDS),
  amount_ore: z.number(),
});
export type AccountLine = z.infer<typeof accountLine>;

export const accounts = z.object({
  property_id: out.id,
  year: z.number(),
  /** The years that have lines or a report, newest first. */
  years: z.array(z.number()),
  lines: z.array(accountLine),
  income_ore: z.number(),
  expense_ore: z.number(),
  balance_ore: z.number(),
  report_path: z.string().nullable(),
});
export type Accounts = z.infer<typeof accounts>;

export const accountsQuery = z.object({ property_id: id.optional(), year: year.optional() });

export const accountLineInput = z.object({
  category: line(80),
  kind: z.enum(LINE_KINDS),
  amount_ore: z.int().min(0).max(MAX_ORE),
});
export type AccountLineInput = z.infer<typeof accountLineInput>;

export const accountsInput = z.object({
  property_id: id,
  year,
  lines: z.array(accountLineInput).max(MAX_ACCOUNT_LINES),
  /** Left out, the report stays; null removes it. */
  report_path: filePath.nullish(),
});
export type AccountsInput = z.infer<typeof accountsInput>;
