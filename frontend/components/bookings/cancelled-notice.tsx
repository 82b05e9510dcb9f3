import type { Booking } from '@resident/contract/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { useWords } from '@/hooks/use-words';

/** A booking that staff cancelled, with their reason. */
export function CancelledNotice({ booking, action }: { booking: Booking; action?: ReactNode }) {
  const { t } = useTranslation('bookings');
  const period = useWords().span(booking.starts_at, booking.ends_at);
  const text = t('cancelledByStaff', { name: booking.resource_name, period, reason: booking.cancel_reason });
  return <Notice tone="waiting" text={text} action={action} />;
}
