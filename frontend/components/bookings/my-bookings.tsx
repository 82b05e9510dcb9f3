import type { Booking } from '@resident/contract/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyBookings } from '@/api/bookings';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { useNow } from '@/hooks/use-now';
import { useGo } from '@/navigation/use-go';
import { BookingCard } from './booking-card';
import { CancelDialog } from './cancel-dialog';
import { CancelledNotice } from './cancelled-notice';

export function MyBookings({ header }: { header: ReactNode }) {
  const { t } = useTranslation('bookings');
  const go = useGo();
  const now = useNow();
  const bookings = useMyBookings();
  const cancelled = useMyBookings('cancelled').data;
  const [cancelling, setCancelling] = useState<Booking>();

  return (
    <>
      <List
        query={bookings}
        header={
          <>
            {header}
            {cancelled?.map((booking) => (
              <CancelledNotice key={booking.id} booking={booking} />
            ))}
          </>
        }
        renderItem={(booking) => (
          <BookingCard booking={booking} now={now} onCancel={() => setCancelling(booking)} />
        )}
        empty={
          <EmptyState icon="clock" title={t('noBookings')} text={t('noBookingsText')}>
            <Button label={t('findSlot')} onPress={() => go.to('Bookings', {})} />
          </EmptyState>
        }
      />
      {cancelling && (
        <CancelDialog
          title={t('cancelTitle')}
          booking={cancelling}
          atOnce={now.toISOString() > cancelling.cancel_until}
          onClose={() => setCancelling(undefined)}
        />
      )}
    </>
  );
}
