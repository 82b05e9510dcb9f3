import { capitalise } from '@resident/contract/format';
import type { Booking, Resource, SlotGrid } from '@resident/contract/schemas';
import { slotsPerDay, WINDOW_DAYS } from '@resident/contract/slots';
import { dateOf } from '@resident/contract/time';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { Notice } from '@/components/ui/notice';
import { useBookingWords } from '@/hooks/use-booking-words';
import { useShownGrid } from '@/hooks/use-shown-grid';
import { useProperty } from '@/lib/property';
import { bestDay, withOwnBookings, type ShownSlot } from '@/lib/slot-grid';
import { useIsWide } from '@/lib/theme';
import { useOnline } from '@/store/connection';
import { InfoDialog } from './info-dialog';
import { SlotDialog } from './slot-dialog';
import { DayLayout, MonthLayout, WeekLayout } from './slot-layouts';

interface Props {
  resource: Resource;
  grid: SlotGrid;
  receivedAt: number;
  /** The user's bookings, of any resource. */
  own?: Booking[];
  /** The day that the user chose, if they have. */
  date?: string;
  onDate(date: string): void;
  /** The start of a slot to open at once. `onAnswered` follows when its dialog closes. */
  asked?: string;
  onAnswered(): void;
}

export function SlotPicker({ resource, grid, receivedAt, own, date, onDate, asked, onAnswered }: Props) {
  const { t } = useTranslation('bookings');
  const { units } = useProperty();
  const wide = useIsWide();
  const online = useOnline();
  const words = useBookingWords();
  const ownGrid = useMemo(
    () => withOwnBookings(grid, own?.filter(({ resource_id }) => resource_id === resource.id) ?? []),
    [grid, own, resource.id],
  );
  const { days, now, current } = useShownGrid(ownGrid, receivedAt);
  const [tooEarly, setTooEarly] = useState<string>();
  // A copy, so that a refresh does not swap the dialog under the user's finger.
  const [opened, setOpened] = useState<ShownSlot>();
  // Chosen once, so that the day does not jump when a neighbour takes its last slot.
  const [suggested, setSuggested] = useState<string>();
  const best = bestDay(days)?.date;
  if (current && best && !suggested) setSuggested(best);

  const askedDay = days.find((day) => day.slots.some((slot) => slot.starts_at === asked));
  const askedSlot = askedDay?.slots.find((slot) => slot.starts_at === asked);
  const today = dateOf(now);
  const inView = [askedDay?.date, date, suggested].find((wish) => days.some((day) => day.date === wish));
  const slot = opened ?? (current ? askedSlot : undefined);

  function close(): void {
    setOpened(undefined);
    if (askedDay) onDate(askedDay.date);
    if (asked) onAnswered();
  }

  const max = resource.max_future_bookings;
  const badges = grid.quota.map(({ unit_id, used }) => {
    const unit = units.length > 1 && units.find(({ id }) => id === unit_id)?.label;
    const label = [unit, t('used', { used, max })].filter(Boolean).join(': ');
    return <Badge key={unit_id} label={label} tone={used >= max ? 'waiting' : 'info'} />;
  });
  const Layout = slotsPerDay(resource) === 1 ? MonthLayout : wide ? WeekLayout : DayLayout;

  return (
    <>
      {!online && (
        <Notice
          tone="neutral"
          icon="clock"
          text={t('savedGrid', { moment: words.moment(grid.now, 'weekday') })}
        />
      )}
      <Layout
        days={days}
        today={today}
        date={inView ?? best ?? today}
        badges={badges}
        onDate={(picked) => (days.some((day) => day.date === picked) ? onDate(picked) : setTooEarly(picked))}
        onSlot={setOpened}
      />
      {slot && <SlotDialog resource={resource} grid={grid} slot={slot} now={now} onClose={close} />}
      {tooEarly && (
        <InfoDialog
          icon="calendar"
          title={capitalise(words.date(tooEarly, 'weekday'))}
          text={`${words.opens(tooEarly, 'weekday')}.\n${t('windowRule', { days: WINDOW_DAYS })}`}
          onClose={() => setTooEarly(undefined)}
        />
      )}
      {asked && current && !askedSlot && (
        <InfoDialog icon="calendar" title={t('noSuchSlot')} text={t('noSuchSlotText')} onClose={close} />
      )}
    </>
  );
}
