import type { Post } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { RowFrame } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { PostHeading } from './post-heading';

function Count({ icon, label }: { icon: IconName; label: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon name={icon} color="soft" size={16} />
      <Text variant="meta" className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function PostCard({ post, ...frame }: { post: Post; selected: boolean; onPress(): void }) {
  const { t } = useTranslation('posts');
  const images = post.image_paths.length;
  return (
    <RowFrame {...frame} className="gap-2 p-4">
      <PostHeading post={post}>
        <Text variant="strong">{post.title}</Text>
      </PostHeading>
      <Text numberOfLines={4}>{post.body.replace(/\n\s*\n/g, '\n')}</Text>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        <Count icon="message-circle" label={t('commentCount', { count: post.comment_count })} />
        {images > 0 && <Count icon="image" label={t('imageCount', { count: images })} />}
      </View>
    </RowFrame>
  );
}
