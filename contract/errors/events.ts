import type { Entry } from './entry';

export const eventErrors = {
  event_full: { status: 409, en: 'Event is full.', da: 'Aktiviteten er fuldt optaget.' },
  event_closed: {
    status: 409,
    en: 'This event has already started or been cancelled.',
    da: 'Aktiviteten er allerede begyndt eller aflyst.',
  },
  event_too_long: {
    en: 'An event can last at most {days} days. Check the end date.',
    da: 'En aktivitet kan højst vare {days} dage. Tjek slutdatoen.',
  },
  event_booking_unavailable: {
    en: 'Choose one of your own coming bookings.',
    da: 'Vælg en af dine egne kommende bookinger.',
  },
} satisfies Record<string, Entry>;
