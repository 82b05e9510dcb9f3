import type { Reading } from '@resident/contract/reading';
import type { EventDetail } from '@resident/contract/schemas';
import { addDays, instantAt, minutesOf } from '@resident/contract/time';
import { readDate, readTime } from '@resident/contract/typed-time';
import { useCreateEvent } from '@/api/events';
import { readWholeNumber, useForm } from '@/hooks/use-form';

const BLANK = {
  title: '',
  date: '',
  start_time: '',
  end_time: '',
  end_date: '',
  place: '',
  description: '',
  capacity: '',
  booking_id: '',
};

export type EventValues = typeof BLANK;

export const momentOf = (date: string, time: string): Date => instantAt(date, minutesOf(time));

const readOptionalDate = (typed: string): Reading<string | null> =>
  typed.trim() ? readDate(typed) : { value: null };

/** Read with the times, so that an empty form shows all that it lacks at once. */
const readTitle = (typed: string): Reading<string> =>
  typed.trim() ? { value: typed } : { problem: { code: 'required' } };

export const useEventForm = (onDone: (event: EventDetail) => void) =>
  useForm({
    initial: BLANK,
    draft: 'event',
    read: {
      title: readTitle,
      date: readDate,
      start_time: readTime,
      end_time: readTime,
      end_date: readOptionalDate,
      capacity: readWholeNumber,
    },
    toInput: ({ date, start_time, end_time, end_date, booking_id, ...rest }) => ({
      ...rest,
      starts_at: momentOf(date, start_time).toISOString(),
      // Ending at midnight means at the end of the day.
      ends_at: momentOf(end_date ?? addDays(date, end_time === '00:00' ? 1 : 0), end_time).toISOString(),
      booking_id: booking_id || null,
    }),
    schema: (schemas) => schemas.newEvent,
    shownAt: { starts_at: 'date', ends_at: 'end_time' },
    write: useCreateEvent(),
    onDone,
  });
