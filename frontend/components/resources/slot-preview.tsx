import { describe } from '@resident/contract/errors';
import {
  isOnGrid,
  openMinutes,
  periodOf,
  SHORTEST_SLOT,
  slotsOn,
  type Hours,
} from '@resident/contract/slots';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useResourceBookings } from '@/api/resources';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useBookingWords } from '@/hooks/use-booking-words';

/** Any day without a clock change. */
const ORDINARY_DAY = '2027-01-04';

function OffGrid({ hours, resourceId }: { hours: Hours; resourceId: string }) {
  const { t } = useTranslation('bookings');
  const count = useResourceBookings(resourceId).data?.filter(
    (booking) => !isOnGrid(hours, periodOf(booking)),
  ).length;
  return count ? <Notice tone="waiting" text={t('offGrid', { count })} /> : null;
}

interface Props {
  /** What the fields say so far. */
  minutes?: number | null;
  from?: string;
  to?: string;
  resourceId?: string;
}

/** The slots that the typed settings would give, by the server's own sums. */
export function SlotPreview({ minutes, from, to, resourceId }: Props) {
  const { t } = useTranslation('bookings');
  const words = useBookingWords();
  if (!from || !to || !minutes || minutes < SHORTEST_SLOT) return null;
  const hours = { slot_minutes: minutes, open_from: from, open_to: to };
  const slots = slotsOn(hours, ORDINARY_DAY);
  if (slots.length === 0)
    return <Notice tone="waiting" text={describe({ code: 'no_slot_fits' }, words.locale)} />;
  const spare = openMinutes(hours) % minutes;

  return (
    <Card className="gap-2.5">
      <Text variant="label" aria-live="polite">
        {t('previewTitle', { count: slots.length, duration: words.duration(minutes) })}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        {slots.map(({ start, end }) => (
          <Badge key={start} label={words.range(start, end)} />
        ))}
      </View>
      {to <= from && to !== '00:00' && <Text variant="meta">{t('overnight')}</Text>}
      {spare > 0 && <Text variant="meta">{t('spare', { duration: words.duration(spare) })}</Text>}
      {resourceId && <OffGrid hours={hours} resourceId={resourceId} />}
    </Card>
  );
}
