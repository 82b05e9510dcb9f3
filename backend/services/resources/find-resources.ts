import type { Resource } from '@resident/contract/schemas';
import type { MemberCall } from '../../core/context';
import { notFound } from '../../core/errors';

/** Only staff see those that are switched off. */
export function listResources({ db, property, can }: MemberCall): Promise<Resource[]> {
  return db
    .selectFrom('resources')
    .selectAll()
    .where('property_id', '=', property.id)
    .$if(!can('oversee_bookings'), (query) => query.where('active', '=', true))
    .orderBy('position')
    .execute();
}

/**
 * Bookings, closures and edits of one resource queue here. The exclusion constraint alone would not do:
 * it cannot guard a unit's limit, and concurrent inserts deadlock under it.
 */
export function lockResource({ db }: MemberCall, id: string): Promise<Resource> {
  return db
    .selectFrom('resources')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}
