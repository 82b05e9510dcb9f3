import type { Post } from '@resident/contract/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeletePost, usePinPost } from '@/api/posts';
import { Button } from '@/components/ui/button';
import { ConfirmWrite } from '@/components/ui/confirm-write';
import { FailureNotice } from '@/components/ui/notice';
import { useProperty } from '@/lib/property';
import { useSelection } from '@/navigation/use-go';

export function PostActions({ post }: { post: Post }) {
  const { t } = useTranslation(['posts', 'common']);
  const { can } = useProperty();
  const { clear } = useSelection();
  const pin = usePinPost(post.id);
  const remove = useDeletePost(post);
  const [asking, setAsking] = useState(false);
  const togglePin = () => pin.mutate(!post.pinned);
  if (!post.can_delete) return null;
  return (
    <>
      <FailureNotice error={pin.error} onRetry={togglePin} />
      <View className="flex-row flex-wrap gap-2">
        {can('moderate') && (
          <Button
            small
            writes
            variant="outline"
            icon="bookmark"
            label={t(post.pinned ? 'unpin' : 'pin')}
            busy={pin.isPending}
            onPress={togglePin}
          />
        )}
        <Button
          small
          writes
          variant="danger"
          icon="trash-2"
          label={t('deletePost')}
          onPress={() => setAsking(true)}
        />
      </View>
      {asking && (
        <ConfirmWrite
          danger
          icon="trash-2"
          title={t('deletePostTitle')}
          text={t('deletePostText', { title: post.title })}
          confirmLabel={t('common:delete')}
          write={remove}
          doneText={t('postDeleted')}
          onDone={clear}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
