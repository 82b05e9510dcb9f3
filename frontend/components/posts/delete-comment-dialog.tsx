import { useTranslation } from 'react-i18next';
import { useDeleteComment } from '@/api/posts';
import { ConfirmWrite } from '@/components/ui/confirm-write';

export function DeleteCommentDialog({ id, onClose }: { id: string; onClose(): void }) {
  const { t } = useTranslation(['posts', 'common']);
  return (
    <ConfirmWrite
      danger
      icon="trash-2"
      title={t('deleteCommentTitle')}
      text={t('deleteCommentText')}
      confirmLabel={t('common:delete')}
      write={useDeleteComment(id)}
      onClose={onClose}
    />
  );
}
