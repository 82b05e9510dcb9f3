import { sumLines } from '@resident/contract/accounts';
import type { Accounts } from '@resident/contract/schemas';
import { dateOf } from '@resident/contract/time';
import type { MemberCall } from '../../core/context';

/** Without a year: the newest that has accounts, or else the present one. */
export async function readAccounts({ db, property, now }: MemberCall, wanted?: number): Promise<Accounts> {
  const years = await db
    .selectFrom('fiscal_years')
    .select(['fiscal_year', 'report_path'])
    .where('property_id', '=', property.id)
    .orderBy('fiscal_year', 'desc')
    .execute();
  const year = wanted ?? years[0]?.fiscal_year ?? parseInt(dateOf(now), 10);
  const lines = await db
    .selectFrom('account_lines')
    .selectAll()
    .where('property_id', '=', property.id)
    .where('fiscal_year', '=', year)
    .orderBy('position')
    .execute();
  return {
    property_id: property.id,
    year,
    years: years.map((row) => row.fiscal_year),
    lines,
    ...sumLines(lines),
    report_path: years.find((row) => row.fiscal_year === year)?.report_path ?? null,
  };
}
