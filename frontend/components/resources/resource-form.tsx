import { formatClock } from '@resident/contract/format';
import type { Locale } from '@resident/contract/locale';
import type { NewResource, Resource } from '@resident/contract/schemas';
import { readTime } from '@resident/contract/typed-time';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSaveResource } from '@/api/resources';
import { CheckboxField } from '@/components/form/choice-field';
import { Field } from '@/components/form/field';
import { SubmitBar } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { TimeField } from '@/components/form/time-field';
import { Body } from '@/components/ui/body';
import { Button } from '@/components/ui/button';
import { ACTION, Actions } from '@/components/ui/dialog';
import { readWholeNumber, useForm } from '@/hooks/use-form';
import { useLocale } from '@/lib/i18n';
import { useGo } from '@/navigation/use-go';
import { toast } from '@/store/toast';
import { SlotPreview } from './slot-preview';

type Rules = Omit<NewResource, 'name' | 'house_rules' | 'active'>;

const PRESETS = {
  laundry: {
    slot_minutes: 120,
    open_from: '07:00',
    open_to: '21:00',
    max_future_bookings: 2,
    cancel_cutoff_hours: 2,
  },
  partyRoom: {
    slot_minutes: 1440,
    open_from: '12:00',
    open_to: '12:00',
    max_future_bookings: 1,
    cancel_cutoff_hours: 168,
  },
} satisfies Record<string, Rules>;
const PRESET_NAMES = ['laundry', 'partyRoom'] as const;

const HALF = 'max-w-full grow basis-[9rem]';

const typed = (rules: Rules, locale: Locale) => ({
  slot_minutes: String(rules.slot_minutes),
  open_from: formatClock(rules.open_from, locale),
  open_to: formatClock(rules.open_to, locale),
  max_future_bookings: String(rules.max_future_bookings),
  cancel_cutoff_hours: String(rules.cancel_cutoff_hours),
});

/** Edits `resource`, or without one adds a new. */
export function ResourceForm({ resource }: { resource?: Resource }) {
  const { t } = useTranslation(['bookings', 'common']);
  const locale = useLocale();
  const go = useGo();
  const form = useForm({
    initial: {
      name: resource?.name ?? '',
      ...typed(resource ?? PRESETS.laundry, locale),
      house_rules: resource?.house_rules ?? '',
      active: resource?.active ?? true,
    },
    read: {
      slot_minutes: readWholeNumber,
      open_from: readTime,
      open_to: readTime,
      max_future_bookings: readWholeNumber,
      cancel_cutoff_hours: readWholeNumber,
    },
    schema: (schemas) => schemas.newResource,
    write: useSaveResource(resource?.id),
    draft: `resource ${resource?.id ?? 'new'}`,
    onDone() {
      toast(t('common:saved'));
      go.back();
    },
  });
  const { control, getValues, reset } = form.fields;
  const [minutes, from, to] = useWatch({ control, name: ['slot_minutes', 'open_from', 'open_to'] });

  function apply(preset: keyof typeof PRESETS): void {
    const values = getValues();
    const ownName = values.name && !PRESET_NAMES.some((name) => t(`presetNames.${name}`) === values.name);
    reset({
      ...values,
      ...typed(PRESETS[preset], locale),
      name: ownName ? values.name : t(`presetNames.${preset}`),
    });
  }

  return (
    <>
      <Body className="gap-4">
        {!resource && (
          <Field label={t('startFrom')}>
            <Actions>
              {PRESET_NAMES.map((preset) => (
                <Button
                  key={preset}
                  variant="outline"
                  icon={preset === 'laundry' ? 'droplet' : 'music'}
                  label={t(`presets.${preset}`)}
                  onPress={() => apply(preset)}
                  className={ACTION}
                />
              ))}
            </Actions>
          </Field>
        )}
        <TextField form={form} name="name" label={t('name')} />
        <View className="flex-row flex-wrap gap-3">
          <TimeField form={form} name="open_from" label={t('opens')} className={HALF} />
          <TimeField form={form} name="open_to" label={t('closes')} className={HALF} />
        </View>
        <TextField
          form={form}
          name="slot_minutes"
          label={t('slotLength')}
          hint={t('slotLengthHint')}
          inputMode="numeric"
        />
        <SlotPreview
          minutes={readWholeNumber(minutes).value}
          from={readTime(from).value}
          to={readTime(to).value}
          resourceId={resource?.id}
        />
        <TextField
          form={form}
          name="max_future_bookings"
          label={t('maxFuture')}
          hint={t('maxFutureHint')}
          inputMode="numeric"
        />
        <TextField
          form={form}
          name="cancel_cutoff_hours"
          label={t('cutoffHours')}
          hint={t('cutoffHoursHint')}
          inputMode="numeric"
        />
        <TextField
          multiline
          form={form}
          name="house_rules"
          label={t('houseRules')}
          hint={t('houseRulesHint')}
        />
        {resource && (
          <CheckboxField form={form} name="active" label={t('canBeBooked')} hint={t('canBeBookedHint')} />
        )}
      </Body>
      <SubmitBar form={form} label={t('common:save')} />
    </>
  );
}
