import { CONTACT_BOXES, CONTACT_ROLES, type ContactBox } from '@resident/contract/contact';
import { instant, type ContactQuery, type ContactRequest, type List } from '@resident/contract/schemas';
import { sql } from 'kysely';
import { z } from 'zod';
import type { MemberCall } from '../../core/context';
import { Refusal } from '../../core/errors';
import { page, PAGE_LIMIT, readCursor } from '../../core/paging';
import { senderColumns } from './sender';

const sortKey = z.tuple([instant, z.int()]);

/** Latest message first. Without a box, everything that the caller may see. */
export async function listRequests(
  { db, property, user, roles, can }: MemberCall,
  { box, cursor }: ContactQuery,
): Promise<List<ContactRequest>> {
  if (box && box !== 'sent' && !can('answer_requests')) throw new Refusal('forbidden');
  const after = readCursor(cursor, sortKey);
  let latest = db
    .selectFrom('contact_requests')
    .selectAll()
    .where('property_id', '=', property.id)
    .orderBy('updated_at', 'desc')
    .orderBy('seq', 'desc')
    .limit(PAGE_LIMIT);
  if (after) latest = latest.where(sql<boolean>`(updated_at, seq) < (${sql.join(after)})`);

  // Each part reads one page off an index of its own, where a single `or` would sort the whole history.
  const partsOf = (wanted: ContactBox) =>
    wanted === 'sent'
      ? [latest.where('from_id', '=', user.id)]
      : CONTACT_ROLES.filter((role) => roles.includes(role)).map((role) =>
          latest
            .where('to_role', '=', role)
            .where('status', wanted === 'closed' ? '=' : '<>', sql.lit('closed')),
        );
  const parts = (box ? [box] : CONTACT_BOXES).flatMap(partsOf);

  const { rows } = await sql<ContactRequest & { seq: number }>`
    select request.*, ${sql.join(senderColumns(property.id))}
    from (${sql.join(parts, sql` union `)}) request
    order by updated_at desc, seq desc limit ${PAGE_LIMIT}`.execute(db);
  return page(rows, (row) => [row.updated_at, row.seq]);
}
