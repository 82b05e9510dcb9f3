import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useBookingWords } from '@/hooks/use-booking-words';
import { weekOf } from '@/lib/slot-grid';
import { DayButton } from './day-button';
import { DayCard, DayRow, Month } from './day-cards';
import { WeekArrow, type DayChoice } from './week-arrow';

/** The phone's week strip, which opens to a month. */
export function DayPicker(choice: DayChoice) {
  const { days, date: chosen, onDate } = choice;
  const { t } = useTranslation('bookings');
  const words = useBookingWords();
  const [monthOpen, setMonthOpen] = useState(false);

  function pick(date: string): void {
    if (days.some((day) => day.date === date)) setMonthOpen(false);
    onDate(date);
  }

  const renderDay = (date: string, inColumns?: boolean) => (
    <DayButton date={date} days={days} inColumns={inColumns} chosen={date === chosen} onPress={pick} />
  );

  if (monthOpen) {
    return (
      <DayCard>
        <Month days={days} initial={chosen} renderDay={renderDay} />
        <Button
          small
          variant="ghost"
          icon="chevron-up"
          label={t('showWeek')}
          onPress={() => setMonthOpen(false)}
        />
      </DayCard>
    );
  }

  return (
    <DayCard>
      <View className="flex-row flex-wrap items-center justify-end">
        <Text variant="strong" aria-live="polite" className="shrink grow basis-[7rem] pl-2.5">
          {words.monthAndWeek(chosen)}
        </Text>
        <View className="flex-row">
          <WeekArrow {...choice} step={-1} variant="ghost" />
          <WeekArrow {...choice} step={1} variant="ghost" />
          <Button
            iconOnly
            variant="ghost"
            icon="calendar"
            label={t('showMonth')}
            onPress={() => setMonthOpen(true)}
          />
        </View>
      </View>
      <DayRow dates={weekOf(days, chosen).map(({ date }) => date)} renderDay={renderDay} />
    </DayCard>
  );
}
