import { capitalise } from '@resident/contract/format';
import { dateOf } from '@resident/contract/time';
import { readDate, typedDate } from '@resident/contract/typed-time';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { MonthCalendar } from '@/components/ui/month-calendar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';
import { cn } from '@/lib/cn';
import { useField, type FieldProps } from './field';
import { TextField } from './text-field';

/** A month of 44 px days inside a dialog with its usual margins. */
const ROOM_FOR_MARGINS = 416;

/** A date, typed or picked, with the reading shown back. Pair it with `read: { name: readDate }`. */
export function DateField<Values extends FieldValues>({
  min,
  ...props
}: FieldProps<Values> & { min?: string }) {
  const { t } = useTranslation();
  const words = useWords();
  const today = dateOf(useNow());
  const { value: typed, change } = useField(props);
  const { value: date } = readDate(typed);
  const [open, setOpen] = useState(false);
  const narrow = useWindowDimensions().width < ROOM_FOR_MARGINS;
  const close = () => setOpen(false);

  function renderDay(day: string) {
    const disabled = min !== undefined && day < min;
    return (
      <Touchable
        aria-label={words.date(day, 'full')}
        aria-current={day === date}
        disabled={disabled}
        onPress={() => {
          change(typedDate(day));
          close();
        }}
        className={cn(
          'items-center justify-center rounded-xl border border-transparent',
          day === today && 'border-field',
          day === date && 'border-primary bg-primary',
          disabled && 'opacity-40',
        )}
      >
        <Text variant="label" className={cn(day === date && 'text-on-primary')}>
          {Number(day.slice(8))}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <TextField
        {...props}
        placeholder={t('datePattern')}
        keyboardType="numbers-and-punctuation"
        autoComplete="off"
        hint={date ? capitalise(words.date(date, 'full')) : props.hint}
        beside={
          <Button
            iconOnly
            variant="outline"
            icon="calendar"
            label={t('pickDate', { field: props.label })}
            onPress={() => setOpen(true)}
            className="w-12"
          />
        }
      />
      {open && (
        <Dialog bleeds={narrow} title={props.label} onClose={close}>
          <MonthCalendar initial={date ?? min ?? today} min={min} renderDay={renderDay} />
          <Button variant="outline" label={t('close')} onPress={close} className={cn(narrow && 'mx-4')} />
        </Dialog>
      )}
    </>
  );
}
