import { EventsScreen } from '@/screens/events/events-screen';
import { NewEventScreen } from '@/screens/events/new-event-screen';
import type { Section } from '../section';

declare module '../section' {
  interface Screens {
    Events: { id?: string } | undefined;
    NewEvent: undefined;
  }
}

export const events: Section = {
  name: 'events',
  icon: 'calendar',
  screens: {
    Events: { path: 'events/:id?', getComponent: () => EventsScreen },
    NewEvent: { path: 'events/new', getComponent: () => NewEventScreen },
  },
};
