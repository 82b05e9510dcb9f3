import type { Home, Post } from '@resident/contract/schemas';
import { dateOf } from '@resident/contract/time';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { useWords } from '@/hooks/use-words';
import { useGo } from '@/navigation/use-go';

export function NewestPosts({ home: { posts } }: { home: Home }) {
  const { t } = useTranslation('posts');
  const { person, day } = useWords();
  const go = useGo();
  const about = ({ author_name, created_at, comment_count: count }: Post) =>
    [person(author_name), day(dateOf(created_at)), ...(count > 0 ? [t('commentCount', { count })] : [])].join(
      ' · ',
    );

  if (posts.length === 0) {
    return <Row icon="message-square" tone="neutral" title={t('empty')} onPress={() => go.to('Board')} />;
  }
  return (
    <Card>
      {posts.map((post) => (
        <Row
          key={post.id}
          plain
          title={post.title}
          detail={about(post)}
          trailing={post.pinned && <Badge label={t('pinned')} />}
          onPress={() => go.to('Board', { id: post.id })}
        />
      ))}
    </Card>
  );
}
