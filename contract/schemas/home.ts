import { z } from 'zod';
import { bookingsOnHome } from './bookings';
import { eventsOnHome } from './events';
import { invoicesOnHome } from './invoices';
import { postsOnHome } from './posts';
import { signaturesOnHome } from './signatures';

export const SETUP_STEPS = ['units', 'members', 'resources'] as const;

export const home = z.object({
  ...bookingsOnHome,
  ...eventsOnHome,
  ...postsOnHome,
  ...signaturesOnHome,
  ...invoicesOnHome,
  /** What the administrator of a new property has yet to add, in order. */
  setup_steps: z.array(z.enum(SETUP_STEPS)),
});
export type Home = z.infer<typeof home>;
