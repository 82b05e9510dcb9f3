import type { List, NewPostComment, PostComment } from '@resident/contract/schemas';
import { z } from 'zod';
import type { MemberCall } from '../../core/context';
import { notFound, Refusal } from '../../core/errors';
import { page, PAGE_LIMIT, readCursor } from '../../core/paging';
import { nameOf } from '../people';
import { mayDelete, withRights } from './authorship';
import { lockPost, readPost } from './read-posts';

const sortKey = z.tuple([z.int()]);

const countComment = ({ db }: MemberCall, postId: string, change: 1 | -1) =>
  db
    .updateTable('posts')
    .set((eb) => ({ comment_count: eb('comment_count', '+', change) }))
    .where('id', '=', postId)
    .execute();

export async function listComments(
  call: MemberCall,
  postId: string,
  cursor?: string,
): Promise<List<PostComment>> {
  const [after] = readCursor(cursor, sortKey) ?? [0];
  const rows = await call.db
    .selectFrom('comments')
    .selectAll()
    .select(nameOf('comments.author_id', call.property.id).as('author_name'))
    .where('post_id', '=', postId)
    .where('seq', '>', after)
    .orderBy('seq')
    .limit(PAGE_LIMIT)
    .execute();
  // A deleted post has no comments either, and answers as missing.
  if (rows.length === 0) await readPost(call, postId);
  return page(
    rows.map((row) => withRights(call, row)),
    (row) => [row.seq],
  );
}

export async function addComment(
  call: MemberCall,
  postId: string,
  { body }: NewPostComment,
): Promise<PostComment> {
  const { db, property, user, now } = call;
  await lockPost(call, postId);
  const comment = await db
    .insertInto('comments')
    .values({ property_id: property.id, post_id: postId, author_id: user.id, body, created_at: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  await countComment(call, postId, 1);
  return withRights(call, { ...comment, author_name: user.display_name });
}

export async function deleteComment(call: MemberCall, id: string): Promise<void> {
  const comment = await call.db
    .selectFrom('comments')
    .select(['post_id', 'author_id'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  if (!mayDelete(call, comment)) throw new Refusal('forbidden');
  await lockPost(call, comment.post_id);
  await call.db.deleteFrom('comments').where('id', '=', id).returning('id').executeTakeFirstOrThrow(notFound);
  await countComment(call, comment.post_id, -1);
}
