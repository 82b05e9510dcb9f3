import { formatClock } from '@resident/contract/format';
import { overlaps, periodOf } from '@resident/contract/slots';
import { addDays, dateOf } from '@resident/contract/time';
import { readDate, readTime, typedDate } from '@resident/contract/typed-time';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCloseResource, useResource, useResourceBookings } from '@/api/resources';
import { DateField } from '@/components/form/date-field';
import { SubmitBar } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { TimeField } from '@/components/form/time-field';
import { Body } from '@/components/ui/body';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { momentOf, useForm } from '@/hooks/use-form';
import { useNow } from '@/hooks/use-now';
import { useLocale } from '@/lib/i18n';
import { useParams } from '@/navigation/section';
import { useGo } from '@/navigation/use-go';
import { toast } from '@/store/toast';

const DATE = 'max-w-full grow-[3] basis-[11rem]';
const TIME = 'max-w-full grow-[2] basis-[8rem]';

export function CloseResourceScreen() {
  const { t } = useTranslation('bookings');
  const { id } = useParams<'CloseResource'>();
  const go = useGo();
  const today = dateOf(useNow());
  const midnight = formatClock('00:00', useLocale());
  const form = useForm({
    initial: {
      reason: '',
      from: typedDate(today),
      fromTime: midnight,
      to: typedDate(addDays(today, 1)),
      toTime: midnight,
    },
    read: { from: readDate, fromTime: readTime, to: readDate, toTime: readTime },
    toInput: ({ reason, from, fromTime, to, toTime }) => ({
      reason,
      starts_at: momentOf(from, fromTime)?.toISOString(),
      ends_at: momentOf(to, toTime)?.toISOString(),
    }),
    schema: (schemas) => schemas.newClosure,
    shownAt: { starts_at: 'from', ends_at: 'to' },
    write: useCloseResource(id),
    draft: `closure ${id}`,
    onDone() {
      toast(t('closureSaved'));
      go.back();
    },
  });

  const [from, fromTime, to, toTime] = useWatch({
    control: form.fields.control,
    name: ['from', 'fromTime', 'to', 'toTime'],
  });
  const start = momentOf(readDate(from).value, readTime(fromTime).value)?.getTime();
  const end = momentOf(readDate(to).value, readTime(toTime).value)?.getTime();
  const bookings = useResourceBookings(id).data;
  const count =
    start && end && start < end
      ? bookings?.filter((booking) => overlaps(periodOf(booking), { start, end })).length
      : undefined;

  return (
    <Screen title={t('closeForPeriod')} subtitle={useResource(id).data?.name}>
      <Body className="gap-4">
        <TextField form={form} name="reason" label={t('reason')} hint={t('closureReasonHint')} />
        <View className="flex-row flex-wrap gap-3">
          <DateField form={form} name="from" label={t('closedFrom')} min={today} className={DATE} />
          <TimeField form={form} name="fromTime" label={t('fromTime')} className={TIME} />
        </View>
        <View className="flex-row flex-wrap gap-3">
          <DateField form={form} name="to" label={t('opensAgain')} min={today} className={DATE} />
          <TimeField form={form} name="toTime" label={t('toTime')} className={TIME} />
        </View>
        {count !== undefined && (
          <Notice
            tone={count > 0 ? 'waiting' : 'info'}
            text={count > 0 ? t('willCancel', { count }) : t('cancelsNone')}
          />
        )}
      </Body>
      <SubmitBar form={form} label={t('closeResource')} />
    </Screen>
  );
}
