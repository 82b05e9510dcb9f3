import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMyBookings } from '@/api/bookings';
import { ChoiceField } from '@/components/form/choice-field';
import type { Form } from '@/hooks/use-form';
import { useWords } from '@/hooks/use-words';
import type { EventValues } from './use-event-form';

export function BookingField({ form }: { form: Form<EventValues> }) {
  const { t } = useTranslation('events');
  const { span } = useWords();
  const { data: bookings = [] } = useMyBookings();
  // A draft may name a booking that has since gone; the field stays so that it can be changed.
  const chosen = useWatch({ control: form.fields.control, name: 'booking_id' });
  if (bookings.length === 0 && !chosen) return null;

  const options = bookings.map(({ id, resource_name, starts_at, ends_at }) => ({
    value: id,
    label: `${resource_name}, ${span(starts_at, ends_at, 'day')}`,
  }));
  return (
    <ChoiceField
      form={form}
      name="booking_id"
      as="select"
      label={t('booking')}
      hint={t('bookingHint')}
      options={[{ value: '', label: t('noBooking') }, ...options]}
    />
  );
}
