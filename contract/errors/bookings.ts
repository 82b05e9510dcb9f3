import type { Entry } from './entry';

export const bookingErrors = {
  slot_taken: { status: 409, en: 'This slot was just taken.', da: 'En anden har lige booket tiden.' },
  limit: {
    status: 409,
    en: 'The unit has reached its limit of future bookings here ({max}). Use or cancel one before booking again.',
    da: 'Boligen har nået grænsen for kommende bookinger her ({max}). Brug eller aflys en booking, før du booker igen.',
  },
  cutoff: {
    status: 409,
    en: 'It is too late to cancel. The cut-off has passed, so the booking stands.',
    da: 'Det er for sent at aflyse. Fristen er udløbet, så bookingen gælder stadig.',
  },
  resource_closed: {
    status: 409,
    en: 'It is closed at that time. Choose another slot.',
    da: 'Der er lukket på det tidspunkt. Vælg en anden tid.',
  },
  booking_over: { status: 409, en: 'This booking is already over.', da: 'Bookingen er allerede slut.' },
  not_a_slot: {
    en: 'No slot starts at that time. Choose one of the slots shown.',
    da: 'Ingen tid begynder på det tidspunkt. Vælg en af de viste tider.',
  },
  slot_started: {
    en: 'That slot has already started. Choose a later one.',
    da: 'Tiden er allerede begyndt. Vælg en senere.',
  },
  beyond_window: {
    en: 'You can only book within the coming {days} days.',
    da: 'Du kan kun booke inden for de kommende {days} dage.',
  },
  booking_needs_unit: {
    en: 'Choose the unit that the booking is for.',
    da: 'Vælg den bolig, bookingen er til.',
  },
  booker_has_no_unit: {
    en: 'A booking belongs to a unit, and you have none. Ask your administrator.',
    da: 'En booking hører til en bolig, og du er ikke tilknyttet nogen. Spørg jeres administrator.',
  },
  no_slot_fits: {
    en: 'A slot this long does not fit inside the opening hours.',
    da: 'Der er ikke plads til så lang en tid inden for åbningstiden.',
  },
  closure_over: { en: 'The end must be in the future.', da: 'Sluttidspunktet skal ligge i fremtiden.' },
} satisfies Record<string, Entry>;
