import type { Booking } from '@resident/contract/schemas';
import { lastDayOfWindow } from '@resident/contract/slots';
import { dateOf } from '@resident/contract/time';
import { useTranslation } from 'react-i18next';
import { ShareButton } from '@/components/files/share-button';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Actions } from '@/components/ui/dialog';
import { Row } from '@/components/ui/row';
import { useBookingWords } from '@/hooks/use-booking-words';
import { useProperty } from '@/lib/property';
import { aWeekAfter } from '@/lib/slot-grid';
import { useGo } from '@/navigation/use-go';
import { CancelDeadline } from './cancel-dialog';
import { Rule } from './resource-rules';

interface Props {
  booking: Booking;
  now: Date;
  onCancel(): void;
}

export function BookingCard({ booking, now, onCancel }: Props) {
  const { t } = useTranslation('bookings');
  const { units } = useProperty();
  const words = useBookingWords();
  const go = useGo();
  const nextWeek = aWeekAfter(booking.starts_at);
  const unit = units.length > 1 && units.find(({ id }) => id === booking.unit_id)?.label;

  return (
    <Card role="group" aria-label={`${booking.resource_name}, ${words.period(booking)}`} className="p-3.5">
      <Row
        plain
        icon="clock"
        tone="good"
        title={[booking.resource_name, unit].filter(Boolean).join(' · ')}
        detail={words.nearPeriod(booking, now)}
        trailing={booking.starts_at <= now.toISOString() && <Badge tone="good" label={t('now')} />}
      />
      {booking.for_unit && <Rule icon="user" text={t('bookedForYou')} />}
      <CancelDeadline until={booking.cancel_until} />
      <Actions>
        {dateOf(nextWeek) <= lastDayOfWindow(dateOf(now)) && (
          <Button
            small
            writes
            variant="outline"
            icon="repeat"
            label={t('sameNextWeek')}
            onPress={() => go.to('Bookings', { resource: booking.resource_id, at: nextWeek })}
            className="grow"
          />
        )}
        <ShareButton
          small
          icon="calendar"
          label={t('addToCalendar')}
          path={`/bookings/${booking.id}/calendar.ics`}
          className="grow"
        />
        <Button
          small
          writes
          variant="danger"
          icon="x"
          label={t('cancel')}
          onPress={onCancel}
          className="grow"
        />
      </Actions>
    </Card>
  );
}
