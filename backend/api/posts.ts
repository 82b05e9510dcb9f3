import {
  listOf,
  newPost,
  newPostComment,
  pageQuery,
  post,
  postChange,
  postComment,
} from '@resident/contract/schemas';
import { memberRoute } from '../core/http/route';
import { addComment, deleteComment, listComments } from '../services/posts/comments';
import { createPost } from '../services/posts/create-post';
import { deletePost } from '../services/posts/delete-post';
import { pinPost } from '../services/posts/pin-post';
import { shrinkImages } from '../services/posts/post-images';
import { listPosts, readPost } from '../services/posts/read-posts';

export const postRoutes = [
  memberRoute({
    method: 'GET',
    url: '/properties/:id/posts',
    summary: 'List posts: pinned first, then newest',
    can: 'take_part',
    in: 'properties',
    query: pageQuery,
    response: listOf(post),
    handle: (call, { query }) => listPosts(call, query.cursor),
  }),
  memberRoute({
    method: 'POST',
    url: '/properties/:id/posts',
    summary: 'Write a post',
    can: 'take_part',
    in: 'properties',
    body: newPost,
    status: 201,
    response: post,
    prepare: (call, { body }) => shrinkImages(call, body.image_paths),
    handle: (call, { body }, shrunk) => createPost(call, body, shrunk),
  }),
  memberRoute({
    method: 'GET',
    url: '/posts/:id',
    summary: 'Read a post',
    can: 'take_part',
    in: 'posts',
    response: post,
    handle: (call, { id }) => readPost(call, id),
  }),
  memberRoute({
    method: 'PATCH',
    url: '/posts/:id',
    summary: 'Pin or unpin a post',
    can: 'moderate',
    in: 'posts',
    body: postChange,
    response: post,
    handle: (call, { id, body }) => pinPost(call, id, body.pinned),
  }),
  memberRoute({
    method: 'DELETE',
    url: '/posts/:id',
    summary: 'Delete a post, as its author or staff',
    can: 'take_part',
    in: 'posts',
    handle: (call, { id }) => deletePost(call, id),
  }),
  memberRoute({
    method: 'GET',
    url: '/posts/:id/comments',
    summary: 'List a post’s comments, oldest first',
    can: 'take_part',
    in: 'posts',
    query: pageQuery,
    response: listOf(postComment),
    handle: (call, { id, query }) => listComments(call, id, query.cursor),
  }),
  memberRoute({
    method: 'POST',
    url: '/posts/:id/comments',
    summary: 'Comment on a post',
    can: 'take_part',
    in: 'posts',
    body: newPostComment,
    status: 201,
    response: postComment,
    handle: (call, { id, body }) => addComment(call, id, body),
  }),
  memberRoute({
    method: 'DELETE',
    url: '/comments/:id',
    summary: 'Delete a comment, as its author or staff',
    can: 'take_part',
    in: 'comments',
    handle: (call, { id }) => deleteComment(call, id),
  }),
];
