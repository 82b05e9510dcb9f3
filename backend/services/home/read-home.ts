import { SETUP_STEPS, type Home } from '@resident/contract/schemas';
import type { MemberCall } from '../../core/context';
import { bookingsForHome, hasResources } from '../bookings/for-home';
import { eventsForHome } from '../events/for-home';
import { invoicesForHome } from '../invoices/for-home';
import { postsForHome } from '../posts/for-home';
import { signaturesForHome } from '../signatures/for-home';

async function setupSteps(call: MemberCall): Promise<Home['setup_steps']> {
  if (!call.can('manage_property')) return [];
  const { db, property, user } = call;
  const units = db.selectFrom('units').select('id').where('property_id', '=', property.id);
  const others = db
    .selectFrom('memberships')
    .select('id')
    .where('property_id', '=', property.id)
    .where('status', '<>', 'removed')
    .where('invited_email', '<>', user.email);
  const done = {
    ...(await db
      .selectNoFrom((eb) => [eb.exists(units).as('units'), eb.exists(others).as('members')])
      .executeTakeFirstOrThrow()),
    resources: await hasResources(call),
  };
  return SETUP_STEPS.filter((step) => !done[step]);
}

export async function readHome(call: MemberCall): Promise<Home> {
  const [bookings, events, posts, signatures, invoices, setup_steps] = await Promise.all([
    bookingsForHome(call),
    eventsForHome(call),
    postsForHome(call),
    signaturesForHome(call),
    invoicesForHome(call),
    setupSteps(call),
  ]);
  return { ...bookings, ...events, ...posts, ...signatures, ...invoices, setup_steps };
}
