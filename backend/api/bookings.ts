import { booking, bookingsQuery, listOf, newBooking, revocation } from '@resident/contract/schemas';
import { propertyOf } from '../core/access';
import { memberRoute } from '../core/http/route';
import { cancelBooking, revokeBooking } from '../services/bookings/cancel-booking';
import { createBooking } from '../services/bookings/create-booking';
import { exportCalendar } from '../services/bookings/export-calendar';
import { listOwnBookings } from '../services/bookings/find-bookings';

export const bookingRoutes = [
  memberRoute({
    method: 'POST',
    url: '/bookings',
    summary: 'Book a slot',
    can: 'take_part',
    body: newBooking,
    in: ({ body }) => propertyOf('resources', body.resource_id),
    status: 201,
    response: booking,
    handle: (call, { body }) => createBooking(call, body),
  }),
  memberRoute({
    method: 'GET',
    url: '/properties/:id/bookings',
    summary: 'The caller’s unfinished bookings: the active ones, or those that staff cancelled',
    can: 'take_part',
    in: 'properties',
    query: bookingsQuery,
    response: listOf(booking),
    handle: (call, { query }) => listOwnBookings(call, query),
  }),
  memberRoute({
    method: 'DELETE',
    url: '/bookings/:id',
    summary: 'Cancel one’s own booking, before its cut-off',
    can: 'take_part',
    in: 'bookings',
    handle: (call, { id }) => cancelBooking(call, id),
  }),
  memberRoute({
    method: 'POST',
    url: '/bookings/:id/revoke',
    summary: 'Cancel anyone’s booking, with a reason',
    can: 'manage_bookings',
    in: 'bookings',
    body: revocation,
    response: booking,
    handle: (call, { id, body }) => revokeBooking(call, id, body.reason),
  }),
  memberRoute({
    method: 'GET',
    url: '/bookings/:id/calendar.ics',
    summary: 'A booking as a calendar entry',
    can: 'take_part',
    in: 'bookings',
    produces: 'text/calendar',
    handle: (call, { id }) => exportCalendar(call, id),
  }),
];
