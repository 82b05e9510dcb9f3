import { useTranslation } from 'react-i18next';
import { usePosts } from '@/api/posts';
import { ActionBar } from '@/components/ui/body';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { useGo, useSelection } from '@/navigation/use-go';
import { PostCard } from './post-card';

export function PostList() {
  const { t } = useTranslation('posts');
  const { id, select } = useSelection();
  const go = useGo();
  return (
    <>
      <List
        query={usePosts()}
        renderItem={(post) => (
          <PostCard post={post} selected={post.id === id} onPress={() => select(post.id)} />
        )}
        empty={<EmptyState icon="message-square" title={t('empty')} />}
      />
      <ActionBar>
        <Button
          writes
          variant={id ? 'outline' : 'primary'}
          icon="plus"
          label={t('newPost')}
          onPress={() => go.to('NewPost')}
        />
      </ActionBar>
    </>
  );
}
