import type { LineKind } from '@resident/contract/accounts';
import type { Generated } from 'kysely';

export interface AccountTables {
  /** A row for each year that has lines or a report. */
  fiscal_years: {
    property_id: string;
    fiscal_year: number;
    report_path: string | null;
  };
  account_lines: {
    id: Generated<string>;
    property_id: string;
    fiscal_year: number;
    position: number;
    category: string;
    kind: LineKind;
    amount_ore: number;
  };
}
