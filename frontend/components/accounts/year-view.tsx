import { LINE_KINDS } from '@resident/contract/accounts';
import type { Accounts } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { useProperty } from '@/lib/property';
import { CategoryChart } from './category-chart';
import { CategoryTable } from './category-table';
import { Totals } from './totals';

export function YearView({ accounts }: { accounts: Accounts }) {
  const { t } = useTranslation('accounts');
  const { can } = useProperty();
  if (accounts.lines.length === 0) {
    return (
      <>
        <EmptyState
          icon="bar-chart-2"
          title={t('emptyTitle', { year: accounts.year })}
          text={t(can('edit_accounts') ? 'emptyEditor' : 'emptyText')}
        />
      </>
    );
  }
  return (
    <>
      <Totals accounts={accounts} />
      <CategoryChart accounts={accounts} />
      {LINE_KINDS.map((kind) => (
        <CategoryTable key={kind} accounts={accounts} kind={kind} />
      ))}
    </>
  );
}
