import type { NewPost, NewPostComment, Post, PostComment } from '@resident/contract/schemas';
import { useQueryClient } from '@tanstack/react-query';
import { useProperty } from '@/lib/property';
import { keyOf, usePages, useRead, useSavedRows } from './use-read';
import { useWrite } from './use-write';

export const usePosts = () => usePages<Post>(`${useProperty().path}/posts`);

/** Its row on the board stands in until the answer comes. */
export function usePost(id: string) {
  const { data, error, refetch } = useRead<Post>(`/posts/${id}`);
  const listed = useSavedRows<Post>('posts').find((post) => post.id === id);
  return { data: data ?? listed, error, refetch };
}

export const useComments = (postId: string) => usePages<PostComment>(`/posts/${postId}/comments`);

export function useCreatePost() {
  const { path } = useProperty();
  return useWrite((input: NewPost, send) => send<Post>('POST', `${path}/posts`, input));
}

export const usePinPost = (id: string) =>
  useWrite((pinned: boolean, send) => send<Post>('PATCH', `/posts/${id}`, { pinned }));

/** The device's own copy goes too. */
export function useDeletePost({ id, property_id }: Post) {
  const queries = useQueryClient();
  return useWrite(async (_, send) => {
    await send('DELETE', `/posts/${id}`);
    for (const path of [`/posts/${id}`, `/posts/${id}/comments`]) {
      queries.removeQueries({ queryKey: keyOf(property_id, path) });
    }
  });
}

export const useAddComment = (postId: string) =>
  useWrite((input: NewPostComment, send) => send<PostComment>('POST', `/posts/${postId}/comments`, input));

export const useDeleteComment = (id: string) => useWrite((_, send) => send('DELETE', `/comments/${id}`));
