import type { Entry } from './entry';

export const contactErrors = {
  thread_closed: {
    status: 409,
    en: 'This request has been closed. Write a new one if you need more help.',
    da: 'Henvendelsen er lukket. Skriv en ny, hvis du har brug for mere hjælp.',
  },
  thread_full: {
    status: 409,
    en: 'A request holds at most {max} messages. Continue in a new one.',
    da: 'En henvendelse kan højst have {max} beskeder. Fortsæt i en ny.',
  },
} satisfies Record<string, Entry>;
