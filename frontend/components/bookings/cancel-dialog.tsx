import type { Booking } from '@resident/contract/schemas';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelBooking } from '@/api/bookings';
import { ConfirmDialog } from '@/components/ui/dialog';
import { FailureNotice } from '@/components/ui/notice';
import { useBookingWords } from '@/hooks/use-booking-words';
import { useNow } from '@/hooks/use-now';
import { hasCode } from '@/lib/failure';
import { toast } from '@/store/toast';
import { InfoDialog } from './info-dialog';
import { Rule } from './resource-rules';

export type NamedBooking = Pick<Booking, 'id' | 'resource_name' | 'starts_at' | 'ends_at'>;

export function CancelDeadline({ until }: { until: string }) {
  const { t } = useTranslation('bookings');
  const moment = useBookingWords().moment(until, 'weekday');
  const passed = useNow().toISOString() > until;
  return (
    <Rule
      icon={passed ? 'lock' : 'rotate-ccw'}
      text={t(passed ? 'cutoffPassed' : 'cancelUntil', { moment })}
    />
  );
}

interface Props {
  title: string;
  booking: NamedBooking & { cancel_until?: string };
  /** Skips the question, for when the answer is going to be a refusal. */
  atOnce?: boolean;
  onClose(): void;
}

export function CancelDialog({ title, booking, atOnce, onClose }: Props) {
  const { t } = useTranslation('bookings');
  const cancel = useCancelBooking();
  const text = `${booking.resource_name}\n${useBookingWords().period(booking)}`;

  function send(): void {
    cancel.mutate(booking.id, {
      onSuccess() {
        toast(t('cancelled'));
        onClose();
      },
    });
  }

  const onOpen = useEffectEvent(() => atOnce && send());
  useEffect(() => void onOpen(), []);

  if (hasCode(cancel.error, 'cutoff')) {
    return (
      <InfoDialog icon="lock" tone="bad" title={t('notCancelled')} text={text} onClose={onClose}>
        <FailureNotice error={cancel.error} />
        <Rule icon="message-circle" text={t('askAdministrator')} />
      </InfoDialog>
    );
  }

  return (
    <ConfirmDialog
      danger
      icon="clock"
      tone="good"
      title={title}
      text={text}
      confirmLabel={t('cancelBooking')}
      cancelLabel={t('keep')}
      busy={cancel.isPending}
      error={cancel.error}
      onConfirm={send}
      onClose={onClose}
    >
      {booking.cancel_until && <CancelDeadline until={booking.cancel_until} />}
    </ConfirmDialog>
  );
}
