import { z } from 'zod';
import { MAX_POST_IMAGES } from '../posts';
import { filePath, line, out, prose } from './common';

const authored = z.object({
  id: out.id,
  author_id: out.id,
  author_name: out.personName,
  body: z.string(),
  created_at: out.instant,
  can_delete: z.boolean(),
});

export const post = authored.extend({
  property_id: out.id,
  title: z.string(),
  image_paths: z.array(z.string()),
  pinned: z.boolean(),
  comment_count: z.number(),
  deleted_at: out.instant.nullable(),
});
export type Post = z.infer<typeof post>;

export const newPost = z.object({
  title: line(120),
  body: prose(5_000),
  image_paths: z.array(filePath).max(MAX_POST_IMAGES).optional(),
});
export type NewPost = z.infer<typeof newPost>;

export const postChange = z.object({ pinned: z.boolean() });

export const postComment = authored.extend({ post_id: out.id });
export type PostComment = z.infer<typeof postComment>;

export const newPostComment = z.object({ body: prose(2_000) });
export type NewPostComment = z.infer<typeof newPostComment>;

export const postsOnHome = {
  /** The three newest, pinned or not. */
  posts: z.array(post),
};
