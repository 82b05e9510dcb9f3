import type { Accounts, AccountsInput } from '@resident/contract/schemas';
import type { MemberCall } from '../../core/context';
import { lockName } from '../../core/locks';
import { attachFile, releaseFiles } from '../files/attach-file';
import { readAccounts } from './read-accounts';

export async function replaceAccounts(
  call: MemberCall,
  input: Omit<AccountsInput, 'property_id'>,
): Promise<Accounts> {
  const { db, property } = call;
  const key = { property_id: property.id, fiscal_year: input.year };
  // A new year has no row to lock.
  await lockName(db, `accounts ${property.id} ${input.year}`);
  const before = await db
    .deleteFrom('fiscal_years')
    .where((eb) => eb.and(key))
    .returning('report_path')
    .executeTakeFirst();

  const oldReport = before?.report_path ?? null;
  const { lines, report_path: report = oldReport } = input;
  if (report !== oldReport) {
    if (report)
      await attachFile(call, { path: report, purpose: 'report', field: 'report_path', only: 'pdf' });
    if (oldReport) await releaseFiles(call, [oldReport]);
  }

  if (report || lines.length > 0) {
    await db
      .insertInto('fiscal_years')
      .values({ ...key, report_path: report })
      .execute();
  }
  if (lines.length > 0) {
    await db
      .insertInto('account_lines')
      .values(lines.map((line, position) => ({ ...key, ...line, position })))
      .execute();
  }
  return readAccounts(call, input.year);
}
