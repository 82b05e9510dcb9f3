import { z } from 'zod';
import { MAX_CAPACITY, MAX_EVENT_DAYS } from '../events';
import { DAY } from '../time';
import { id, instant, line, out, prose } from './common';

export const eventSummary = z.object({
  id: out.id,
  property_id: out.id,
  creator_id: out.id,
  title: z.string(),
  description: z.string(),
  place: z.string(),
  starts_at: out.instant,
  ends_at: out.instant,
  capacity: z.number().nullable(),
  booking_id: out.id.nullable(),
  cancelled: z.boolean(),
  phase: z.enum(['upcoming', 'ongoing', 'over']),
  attendee_count: z.number(),
  /** Whether the caller attends. */
  joined: z.boolean(),
});
export type EventSummary = z.infer<typeof eventSummary>;

export const eventDetail = eventSummary.extend({
  creator_name: out.personName,
  attendees: z.array(z.object({ user_id: out.id, display_name: out.personName, joined_at: out.instant })),
  booking: z
    .object({
      resource_name: z.string(),
      starts_at: out.instant,
      ends_at: out.instant,
      status: z.enum(['active', 'cancelled']),
    })
    .nullable(),
  can_cancel: z.boolean(),
});
export type EventDetail = z.infer<typeof eventDetail>;

export const newEvent = z
  .object({
    title: line(120),
    description: prose(5_000, 0).nullish(),
    place: line(120, 0).nullish(),
    starts_at: instant,
    ends_at: instant,
    capacity: z.int().min(1).max(MAX_CAPACITY).nullish(),
    booking_id: id.nullish(),
  })
  .superRefine(({ starts_at, ends_at }, context) => {
    const length = Date.parse(ends_at) - Date.parse(starts_at);
    const problem = { code: 'custom' as const, path: ['ends_at'] };
    if (length <= 0) context.addIssue({ ...problem, message: 'end_before_start' });
    if (length > MAX_EVENT_DAYS * DAY)
      context.addIssue({ ...problem, message: 'event_too_long', params: { days: MAX_EVENT_DAYS } });
  });
export type NewEvent = z.infer<typeof newEvent>;

export const eventsOnHome = { next_event: eventSummary.nullable() };
