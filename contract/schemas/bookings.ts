import { z } from 'zod';
import { MINUTES_PER_DAY, SHORTEST_SLOT, SLOT_STATES, slotsPerDay } from '../slots';
import { date, id, instant, line, out, pageQuery, prose, timeOfDay } from './common';

export const resource = z.object({
  id: out.id,
  property_id: out.id,
  name: z.string(),
  slot_minutes: z.number(),
  open_from: z.string(),
  open_to: z.string(),
  max_future_bookings: z.number(),
  cancel_cutoff_hours: z.number(),
  house_rules: z.string().nullable(),
  active: z.boolean(),
});
export type Resource = z.infer<typeof resource>;

const resourceSettings = z.object({
  name: line(60),
  slot_minutes: z.int().min(SHORTEST_SLOT).max(MINUTES_PER_DAY),
  open_from: timeOfDay,
  open_to: timeOfDay,
  max_future_bookings: z.int().min(1).max(10_000),
  cancel_cutoff_hours: z.int().min(0).max(8_760),
  house_rules: prose(2_000, 0).nullish(),
  active: z.boolean().optional(),
});

export const newResource = resourceSettings.refine((hours) => slotsPerDay(hours) !== 0, {
  message: 'no_slot_fits',
  path: ['slot_minutes'],
});
export type NewResource = z.infer<typeof newResource>;

export const resourceChange = resourceSettings.partial();
export type ResourceChange = z.infer<typeof resourceChange>;

const BOOKING_STATUSES = ['active', 'cancelled'] as const;

export const booking = z.object({
  id: out.id,
  resource_id: out.id,
  resource_name: z.string(),
  user_id: out.id,
  unit_id: out.id,
  /** The administrator made it, and the unit's members hold it. */
  for_unit: z.boolean(),
  starts_at: out.instant,
  ends_at: out.instant,
  status: z.enum(BOOKING_STATUSES),
  cancel_until: out.instant,
  /** Given when staff cancelled it. */
  cancel_reason: z.string().nullable(),
});
export type Booking = z.infer<typeof booking>;

/** Who holds a booking, for staff. One made for a unit has no name. */
const bookingHolder = z.object({ unit_label: z.string(), user_name: z.string().nullable() });

export const staffBooking = booking.extend(bookingHolder.shape);
export type StaffBooking = z.infer<typeof staffBooking>;

export const newBooking = z.object({ resource_id: id, starts_at: instant, unit_id: id.nullish() });
export type NewBooking = z.infer<typeof newBooking>;

export const bookingsQuery = pageQuery.extend({ status: z.enum(BOOKING_STATUSES).optional() });
export type BookingsQuery = z.infer<typeof bookingsQuery>;

export const revocation = z.object({ reason: line(300) });
export type Revocation = z.infer<typeof revocation>;

export const closure = z.object({
  id: out.id,
  resource_id: out.id,
  starts_at: out.instant,
  ends_at: out.instant,
  reason: z.string(),
});
export type Closure = z.infer<typeof closure>;

export const newClosure = revocation
  .extend({ starts_at: instant, ends_at: instant })
  .refine(({ starts_at, ends_at }) => ends_at > starts_at, {
    message: 'end_before_start',
    path: ['ends_at'],
  });
export type NewClosure = z.infer<typeof newClosure>;

const slot = z.object({
  starts_at: out.instant,
  ends_at: out.instant,
  state: z.enum(SLOT_STATES),
  /** On the caller's own slots, and for staff on every booked one. */
  booking_id: out.id.optional(),
  ...bookingHolder.partial().shape,
  closure_id: out.id.optional(),
});
export type Slot = z.infer<typeof slot>;

export const slotsQuery = z.object({ from: date.optional() });

export const slotGrid = z.object({
  /** The server's clock, which decides what is past and what can be cancelled. */
  now: out.instant,
  /** How many future bookings each of the caller's units holds here. */
  quota: z.array(z.object({ unit_id: out.id, used: z.number() })),
  closures: z.array(closure),
  days: z.array(z.object({ date: out.date, slots: z.array(slot) })),
});
export type SlotGrid = z.infer<typeof slotGrid>;

export const bookingsOnHome = {
  next_booking: booking.nullable(),
  /** The caller's coming bookings that staff have cancelled. */
  cancelled_bookings: z.array(booking),
};
