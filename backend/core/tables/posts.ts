import type { Generated } from 'kysely';
import type { Instant } from './columns';

interface Authored {
  id: Generated<string>;
  /** Orders rows that were written in the same millisecond. */
  seq: Generated<number>;
  property_id: string;
  author_id: string;
  body: string;
  created_at: Instant;
}

export interface PostTables {
  posts: Authored & {
    title: string;
    image_paths: Generated<string[]>;
    pinned: Generated<boolean>;
    /** Kept with each comment written or deleted, so that a page of posts counts nothing. */
    comment_count: Generated<number>;
    deleted_at: Instant | null;
  };
  comments: Authored & { post_id: string };
}
