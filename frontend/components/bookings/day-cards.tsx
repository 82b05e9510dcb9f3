import { weekStart } from '@resident/contract/time';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { MonthCalendar } from '@/components/ui/month-calendar';
import { Text } from '@/components/ui/text';
import { useBookingWords } from '@/hooks/use-booking-words';
import { useSidebarWidth } from '@/hooks/use-sidebar-width';
import { useTextScale } from '@/hooks/use-text-scale';
import { cn } from '@/lib/cn';
import type { ShownDay } from '@/lib/slot-grid';
import { useIsWide } from '@/lib/theme';

/** Below this, seven days of 44 px leave no room for the page's gutters. */
const GUTTERS_FROM = 388;
/** What a day's longest caption takes at the usual text size. */
const CAPTION_WIDTH = 43;

/** The card around a week or a month. On a small phone it reaches the edges. */
export function DayCard({ children }: { children: ReactNode }) {
  const bleeds = useWindowDimensions().width < GUTTERS_FROM;
  return (
    <Card className={cn('gap-0 p-1.5 pt-0.5', bleeds && '-mx-4 rounded-none border-x-0 px-0.5')}>
      {children}
    </Card>
  );
}

/** Days side by side, which go on in a new line when larger text needs the room. */
export function DayRow({ dates, renderDay }: { dates: string[]; renderDay(date: string): ReactNode }) {
  const minWidth = CAPTION_WIDTH * useTextScale();
  return (
    <View className="flex-row flex-wrap">
      {dates.map((date) => (
        <View key={date} className="w-[14.28%]" style={{ minWidth }}>
          {renderDay(date)}
        </View>
      ))}
    </View>
  );
}

interface MonthProps {
  days: ShownDay[];
  initial: string;
  /** Out of the calendar's columns, a day must name its own weekday. */
  renderDay(date: string, inColumns: boolean): ReactNode;
}

/** The window's days as a calendar or, where large text does not fit in seven columns, week by week. */
export function Month({ days, initial, renderDay }: MonthProps) {
  const words = useBookingWords();
  const { width } = useWindowDimensions();
  const scale = useTextScale();
  const sidebar = useSidebarWidth();
  // Less the sidebar, gutters and week numbers, where there are any.
  const room = width - (useIsWide() ? sidebar : 0) - (width < GUTTERS_FROM ? 4 : 66);

  if (room >= 7 * CAPTION_WIDTH * scale) {
    return (
      <MonthCalendar
        initial={initial}
        min={days[0]?.date}
        max={days.at(-1)?.date}
        renderDay={(date) => renderDay(date, true)}
      />
    );
  }
  const dates = days.map(({ date }) => date);
  return dates
    .filter((date, index) => index === 0 || date === weekStart(date))
    .map((first) => (
      <View key={first} className="gap-1 pt-2">
        <Text variant="strong" className="pl-2.5">
          {words.monthAndWeek(first)}
        </Text>
        <DayRow
          dates={dates.filter((date) => weekStart(date) === weekStart(first))}
          renderDay={(date) => renderDay(date, false)}
        />
      </View>
    ));
}
