import { instant, type List, type Post } from '@resident/contract/schemas';
import { sql } from 'kysely';
import { z } from 'zod';
import type { MemberCall } from '../../core/context';
import { notFound } from '../../core/errors';
import { page, PAGE_LIMIT, readCursor } from '../../core/paging';
import { nameOf } from '../people';
import { withRights } from './authorship';

const sortKey = z.tuple([z.boolean(), instant, z.int()]);

export const postsOnBoard = ({ db, property }: MemberCall) =>
  db
    .selectFrom('posts')
    .selectAll()
    .select(nameOf('posts.author_id', property.id).as('author_name'))
    .where('property_id', '=', property.id)
    .where('deleted_at', 'is', null);

export async function listPosts(call: MemberCall, cursor?: string): Promise<List<Post>> {
  const after = readCursor(cursor, sortKey);
  let query = postsOnBoard(call);
  if (after) query = query.where(sql<boolean>`(pinned, created_at, seq) < (${sql.join(after)})`);
  const rows = await query
    .orderBy('pinned', 'desc')
    .orderBy('created_at', 'desc')
    .orderBy('seq', 'desc')
    .limit(PAGE_LIMIT)
    .execute();
  return page(
    rows.map((row) => withRights(call, row)),
    (row) => [row.pinned, row.created_at, row.seq],
  );
}

export async function readPost(call: MemberCall, id: string): Promise<Post> {
  return withRights(call, await postsOnBoard(call).where('id', '=', id).executeTakeFirstOrThrow(notFound));
}

/** Whatever changes a post or its comments takes this first, so nothing is added to a post being deleted. */
export const lockPost = ({ db }: MemberCall, id: string) =>
  db
    .selectFrom('posts')
    .select(['author_id', 'image_paths'])
    .where('id', '=', id)
    .where('deleted_at', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
