import { capitalise } from '@resident/contract/format';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useBookingWords } from '@/hooks/use-booking-words';
import { cn } from '@/lib/cn';
import { countOf, type ShownDay } from '@/lib/slot-grid';

/** The line under a day's number in a calendar, where a column is 44 px wide. */
export const CAPTION = 'text-center text-[0.6875rem] leading-[0.875rem] tracking-tight';

interface Props {
  date: string;
  /** The window's days. */
  days: ShownDay[];
  chosen?: boolean;
  /** A calendar has the weekdays' names above it. */
  inColumns?: boolean;
  onPress(date: string): void;
}

/** A day with its number of free slots, and a dot where the user has a booking. */
export function DayButton({ date, days, chosen, inColumns, onPress }: Props) {
  const { t } = useTranslation('bookings');
  const words = useBookingWords();
  const day = days.find((other) => other.date === date);
  const tooEarly = days.every((other) => other.date < date);
  const ink = chosen ? 'text-on-primary' : !day && 'font-normal text-soft';
  const hasMine = day && countOf(day, 'mine') > 0;

  /** What is shown, and where that is too short to stand alone, what a screen reader says. */
  function summary(): [shown: string, said?: string] {
    if (!day) return tooEarly ? [t('later'), words.opens(date, 'day')] : [''];
    const count = countOf(day, 'free');
    if (count > 0) return [t('freeShort', { count }), t('freeCount', { count })];
    if (countOf(day, 'unknown') > 0) return ['–', t('states.unknown')];
    if (countOf(day, 'taken') + countOf(day, 'mine') > 0) return [t('full')];
    return [t(countOf(day, 'closed') > 0 ? 'states.closed' : 'states.past')];
  }
  const [caption, said = caption] = summary();
  const gone = !day && !tooEarly;

  return (
    <Touchable
      aria-label={[capitalise(words.date(date, 'weekday')), said, hasMine && t('youHaveBooked')]
        .filter(Boolean)
        .join(', ')}
      aria-current={chosen}
      disabled={gone}
      onPress={() => onPress(date)}
      className={cn(
        'grow items-center justify-center rounded-xl py-1.5',
        chosen && 'bg-primary',
        gone && 'opacity-50',
        inColumns && 'min-h-14',
      )}
    >
      {!inColumns && (
        <Text variant="small" className={cn(ink)}>
          {words.dayName(date)}
        </Text>
      )}
      <Text variant={inColumns ? 'strong' : 'title'} className={cn(ink)}>
        {Number(date.slice(8))}
      </Text>
      <Text variant="small" className={cn(inColumns ? CAPTION : 'text-center tracking-tight', ink)}>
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
