import type { MemberCall } from '../../core/context';
import { Refusal } from '../../core/errors';
import { releaseFiles } from '../files/attach-file';
import { mayDelete } from './authorship';
import { lockPost } from './read-posts';

/** Erases what the post said. Only the fact that it existed stays. */
export async function deletePost(call: MemberCall, id: string): Promise<void> {
  const post = await lockPost(call, id);
  if (!mayDelete(call, post)) throw new Refusal('forbidden');
  await call.db.deleteFrom('comments').where('post_id', '=', id).execute();
  await call.db
    .updateTable('posts')
    .set({ title: '', body: '', image_paths: [], comment_count: 0, deleted_at: call.now })
    .where('id', '=', id)
    .execute();
  await releaseFiles(call, post.image_paths);
}
