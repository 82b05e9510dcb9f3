import { LINE_KINDS } from '@resident/contract/accounts';
import type { Accounts } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/row';
import { useProperty } from '@/lib/property';
import { useGo } from '@/navigation/use-go';
import { CategoryChart } from './category-chart';
import { CategoryTable } from './category-table';
import { Totals } from './totals';

export function YearView({ accounts }: { accounts: Accounts }) {
  const { t } = useTranslation('accounts');
  const { can } = useProperty();
  const go = useGo();
  const { year, report_path } = accounts;
  const report = report_path && (
    <Row
      icon="file-text"
      title={t('report', { year })}
      detail={t('openReport')}
      onPress={() => go.to('AnnualReport', { year: String(year) })}
    />
  );
  if (accounts.lines.length === 0) {
    return (
      <>
        <EmptyState
          icon="bar-chart-2"
          title={t('emptyTitle', { year })}
          text={t(can('edit_accounts') ? 'emptyEditor' : 'emptyText')}
        />
        {report}
      </>
    );
  }
  return (
    <>
      <Totals accounts={accounts} />
      {report}
      <CategoryChart accounts={accounts} />
      {LINE_KINDS.map((kind) => (
        <CategoryTable key={kind} accounts={accounts} kind={kind} />
      ))}
    </>
  );
}
