import type { Reading } from '@resident/contract/reading';
import type { EventDetail } from '@resident/contract/schemas';
import { addDays } from '@resident/contract/time';
import { readDate, readTime } from '@resident/contract/typed-time';
import { useCreateEvent } from '@/api/events';
import { momentOf, readWholeNumber, useForm } from '@/hooks/use-form';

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

const readOptionalDate = (typed: string): Reading<string | null> =>
  typed.trim() ? readDate(typed) : { value: null };

export const useEventForm = (onDone: (event: EventDetail) => void) =>
  useForm({
    initial: BLANK,
    draft: 'event',
    read: {
      date: readDate,
      start_time: readTime,
      end_time: readTime,
      end_date: readOptionalDate,
      capacity: readWholeNumber,
    },
    toInput: ({ date, start_time, end_time, end_date, booking_id, ...rest }) => ({
      ...rest,
      starts_at: momentOf(date, start_time)?.toISOString(),
      // Ending at midnight means at the end of the day.
      ends_at: momentOf(
        end_date === null ? date && addDays(date, end_time === '00:00' ? 1 : 0) : end_date,
        end_time,
      )?.toISOString(),
      booking_id: booking_id || null,
    }),
    schema: (schemas) => schemas.newEvent,
    shownAt: { starts_at: 'date', ends_at: 'end_time' },
    write: useCreateEvent(),
    onDone,
  });
