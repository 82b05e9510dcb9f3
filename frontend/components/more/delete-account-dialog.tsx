import { useTranslation } from 'react-i18next';
import { useDeleteAccount } from '@/api/me';
import { ConfirmDialog } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/notice';

export function DeleteAccountDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('more');
  const remove = useDeleteAccount();
  return (
    <ConfirmDialog
      danger
      icon="user-x"
      title={t('deleteTitle')}
      text={t('deleteText')}
      confirmLabel={t('deleteAccount')}
      busy={remove.isPending}
      error={remove.error}
      onConfirm={() => remove.mutate()}
      onClose={onClose}
    >
      <Notice text={t('deleteKeeps')} />
    </ConfirmDialog>
  );
}
