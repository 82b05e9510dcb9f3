/** The three ways to lay out slots: a day on a phone, a week on a wide screen, a month when a day is one slot. */
import { capitalise } from '@resident/contract/format';
import { addDays, weekNumber, weekStart } from '@resident/contract/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Heading, Text } from '@/components/ui/text';
import { useBookingWords } from '@/hooks/use-booking-words';
import { useTextScale } from '@/hooks/use-text-scale';
import { cn } from '@/lib/cn';
import { weekOf, type ShownSlot } from '@/lib/slot-grid';
import { DayButton } from './day-button';
import { DayCard, Month } from './day-cards';
import { DayPicker } from './day-picker';
import { SlotButton } from './slot-button';
import { WeekArrow, type DayChoice } from './week-arrow';

interface Props extends DayChoice {
  today: string;
  /** The unit's quota. */
  badges: ReactNode;
  onSlot(slot: ShownSlot): void;
}

function TitleRow({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Heading aria-live="polite" className="shrink grow">
        {title}
      </Heading>
      {children}
    </View>
  );
}

export function DayLayout({ badges, onSlot, ...choice }: Props) {
  const { days, date } = choice;
  const minWidth = 88 * useTextScale();
  const words = useBookingWords();
  return (
    <>
      <DayPicker {...choice} />
      <TitleRow title={capitalise(words.date(date, 'weekday'))}>{badges}</TitleRow>
      <View className="-m-1 flex-row flex-wrap">
        {days
          .find((day) => day.date === date)
          ?.slots.map((slot) => (
            <View key={slot.starts_at} className="w-1/3 p-1" style={{ minWidth }}>
              <SlotButton slot={slot} onPress={onSlot} />
            </View>
          ))}
      </View>
    </>
  );
}

export function WeekLayout({ today, badges, onSlot, ...choice }: Props) {
  const { t } = useTranslation('bookings');
  const words = useBookingWords();
  const monday = weekStart(choice.date);
  const title = t('weekTitle', {
    week: weekNumber(monday),
    from: words.date(monday, 'dayShort'),
    to: words.date(addDays(monday, 6), 'dayShort'),
  });
  return (
    <Card className="p-3">
      <View className="pl-1">
        <TitleRow title={title}>
          {badges}
          <WeekArrow {...choice} step={-1} variant="outline" />
          <WeekArrow {...choice} step={1} variant="outline" />
        </TitleRow>
      </View>
      <View className="-m-1 flex-row flex-wrap">
        {weekOf(choice.days, monday).map(({ date, day }) => (
          <View key={date} className="w-[14.28%] min-w-[4rem] gap-2 p-1">
            <Text
              variant="label"
              className={cn(
                'rounded-lg py-1 text-center',
                !day && 'text-soft',
                date === today && 'bg-tint text-accent',
              )}
            >
              {words.dayName(date)} {Number(date.slice(8))}
            </Text>
            {day ? (
              day.slots.map((slot) => (
                <View key={slot.starts_at}>
                  <SlotButton slot={slot} onPress={onSlot} />
                </View>
              ))
            ) : (
              <View className="grow items-center rounded-xl bg-page px-1 py-3">
                <Text variant="small" className="text-center">
                  {date < today ? t('states.past') : words.opens(date, 'dayShort')}
                </Text>
              </View>
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

export function MonthLayout({ days, date: initial, badges, onDate, onSlot }: Props) {
  const { t } = useTranslation('bookings');

  function renderDay(date: string, inColumns: boolean) {
    const slot = days.find((day) => day.date === date)?.slots[0];
    if (!slot) return <DayButton inColumns date={date} days={days} onPress={onDate} />;
    return <SlotButton slot={slot} day={{ date, inColumns }} onPress={onSlot} />;
  }

  return (
    <>
      <TitleRow title={t('pickDay')}>{badges}</TitleRow>
      <DayCard>
        <Month days={days} initial={initial} renderDay={renderDay} />
      </DayCard>
    </>
  );
}
