import { formatDate, formatMoment, formatSpan, formatTime, type DateStyle } from '@resident/contract/format';
import { dateOf, daysBetween, type Moment } from '@resident/contract/time';
import { useTranslation } from 'react-i18next';
import { useLocale } from '@/lib/i18n';
import type { Place } from '@/lib/property';

const NEAR_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' } as const;

/** Keeps `kl. 12.49` on one line, and `12. januar` too. */
const unbroken = (text: string): string => text.replace(/(kl\.|\d\.) /g, '$1\u00a0');

/** Dates, times and people in the user's language. Times are Copenhagen's. */
export function useWords() {
  const { t } = useTranslation();
  const locale = useLocale();

  /** `today`, `12 January`, or with the year when it is another. */
  function day(date: string): string {
    const today = dateOf(Date.now());
    const near = NEAR_DAYS[daysBetween(today, date) as 0] as 'today' | undefined;
    return near
      ? t(near)
      : unbroken(formatDate(date, locale, date.slice(0, 4) === today.slice(0, 4) ? 'day' : 'long'));
  }

  return {
    locale,
    day,
    /** `today at 08:14` */
    when: (moment: Moment) => t('dayAtTime', { day: day(dateOf(moment)), time: formatTime(moment, locale) }),
    date: (date: string, style?: DateStyle) => unbroken(formatDate(date, locale, style)),
    time: (moment: Moment) => formatTime(moment, locale),
    moment: (moment: Moment, style?: DateStyle) => unbroken(formatMoment(moment, locale, style)),
    span: (start: Moment, end: Moment, style?: DateStyle) => unbroken(formatSpan(start, end, locale, style)),
    /** Null is someone who has left, and empty someone who has given no name yet. */
    person: (name: string | null) => (name === null ? t('formerResident') : name || t('roles.resident')),
    /** `Mette, Ole and Åse` */
    together: (names: string[]): string =>
      [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(` ${t('and')} `),
    /** `Jonas Berg (you)` */
    you: (name: string): string => t('you', { name }),
    /** `2B · Board member` */
    standing: ({ units, roles }: Place) =>
      [
        ...units.map((unit) => unit.label),
        ...roles
          .filter((role) => role !== 'resident' || roles.length === 1)
          .map((role) => t(`roles.${role}`)),
      ].join(' · '),
  };
}
