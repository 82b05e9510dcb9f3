import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import { TONES } from '@/components/ui/tone';
import { Touchable } from '@/components/ui/touchable';
import { useBookingWords } from '@/hooks/use-booking-words';
import { cn } from '@/lib/cn';
import type { ShownSlot, ShownState } from '@/lib/slot-grid';
import { useOnline } from '@/store/connection';
import { CAPTION } from './day-button';

const LOOKS: Record<ShownState, { surface: string; text: string }> = {
  free: { surface: 'border-primary bg-card web:hover:bg-tint', text: 'text-accent' },
  mine: { surface: 'border-good bg-good-fill', text: 'text-good' },
  taken: TONES.neutral,
  closed: TONES.waiting,
  past: { surface: 'border-dashed border-line', text: 'text-soft' },
  unknown: { surface: 'border-line bg-card', text: 'text-soft' },
};

interface Props {
  slot: ShownSlot;
  /** In a month, its day stands for the slot. */
  day?: { date: string; inColumns: boolean };
  onPress(slot: ShownSlot): void;
}

export function SlotButton({ slot, day, onPress }: Props) {
  const { t } = useTranslation('bookings');
  const words = useBookingWords();
  const online = useOnline();
  const { state } = slot;
  const { surface, text } = LOOKS[state];

  const holder = state === 'taken' ? words.holder(slot) : '';

  return (
    <Touchable
      aria-label={[words.period(slot), t(`states.${state}`), holder].filter(Boolean).join(', ')}
      disabled={!online || state === 'unknown'}
      onPress={() => onPress(slot)}
      className={cn(
        'grow items-center justify-center rounded-xl border py-1',
        surface,
        day ? ['min-h-14', !day.inColumns && 'm-px'] : 'min-h-[58px] px-1',
      )}
    >
      {day && !day.inColumns && <Text className={cn(CAPTION, text)}>{words.dayName(day.date)}</Text>}
      <Text
        variant="strong"
        className={cn('max-w-full text-center', text, state === 'taken' && 'line-through')}
      >
        {day ? Number(day.date.slice(8)) : words.range(slot.starts_at, slot.ends_at)}
      </Text>
      {day ? (
        <Text className={cn(CAPTION, text)}>
          {state === 'unknown' ? '–' : (holder && slot.unit_label?.slice(0, 6)) || t(`states.${state}`)}
        </Text>
      ) : (
        <Text
          numberOfLines={holder ? 1 : undefined}
          className={cn('max-w-full text-center text-xs font-medium', text)}
        >
          {holder || t(`states.${state}`)}
        </Text>
      )}
    </Touchable>
  );
}
