import { dateOf } from '@resident/contract/time';
import { readDate, readTime } from '@resident/contract/typed-time';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '@/components/form/date-field';
import { TimeField } from '@/components/form/time-field';
import { Notice } from '@/components/ui/notice';
import { momentOf, type Form } from '@/hooks/use-form';
import { useNow } from '@/hooks/use-now';
import type { EventValues } from './use-event-form';

const HALF = 'max-w-full grow basis-[9rem]';

export function WhenFields({ form }: { form: Form<EventValues> }) {
  const { t } = useTranslation('events');
  const now = useNow();
  const [typedDate, typedTime] = useWatch({ control: form.fields.control, name: ['date', 'start_time'] });
  const { value: date } = readDate(typedDate);
  const start = momentOf(date, readTime(typedTime).value ?? '23:59');
  return (
    <>
      <DateField form={form} name="date" label={t('date')} min={dateOf(now)} />
      <View className="flex-row flex-wrap gap-4">
        <TimeField form={form} name="start_time" label={t('starts')} className={HALF} />
        <TimeField form={form} name="end_time" label={t('ends')} className={HALF} />
      </View>
      {start && start <= now ? <Notice tone="waiting" text={t('inPast')} /> : null}
      <DateField
        form={form}
        name="end_date"
        label={t('endDate')}
        hint={t('endDateHint')}
        min={date ?? dateOf(now)}
      />
    </>
  );
}
