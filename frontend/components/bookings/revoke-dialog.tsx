import type { StaffBooking } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { useRevokeBooking } from '@/api/bookings';
import { confirming } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { ConfirmDialog } from '@/components/ui/dialog';
import { useBookingWords } from '@/hooks/use-booking-words';
import { useForm } from '@/hooks/use-form';
import { toast } from '@/store/toast';
import type { NamedBooking } from './cancel-dialog';

interface Props {
  booking: NamedBooking & Partial<Pick<StaffBooking, 'unit_label' | 'user_name'>>;
  onClose(): void;
}

/** The administrator cancels someone's booking. */
export function RevokeDialog({ booking, onClose }: Props) {
  const { t } = useTranslation('bookings');
  const words = useBookingWords();
  const form = useForm({
    initial: { reason: '' },
    schema: (schemas) => schemas.revocation,
    write: useRevokeBooking(booking.id),
    draft: `revoke ${booking.id}`,
    onDone() {
      toast(t('cancelled'));
      onClose();
    },
  });
  return (
    <ConfirmDialog
      danger
      icon="x-circle"
      title={t('cancelTitle')}
      text={`${words.holder(booking)}\n${words.period(booking)}`}
      confirmLabel={t('cancelBooking')}
      cancelLabel={t('keep')}
      onClose={onClose}
      {...confirming(form)}
    >
      <TextField submits form={form} name="reason" label={t('reason')} hint={t('reasonHint')} />
    </ConfirmDialog>
  );
}
