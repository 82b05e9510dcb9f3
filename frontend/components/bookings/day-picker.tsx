import { capitalise } from '@resident/contract/format';
import { weekNumber } from '@resident/contract/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { MonthCalendar } from '@/components/ui/month-calendar';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import { weekOf } from '@/lib/slot-grid';
import { DayButton } from './day-button';
import { WeekArrow, type DayChoice } from './week-arrow';

/** The phone's week strip, which opens to a month. */
export function DayPicker(choice: DayChoice) {
  const { days, date: chosen, onDate } = choice;
  const { t } = useTranslation('bookings');
  const words = useWords();
  const [monthOpen, setMonthOpen] = useState(false);

  function pick(date: string): void {
    setMonthOpen(false);
    onDate(date);
  }

  if (monthOpen) {
    return (
      <Card className="gap-1 p-1.5">
        <MonthCalendar
          initial={chosen}
          min={days[0]?.date}
          max={days.at(-1)?.date}
          renderDay={(date) => (
            <DayButton
              inMonth
              date={date}
              day={days.find((day) => day.date === date)}
              chosen={date === chosen}
              onPress={pick}
            />
          )}
        />
        <Button
          small
          variant="ghost"
          icon="chevron-up"
          label={t('showWeek')}
          onPress={() => setMonthOpen(false)}
        />
      </Card>
    );
  }

  return (
    <Card className="gap-0 p-1.5 pt-0.5">
      <View className="flex-row flex-wrap items-center justify-end">
        <Text variant="strong" aria-live="polite" className="shrink grow basis-[7rem] pl-2.5">
          {capitalise(t('monthAndWeek', { month: words.date(chosen, 'month'), week: weekNumber(chosen) }))}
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
      <View className="flex-row flex-wrap">
        {weekOf(days, chosen).map(({ date, day }) => (
          <View key={date} className="w-[14.28%] min-w-[2.4rem]">
            <DayButton date={date} day={day} chosen={date === chosen} onPress={onDate} />
          </View>
        ))}
      </View>
    </Card>
  );
}
