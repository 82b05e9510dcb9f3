import { sql } from 'kysely';
import type { MemberCall } from '../../core/context';
import { withRights } from './authorship';
import { postsOnBoard } from './read-posts';

const POSTS_ON_HOME = 3;

export async function postsForHome(call: MemberCall) {
  const rows = await postsOnBoard(call)
    .orderBy('created_at', 'desc')
    .orderBy('seq', 'desc')
    .limit(sql.lit(POSTS_ON_HOME))
    .execute();
  return { posts: rows.map((row) => withRights(call, row)) };
}
