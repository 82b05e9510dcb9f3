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
    Bookings: { path: 'bookings/:view?', getComponent: () => BookingsScreen },
    Resources: { path: 'resources', getComponent: () => ResourcesScreen, can: 'oversee_bookings' },
    NewResource: { path: 'resources/new', getComponent: () => NewResourceScreen, can: 'manage_bookings' },
    Resource: { path: 'resources/:id', getComponent: () => ResourceScreen, can: 'oversee_bookings' },
    EditResource: {
      path: 'resources/:id/edit',
      getComponent: () => EditResourceScreen,
      can: 'manage_bookings',
    },
    CloseResource: {
      path: 'resources/:id/close',
      getComponent: () => CloseResourceScreen,
      can: 'oversee_bookings',
    },
  },
};
