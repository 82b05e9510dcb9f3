import type { NewPost, Post } from '@resident/contract/schemas';
import type { MemberCall } from '../../core/context';
import { attachImages, type ShrunkImages } from './post-images';
import { readPost } from './read-posts';

export async function createPost(
  call: MemberCall,
  { title, body, image_paths = [] }: NewPost,
  shrunk: ShrunkImages = new Map(),
): Promise<Post> {
  const { id } = await call.db
    .insertInto('posts')
    .values({
      property_id: call.property.id,
      author_id: call.user.id,
      title,
      body,
      image_paths: await attachImages(call, image_paths, shrunk),
      created_at: call.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return readPost(call, id);
}
