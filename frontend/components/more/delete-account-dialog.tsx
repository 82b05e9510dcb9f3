import { useTranslation } from 'react-i18next';
import { useDeleteAccount } from '@/api/me';
import { ConfirmWrite } from '@/components/ui/confirm-write';
import { Notice } from '@/components/ui/notice';

export function DeleteAccountDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('more');
  const remove = useDeleteAccount();
  return (
    <ConfirmWrite
      danger
      icon="user-x"
      title={t('deleteTitle')}
      text={t('deleteText')}
      confirmLabel={t('deleteAccount')}
      write={remove}
      onClose={onClose}
    >
      <Notice text={t('deleteKeeps')} />
    </ConfirmWrite>
  );
}
