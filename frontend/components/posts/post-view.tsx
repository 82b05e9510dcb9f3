import type { Post } from '@resident/contract/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useComments, usePost } from '@/api/posts';
import { Photos } from '@/components/files/photos';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { List } from '@/components/ui/list';
import { MessageCard } from '@/components/ui/message-card';
import { NotLoadedBody } from '@/components/ui/not-loaded-body';
import { Heading, Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import { isTransient } from '@/lib/failure';
import { CommentForm } from './comment-form';
import { DeleteCommentDialog } from './delete-comment-dialog';
import { PostActions } from './post-actions';
import { PostHeading } from './post-heading';

function WholePost({ post }: { post: Post }) {
  return (
    <Card>
      <PostHeading post={post}>
        <Heading>{post.title}</Heading>
      </PostHeading>
      <Text selectable>{post.body}</Text>
      {post.image_paths.length > 0 && <Photos paths={post.image_paths} />}
      <PostActions post={post} />
    </Card>
  );
}

export function PostView({ id }: { id: string }) {
  const { t } = useTranslation('posts');
  const { person } = useWords();
  const post = usePost(id);
  const comments = useComments(id);
  const [deleting, setDeleting] = useState<string>();

  // A saved copy stands in while offline, but not for a post that has been deleted.
  if (!post.data || (post.error && !isTransient(post.error))) {
    return <NotLoadedBody query={post} />;
  }
  return (
    <>
      <List
        query={comments}
        header={
          <>
            <WholePost post={post.data} />
            <Heading className="mt-2">{t('comments')}</Heading>
          </>
        }
        renderItem={(comment) => (
          <MessageCard
            message={comment}
            action={
              comment.can_delete && (
                <Button
                  iconOnly
                  writes
                  variant="ghost"
                  icon="trash-2"
                  label={t('deleteComment', { name: person(comment.author_name) })}
                  onPress={() => setDeleting(comment.id)}
                />
              )
            }
          />
        )}
        empty={<Text className="text-soft">{t('noComments')}</Text>}
        footer={<CommentForm postId={id} />}
      />
      {deleting && <DeleteCommentDialog id={deleting} onClose={() => setDeleting(undefined)} />}
    </>
  );
}
