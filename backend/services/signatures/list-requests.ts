import type { List, SignatureQuery, SignatureRequest } from '@resident/contract/schemas';
import { sql } from 'kysely';
import { z } from 'zod';
import type { MemberCall } from '../../core/context';
import { page, PAGE_LIMIT, readCursor } from '../../core/paging';
import { requestSummaries } from './read-request';

const sortKey = z.tuple([z.int().min(0)]);

/** Newest first. */
export async function listRequests(call: MemberCall, query: SignatureQuery): Promise<List<SignatureRequest>> {
  const { db, property, user } = call;
  const { status, sha256 } = query;
  const [before] = readCursor(query.cursor, sortKey) ?? [Number.MAX_SAFE_INTEGER];

  let wanted = db
    .selectFrom('signature_requests')
    .select(['id', 'position'])
    .where('signature_requests.property_id', '=', property.id)
    .limit(PAGE_LIMIT);
  if (status === 'finished') wanted = wanted.where('signature_requests.status', '<>', sql.lit('open'));
  else if (status) wanted = wanted.where('signature_requests.status', '=', sql.lit(status));
  if (sha256) wanted = wanted.where('sha256', '=', sha256);

  // What one has sent and what one is to sign each have an index, so a page is their first pages merged.
  const newest = wanted.where('position', '<', before).orderBy('position', 'desc');
  const toSign = wanted
    .innerJoin('signatures', 'signatures.request_id', 'signature_requests.id')
    .where((eb) => eb.and({ signer_id: user.id, 'signatures.property_id': property.id }))
    .where('request_position', '<', before)
    .orderBy('request_position', 'desc');
  const found = call.can('oversee_signing')
    ? newest
    : sql`(${newest.where('created_by', '=', user.id)} union ${toSign})`;
  const ids = sql`select id from ${found} found order by position desc limit ${PAGE_LIMIT}`;

  // Sorted here: asked for an order, the planner walks all requests in it.
  const rows = await requestSummaries(call)
    .where(sql<boolean>`id = any(array(${ids}))`)
    .execute();
  rows.sort((a, b) => b.position - a.position);
  return page(rows, (row) => [row.position]);
}
