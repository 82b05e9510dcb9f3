import type { Resource } from '@resident/contract/schemas';
import { WINDOW_DAYS } from '@resident/contract/slots';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useBookingWords } from '@/hooks/use-booking-words';

/** One fact beside its icon. */
export function Rule({ icon, text }: { icon: IconName; text: string | null | undefined }) {
  if (!text) return null;
  return (
    <View className="flex-row gap-2.5">
      <View className="pt-0.5">
        <Icon name={icon} color="soft" size={16} />
      </View>
      <Text variant="meta" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function ResourceRules({ resource }: { resource: Resource }) {
  const { t } = useTranslation('bookings');
  const words = useBookingWords();
  return (
    <View className="max-w-[720px] gap-1.5">
      <Rule icon="clock" text={words.hours(resource)} />
      <Rule icon="calendar" text={t('windowRule', { days: WINDOW_DAYS })} />
      <Rule icon="home" text={t('limitRule', { count: resource.max_future_bookings, name: resource.name })} />
      <Rule icon="rotate-ccw" text={words.cutoff(resource)} />
      <Rule icon="clipboard" text={resource.house_rules} />
    </View>
  );
}
