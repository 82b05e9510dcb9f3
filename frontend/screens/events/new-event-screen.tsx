import { useTranslation } from 'react-i18next';
import { BookingField } from '@/components/events/booking-field';
import { useEventForm } from '@/components/events/use-event-form';
import { WhenFields } from '@/components/events/when-fields';
import { SubmitBar } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { Body } from '@/components/ui/body';
import { Screen } from '@/components/ui/screen';
import { useGo } from '@/navigation/use-go';
import { toast } from '@/store/toast';

export function NewEventScreen() {
  const { t } = useTranslation('events');
  const go = useGo();
  const form = useEventForm(({ id }) => {
    toast(t('created'));
    go.replace('Events', { id });
  });
  return (
    <Screen title={t('create')}>
      <Body className="gap-4">
        <TextField form={form} name="title" label={t('title')} />
        <WhenFields form={form} />
        <TextField form={form} name="place" label={t('place')} />
        <TextField form={form} name="description" label={t('description')} multiline />
        <TextField
          form={form}
          name="capacity"
          label={t('capacity')}
          hint={t('capacityHint')}
          inputMode="numeric"
        />
        <BookingField form={form} />
      </Body>
      <SubmitBar form={form} label={t('create')} />
    </Screen>
  );
}
