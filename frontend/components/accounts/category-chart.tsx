import { LINE_KINDS, sumByCategory } from '@resident/contract/accounts';
import type { Accounts } from '@resident/contract/schemas';
import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Spinner } from '@/components/ui/loaded';
import { Heading, Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import type { CategoryBars } from './category-bars';

const SWATCHES = { income: 'bg-accent', expense: 'bg-waiting' };

function Missing() {
  const { t } = useTranslation('accounts');
  return <Text variant="meta">{t('chartMissing')}</Text>;
}

const Bars = lazy<typeof CategoryBars>(() =>
  import('./category-bars').then(
    (module) => ({ default: module.CategoryBars }),
    () => ({ default: Missing }),
  ),
);

export function CategoryChart({ accounts }: { accounts: Accounts }) {
  const { t } = useTranslation('accounts');
  const [width, setWidth] = useState(0);
  return (
    <Card className="overflow-hidden">
      <Heading>{t('byCategory')}</Heading>
      <View aria-hidden className="flex-row flex-wrap gap-x-4">
        {LINE_KINDS.map((kind) => (
          <View key={kind} className="flex-row items-center gap-1.5">
            <View className={cn('h-3 w-3 rounded', SWATCHES[kind])} />
            <Text variant="meta">{t(`kinds.${kind}`)}</Text>
          </View>
        ))}
      </View>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Suspense fallback={<Spinner />}>
          {width > 0 && <Bars rows={sumByCategory(accounts.lines)} width={width} />}
        </Suspense>
      </View>
    </Card>
  );
}
