import type { Home } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CARD } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Heading, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { cn } from '@/lib/cn';
import { useGo } from '@/navigation/use-go';

interface TileProps {
  icon: IconName;
  count: number;
  label: string;
  detail?: string;
  onPress(): void;
}

function Tile({ icon, count, label, detail, onPress }: TileProps) {
  return (
    <Touchable onPress={onPress} className={cn(CARD, 'max-w-full grow basis-[9.5rem] gap-2 p-3.5')}>
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={count > 0 ? 'info' : 'neutral'} />
        <Text variant="figure">{count}</Text>
      </View>
      <View>
        <Text variant="label">{label}</Text>
        {detail ? <Text variant="small">{detail}</Text> : null}
      </View>
    </Touchable>
  );
}

export const somethingWaits = (home: Home): boolean =>
  Boolean(home.unsigned_documents || home.pending_invoices);

export function WaitingTiles({ home, className }: { home: Home; className?: string }) {
  const { t } = useTranslation('home');
  const go = useGo();
  const { unsigned_documents: unsigned, pending_invoices: pending, invoices_for_me: mine = 0 } = home;
  return (
    <>
      <Heading className={className}>{t('waiting')}</Heading>
      <View className="mb-2 flex-row flex-wrap gap-3">
        <Tile
          icon="edit-3"
          count={unsigned}
          label={t('toSign', { count: unsigned })}
          onPress={() => go.to('Sign')}
        />
        {pending !== undefined && (
          <Tile
            icon="file-text"
            count={pending}
            label={t('pendingInvoices', { count: pending })}
            detail={mine > 0 && mine < pending ? t('forYou', { count: mine }) : undefined}
            onPress={() => go.to('Invoices')}
          />
        )}
      </View>
    </>
  );
}
