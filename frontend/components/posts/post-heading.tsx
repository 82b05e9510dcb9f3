import type { Post } from '@resident/contract/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';

/** A post's title, given as children, over its author and time. */
export function PostHeading({ post, children }: { post: Post; children: ReactNode }) {
  const { t } = useTranslation('posts');
  const { person, when } = useWords();
  return (
    <View className="gap-0.5">
      {post.pinned && <Badge icon="bookmark" label={t('pinned')} className="mb-1.5 self-start" />}
      {children}
      <Text variant="meta">{`${person(post.author_name)} · ${when(post.created_at)}`}</Text>
    </View>
  );
}
