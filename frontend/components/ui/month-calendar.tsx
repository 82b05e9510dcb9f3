import { capitalise, formatDate } from '@resident/contract/format';
import { addDays, weekNumber, weekStart } from '@resident/contract/time';
import { createContext, lazy, Suspense, use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useTextScale } from '@/hooks/use-text-scale';
import { cn } from '@/lib/cn';
import { useLocale } from '@/lib/i18n';
import { Button } from './button';
import { Spinner } from './loaded';
import { Text } from './text';

const Calendar = lazy(() => import('react-native-calendars/src/calendar'));

/** Below this, seven days of 44 px leave no room for the week's number beside them. */
const WEEK_COLUMN_FROM = 350;

const themeOf = (weekAbove: boolean, scale: number) => ({
  calendarBackground: 'transparent',
  'stylesheet.calendar.main': {
    container: { padding: 0 },
    week: { flexDirection: 'row' as const, marginTop: weekAbove ? 20 * scale : 2 },
    dayContainer: { flex: 1, paddingHorizontal: weekAbove ? 0.5 : 1 },
  },
});

interface Props {
  /** A date in the month shown first. */
  initial: string;
  /** The arrows stop at the months of these dates. */
  min?: string;
  max?: string;
  renderDay(date: string): ReactNode;
}

const monthOf = (date: string): string => date.slice(0, 7);

// The library redraws a day only when its own props change, so each day reads ours from here.
const Shown = createContext<{ month: string; weekAbove?: boolean; renderDay: Props['renderDay'] }>({
  month: '',
  renderDay: () => null,
});

function WeekNumber({ monday }: { monday: string }) {
  const { t } = useTranslation();
  const week = weekNumber(monday);
  return use(Shown).weekAbove ? (
    <Text variant="small" className="absolute bottom-full w-40 pl-1.5">
      {t('week', { week })}
    </Text>
  ) : (
    <View className="absolute inset-y-0 -left-5 w-5 justify-center">
      <Text variant="small" allowFontScaling={false} className="text-[11px]">
        {week}
      </Text>
    </View>
  );
}

function Day({ date }: { date?: { dateString: string } }) {
  const { month, renderDay } = use(Shown);
  if (!date) return null;
  const day = date.dateString;
  return (
    <>
      {weekStart(day) === day && <WeekNumber monday={day} />}
      {monthOf(day) === month && renderDay(day)}
    </>
  );
}

const NoHeader = () => null;

/** A month from Monday, with week numbers. The caller draws the days. */
export function MonthCalendar({ initial, min, max, renderDay }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  const [month, setMonth] = useState(monthOf(initial));
  const { width } = useWindowDimensions();
  const scale = useTextScale();
  // The column beside the days has no room for larger figures either.
  const weekAbove = scale > 1.2 || width < WEEK_COLUMN_FROM;
  const first = `${month}-01`;
  const turn = (days: number) => setMonth(monthOf(addDays(first, days)));

  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <Button
          iconOnly
          variant="ghost"
          icon="chevron-left"
          label={t('previousMonth')}
          disabled={!!min && month <= monthOf(min)}
          onPress={() => turn(-1)}
        />
        <Text variant="strong" aria-live="polite" className="flex-1 text-center">
          {capitalise(formatDate(first, locale, 'monthYear'))}
        </Text>
        <Button
          iconOnly
          variant="ghost"
          icon="chevron-right"
          label={t('nextMonth')}
          disabled={!!max && month >= monthOf(max)}
          onPress={() => turn(31)}
        />
      </View>
      <View className={cn('gap-1', !weekAbove && 'pl-5')}>
        <View aria-hidden className="flex-row">
          {[0, 1, 2, 3, 4, 5, 6].map((offset) => (
            <Text key={offset} variant="small" numberOfLines={1} className="flex-1 text-center">
              {capitalise(formatDate(addDays(weekStart(first), offset), locale, 'dayName').slice(0, 2))}
            </Text>
          ))}
        </View>
        <Shown value={{ month, weekAbove, renderDay }}>
          <Suspense fallback={<Spinner />}>
            <Calendar
              key={`${month} ${weekAbove} ${scale}`}
              initialDate={`${month}-15`}
              firstDay={1}
              theme={themeOf(weekAbove, scale)}
              customHeader={NoHeader}
              dayComponent={Day}
            />
          </Suspense>
        </Shown>
      </View>
    </View>
  );
}
