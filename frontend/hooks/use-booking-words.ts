import { capitalise, formatClock, type DateStyle } from '@resident/contract/format';
import type { Resource, StaffBooking } from '@resident/contract/schemas';
import { MINUTES_PER_DAY, slotsPerDay, WINDOW_DAYS } from '@resident/contract/slots';
import { addDays, dateOf, daysBetween, timeOf, weekNumber, type Moment } from '@resident/contract/time';
import { useTranslation } from 'react-i18next';
import { useWords } from './use-words';

export interface Times {
  starts_at: string;
  ends_at: string;
}

/** Slots, rules and holders in the user's language. */
export function useBookingWords() {
  const { t } = useTranslation('bookings');
  const words = useWords();

  /** `2 hours`, `1 hour 30 minutes`, `7 days` */
  function duration(minutes: number): string {
    const days = minutes / MINUTES_PER_DAY;
    if (days > 1 && Number.isInteger(days)) return t('days', { count: days });
    const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
    return [hours && t('hours', { count: hours }), rest && t('minutes', { count: rest })]
      .filter(Boolean)
      .join(' ');
  }

  /** `07–09` for whole hours, otherwise `09:30–11:00`. */
  function range(start: Moment, end: Moment): string {
    const times = [timeOf(start), timeOf(end).replace('00:00', '24:00')];
    const whole = times.every((time) => time.endsWith(':00'));
    return times.map((time) => (whole ? time.slice(0, 2) : formatClock(time, words.locale))).join('–');
  }

  /** `Tuesday 12 January, 10:00–12:00` */
  const period = ({ starts_at, ends_at }: Times): string => capitalise(words.span(starts_at, ends_at));

  /** As `period`, but `Tomorrow, 10:00–12:00` when it is that near. */
  function nearPeriod(times: Times, now: Date): string {
    const date = dateOf(times.starts_at);
    const span = words.span(times.starts_at, times.ends_at);
    const near = daysBetween(dateOf(now), date) <= 1;
    return capitalise(near ? span.replace(words.date(date, 'weekday'), words.day(date)) : span);
  }

  return {
    ...words,
    duration,
    range,
    period,
    nearPeriod,
    /** `Tue` */
    dayName: (date: string): string => capitalise(words.date(date, 'dayName').replace('.', '')),
    /** `January · week 2` */
    monthAndWeek: (date: string): string =>
      capitalise(t('monthAndWeek', { month: words.date(date, 'month'), week: weekNumber(date) })),
    /** When a day beyond the window comes within it. */
    opens: (date: string, style: DateStyle): string =>
      t('opensOn', { day: words.date(addDays(date, 1 - WINDOW_DAYS), style) }),
    cutoff: ({ cancel_cutoff_hours: hours }: Resource): string =>
      hours === 0 ? t('cutoffAtStart') : t('cutoffRule', { duration: duration(hours * 60) }),
    hours: (resource: Resource): string =>
      t('hoursRule', {
        from: formatClock(resource.open_from, words.locale),
        to: formatClock(resource.open_to, words.locale),
        count: slotsPerDay(resource),
        duration: duration(resource.slot_minutes),
      }),
    /** `2B · Jonas Berg` */
    holder: ({ unit_label, user_name }: Partial<StaffBooking>): string =>
      [unit_label, user_name].filter(Boolean).join(' · '),
  };
}
