import type { Booking, Home } from '@resident/contract/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedRows } from '@/api/use-read';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { useBookingWords } from '@/hooks/use-booking-words';
import { useDraft } from '@/hooks/use-draft';
import { useNext } from '@/hooks/use-next';
import { useNow } from '@/hooks/use-now';
import { useGo } from '@/navigation/use-go';
import { CancelledNotice } from './cancelled-notice';

/** Home's card, under any cancellation by staff that has not been acknowledged on this device. */
export function NextBooking({ home: { next_booking, cancelled_bookings: cancelled } }: { home: Home }) {
  const { t } = useTranslation('bookings');
  const words = useBookingWords();
  const go = useGo();
  const now = useNow();
  const next = useNext(next_booking, useSavedRows<Booking>('bookings', { status: 'active' }));
  const saved = useDraft<string[]>('seen cancellations');
  const [seen, setSeen] = useState(() => saved.read() ?? []);

  function acknowledge(id: string): void {
    const ids = cancelled
      .map((booking) => booking.id)
      .filter((other) => other === id || seen.includes(other));
    saved.save(ids);
    setSeen(ids);
  }

  return (
    <>
      {cancelled
        .filter(({ id }) => !seen.includes(id))
        .map((booking) => (
          <CancelledNotice
            key={booking.id}
            booking={booking}
            action={
              <Button
                small
                variant="outline"
                label={t('understood')}
                onPress={() => acknowledge(booking.id)}
              />
            }
          />
        ))}
      <Row
        icon="clock"
        tone={next ? 'info' : 'neutral'}
        title={next?.resource_name ?? t('noBookings')}
        detail={next ? words.nearPeriod(next, now) : t('findSlot')}
        onPress={() => go.to('Bookings', next ? { view: 'mine' } : {})}
      />
    </>
  );
}
