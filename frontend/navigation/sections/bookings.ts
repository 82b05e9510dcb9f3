import { BookingsScreen } from '@/screens/bookings/bookings-screen';
import { CloseResourceScreen } from '@/screens/bookings/close-resource-screen';
import { EditResourceScreen, NewResourceScreen } from '@/screens/bookings/resource-form-screen';
import { ResourceScreen } from '@/screens/bookings/resource-screen';
import { ResourcesScreen } from '@/screens/bookings/resources-screen';
import type { Section } from '../section';

declare module '../section' {
  interface Screens {
    /** `at` opens the slot of `resource` that starts then. */
    Bookings: { view?: 'mine'; resource?: string; at?: string } | undefined;
    Resources: undefined;
    NewResource: undefined;
    Resource: { id: string };
    EditResource: { id: string };
    CloseResource: { id: string };
  }
}

export const bookings: Section = {
  name: 'bookings',
  icon: 'clock',
  screens: {
    Bookings: { path: 'bookings/:view?', component: BookingsScreen },
    Resources: { path: 'resources', component: ResourcesScreen, can: 'oversee_bookings' },
    NewResource: { path: 'resources/new', component: NewResourceScreen, can: 'manage_bookings' },
    Resource: { path: 'resources/:id', component: ResourceScreen, can: 'oversee_bookings' },
    EditResource: { path: 'resources/:id/edit', component: EditResourceScreen, can: 'manage_bookings' },
    CloseResource: { path: 'resources/:id/close', component: CloseResourceScreen, can: 'oversee_bookings' },
  },
};
