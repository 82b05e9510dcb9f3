import { capitalise } from '@resident/contract/format';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useWords } from '@/hooks/use-words';
import { cn } from '@/lib/cn';
import { countOf, type ShownDay } from '@/lib/slot-grid';

interface Props {
  date: string;
  /** Missing outside the 30 days. */
  day?: ShownDay;
  chosen?: boolean;
  /** A month has the weekdays' names above it, and no room for larger text. */
  inMonth?: boolean;
  onPress?(date: string): void;
}

/** A day with its number of free slots, and a dot where the user has a booking. */
export function DayButton({ date, day, chosen, inMonth, onPress }: Props) {
  const { t } = useTranslation('bookings');
  const words = useWords();
  const ink = chosen && 'text-on-primary';
  const hasMine = day && countOf(day, 'mine') > 0;

  function summary(shown: ShownDay): string {
    const count = countOf(shown, 'free');
    if (count > 0) return t('freeCount', { count });
    if (countOf(shown, 'unknown') > 0) return '–';
    if (countOf(shown, 'taken') + countOf(shown, 'mine') > 0) return t('full');
    return t(countOf(shown, 'closed') > 0 ? 'shortStates.closed' : 'shortStates.past');
  }

  const caption = day ? summary(day) : '';
  return (
    <Touchable
      aria-label={[capitalise(words.date(date, 'weekday')), caption, hasMine && t('youHaveBooked')]
        .filter(Boolean)
        .join(', ')}
      aria-current={chosen}
      disabled={!day}
      onPress={() => onPress?.(date)}
      className={cn(
        'grow items-center justify-center rounded-xl py-1.5',
        chosen && 'bg-primary',
        !day && 'opacity-40',
        inMonth && 'min-h-14',
      )}
    >
      {!inMonth && (
        <Text variant="small" className={cn(ink)}>
          {capitalise(words.date(date, 'dayName').replace('.', ''))}
        </Text>
      )}
      <Text variant={inMonth ? 'strong' : 'title'} className={cn(ink)}>
        {Number(date.slice(8))}
      </Text>
      <Text
        allowFontScaling={!inMonth}
        className={cn('text-soft', inMonth ? 'text-[11px] leading-[14px]' : 'text-xs', ink)}
      >
        {caption || '\u00a0'}
      </Text>
      {hasMine && (
        <View
          className={cn(
            'absolute right-1 top-[42%] h-1.5 w-1.5 rounded-full',
            chosen ? 'bg-on-primary' : 'bg-good',
          )}
        />
      )}
    </Touchable>
  );
}
