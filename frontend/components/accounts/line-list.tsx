import { LINE_KINDS } from '@resident/contract/accounts';
import { formatAmount } from '@resident/contract/money';
import type { AccountLine, Accounts } from '@resident/contract/schemas';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/row';
import { Heading } from '@/components/ui/text';

export function LineList({ accounts, onEdit }: { accounts: Accounts; onEdit(line: AccountLine): void }) {
  const { t } = useTranslation('accounts');
  if (accounts.lines.length === 0)
    return (
      <EmptyState icon="list" title={t('emptyTitle', { year: accounts.year })} text={t('emptyEditor')} />
    );
  return LINE_KINDS.map((kind) => (
    <Fragment key={kind}>
      <Heading className="mt-2">{`${t(`kinds.${kind}`)} · ${formatAmount(accounts[`${kind}_ore`])}`}</Heading>
      {accounts.lines
        .filter((line) => line.kind === kind)
        .map((line, index) => (
          // Ids change with each save, and a new key would drop the keyboard's focus.
          <Row
            key={index}
            title={line.category}
            detail={formatAmount(line.amount_ore)}
            onPress={() => onEdit(line)}
          />
        ))}
    </Fragment>
  ));
}
