import type { Section } from '../section';
import { accounts } from './accounts';
import { board } from './board';
import { bookings } from './bookings';
import { contact } from './contact';
import { documents } from './documents';
import { events } from './events';
import { home } from './home';
import { invoices } from './invoices';
import { more } from './more';
import { sign } from './sign';

/** In the sidebar's order. */
export const SECTIONS: Section[] = [
  home,
  board,
  bookings,
  events,
  documents,
  sign,
  invoices,
  accounts,
  contact,
  more,
];
