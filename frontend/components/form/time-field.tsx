import { formatClock } from '@resident/contract/format';
import { readTime } from '@resident/contract/typed-time';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/dialog';
import { Pills } from '@/components/ui/pills';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n';
import { Field, useField, type FieldProps } from './field';
import { TextField } from './text-field';

const twoDigits = (count: number, step: number) =>
  Array.from({ length: count }, (_, index) => String(index * step).padStart(2, '0')).map((value) => ({
    value,
    label: value,
  }));

const HOURS = twoDigits(24, 1);
const QUARTERS = twoDigits(4, 15);

/** A time of day, typed or picked. Pair it with `read: { name: readTime }`. */
export function TimeField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { value: typed, change } = useField(props);
  const [picking, setPicking] = useState<string>();
  const [hour, minute] = picking?.split(':') ?? [];

  return (
    <>
      <TextField
        {...props}
        placeholder={t('timePattern')}
        keyboardType="numbers-and-punctuation"
        autoComplete="off"
        beside={
          <Button
            iconOnly
            variant="outline"
            icon="clock"
            label={t('pickTime', { field: props.label })}
            onPress={() => setPicking(readTime(typed).value ?? '12:00')}
            className="w-12"
          />
        }
      />
      {picking && (
        <ConfirmDialog
          local
          title={props.label}
          confirmLabel={t('choose')}
          cancelLabel={t('close')}
          onClose={() => setPicking(undefined)}
          onConfirm={() => {
            change(formatClock(picking, locale));
            setPicking(undefined);
          }}
        >
          <Text variant="figure" aria-live="polite" className="text-center">
            {formatClock(picking, locale)}
          </Text>
          <Field label={t('hour')}>
            <Pills
              even
              label={t('hour')}
              options={HOURS}
              value={hour}
              onChange={(value) => setPicking(`${value}:${minute}`)}
            />
          </Field>
          <Field label={t('minutes')}>
            <Pills
              even
              label={t('minutes')}
              options={QUARTERS}
              value={minute}
              onChange={(value) => setPicking(`${hour}:${value}`)}
            />
          </Field>
        </ConfirmDialog>
      )}
    </>
  );
}
