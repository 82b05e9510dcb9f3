import { BookingsScreen } from '@/screens/bookings/bookings-screen';
import type { Section } from '../section';

declare module '../section' {
  interface Screens {
    Bookings: { id?: string } | undefined;
  }
}

export const bookings: Section = {
  name: 'bookings',
  icon: 'clock',
  screens: { Bookings: { path: 'bookings/:id?', component: BookingsScreen } },
};
