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

const themeOf = (weekAbove: boolean) => ({
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
  'stylesheet.calendar.main': {
    container: { padding: 0 },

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
const Shown = createContext<{ month: string; weekAbove?: boolean } & Pick<Props, 'min' | 'renderDay'>>({
  month: '',
  renderDay: () => null,
});

function Day({ date }: { date?: { dateString: string } }) {
  const { t } = useTranslation();
  const { month, min, weekAbove, renderDay } = use(Shown);
  const day = date?.dateString;
  // Weeks with nothing left to choose would push the rest down.
  if (!day || (min && day < weekStart(min))) return null;
  const week = weekStart(day) === day && weekNumber(day);
  return (
    <View className="grow pt-0.5">
      {weekAbove ? (
        <Text variant="small" className={week ? 'w-40 pl-1.5' : undefined}>
          {week ? t('week', { week }) : '\u00a0'}
        </Text>
      ) : (
        week && (
          <View className="absolute inset-y-0 -left-5 w-5 items-center justify-center">
            <Text variant="small" className="text-[0.6875rem]">
              {week}
            </Text>
          </View>
        )
      )}
      {monthOf(day) === month && renderDay(day)}
    </View>
  );
}

const NoHeader = () => null;

/** A month from Monday, with week numbers. The caller draws the days. */
export function MonthCalendar({ initial, min, max, renderDay }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  const [month, setMonth] = useState(monthOf(initial));
  const { width } = useWindowDimensions();

  // The column beside the days has no room for larger figures either.
  const weekAbove = useTextScale() > 1.2 || width < WEEK_COLUMN_FROM;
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
        <Shown value={{ month, min, weekAbove, renderDay }}>
          <Suspense fallback={<Spinner />}>
            <Calendar
              key={`${month} ${weekAbove}`}
              initialDate={`${month}-15`}
              firstDay={1}
              theme={themeOf(weekAbove)}
              customHeader={NoHeader}
              dayComponent={Day}
            />
          </Suspense>
        </Shown>
      </View>
    </View>
  );
}
