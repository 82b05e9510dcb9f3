import type { Post } from '@resident/contract/schemas';
import type { MemberCall } from '../../core/context';
import { readPost } from './read-posts';

export async function pinPost(call: MemberCall, id: string, pinned: boolean): Promise<Post> {
  await call.db.updateTable('posts').set({ pinned }).where('id', '=', id).execute();
  return readPost(call, id);
}
