import { LINE_KINDS } from '@resident/contract/accounts';
import { formatAmount } from '@resident/contract/money';
import type { Accounts } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Heading, Text } from '@/components/ui/text';

export function Totals({ accounts }: { accounts: Accounts }) {
  const { t } = useTranslation('accounts');
  const { year, balance_ore: balance } = accounts;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="max-w-full">
          <Heading variant="meta">{t('balance', { year })}</Heading>
          {/* Growth is capped, so that the figure is not split across lines. */}
          <Text variant="figure" maxFontSizeMultiplier={1.3} className="web:text-[length:min(1.625rem,10vw)]">
            {formatAmount(balance)}
          </Text>
        </View>
        {balance > 0 && <Badge tone="good" icon="trending-up" label={t('surplus')} />}
        {balance < 0 && <Badge tone="bad" icon="trending-down" label={t('deficit')} />}
      </View>
      <View className="flex-row flex-wrap gap-3 border-t border-line pt-3">
        {LINE_KINDS.map((kind) => (
          <View key={kind} className="max-w-full grow">
            <Text variant="meta">{t(`totals.${kind}`)}</Text>
            <Text variant="strong">{formatAmount(accounts[`${kind}_ore`])}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
