import type { Accounts, AccountsInput } from '@resident/contract/schemas';
import { useQueryClient } from '@tanstack/react-query';
import { useProperty } from '@/lib/property';
import { keyOf, useRead } from './use-read';
import { useWrite } from './use-write';

/** Without a year, the newest. */
export const useAccounts = (year?: number) =>
  useRead<Accounts>('/accounts', { params: { property_id: useProperty().id, year } });

type Change = Partial<Pick<AccountsInput, 'lines' | 'report_path'>>;

/** Saves a year with one change. The answer is kept at once, since the next change builds on it. */
export function useChangeAccounts<Input = void>(
  { property_id, year, lines }: Accounts,
  change: (input: Input) => Change,
) {
  const queries = useQueryClient();
  return useWrite(async (input: Input, send) => {
    const saved = await send<Accounts>('PUT', '/accounts', { property_id, year, lines, ...change(input) });
    queries.setQueryData(keyOf(property_id, '/accounts', { property_id, year }), saved);
  });
}
