import type { NewResource, Resource, ResourceChange } from '@resident/contract/schemas';
import { slotsPerDay } from '@resident/contract/slots';
import type { MemberCall } from '../../core/context';
import { invalid } from '../../core/errors';
import { lockName } from '../../core/locks';
import { lockResource } from './find-resources';

export const MAX_RESOURCES = 200;

export async function addResource({ db, property }: MemberCall, settings: NewResource): Promise<Resource> {
  await lockName(db, `resources of ${property.id}`);
  const { count } = await db
    .selectFrom('resources')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('property_id', '=', property.id)
    .executeTakeFirstOrThrow();
  if (count >= MAX_RESOURCES) throw invalid('body', 'too_many', { max: MAX_RESOURCES });
  return db
    .insertInto('resources')
    .values({ ...settings, house_rules: settings.house_rules || null, property_id: property.id })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Bookings stay as they were made, whatever changes. */
export async function updateResource(
  call: MemberCall,
  id: string,
  change: ResourceChange,
): Promise<Resource> {
  const merged = { ...(await lockResource(call, id)), ...change };
  if (slotsPerDay(merged) === 0) throw invalid('slot_minutes', 'no_slot_fits');
  return call.db
    .updateTable('resources')
    .set({ ...change, house_rules: merged.house_rules || null })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
