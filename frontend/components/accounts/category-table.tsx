import { sumByCategory, type LineKind } from '@resident/contract/accounts';
import { formatAmount } from '@resident/contract/money';
import type { Accounts } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Heading, Text } from '@/components/ui/text';

function TableRow({ label, ore, total }: { label: string; ore: number; total?: boolean }) {
  const variant = total ? 'strong' : 'body';
  return (
    <View role="row" className="flex-row flex-wrap justify-end gap-x-3 border-t border-line py-2.5">
      <Text role="rowheader" variant={variant} className="shrink grow basis-[9rem]">
        {label}
      </Text>
      <Text role="cell" variant={variant} className="max-w-full" style={{ fontVariant: ['tabular-nums'] }}>
        {formatAmount(ore)}
      </Text>
    </View>
  );
}

export function CategoryTable({ accounts, kind }: { accounts: Accounts; kind: LineKind }) {
  const { t } = useTranslation('accounts');
  const rows = sumByCategory(accounts.lines.filter((line) => line.kind === kind));
  const field = `${kind}_ore` as const;
  return (
    <Card className="pb-1.5">
      <Heading>{t(`kinds.${kind}`)}</Heading>
      <View role="table" aria-label={t(`kinds.${kind}`)}>
        {rows.map((row) => (
          <TableRow key={row.category} label={row.category} ore={row[field]} />
        ))}
        <TableRow total label={t(`totals.${kind}`)} ore={accounts[field]} />
      </View>
    </Card>
  );
}
