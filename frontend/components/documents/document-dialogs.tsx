import type { PropertyDocument } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { useDeleteDocument, useReplaceDocumentFile, useShareDocumentAgain } from '@/api/documents';
import { FileField } from '@/components/files/file-field';
import { confirming } from '@/components/form/submit';
import { ConfirmWrite } from '@/components/ui/confirm-write';
import { ConfirmDialog } from '@/components/ui/dialog';
import { useForm } from '@/hooks/use-form';
import { toast } from '@/store/toast';

interface Props {
  item: PropertyDocument;
  onClose(): void;
}

export function ReplaceDialog({ item, onClose }: Props) {
  const { t } = useTranslation('documents');
  const form = useForm({
    initial: { file_path: '' },
    schema: (schemas) => schemas.documentFile,
    write: useReplaceDocumentFile(item.id),
    onDone() {
      toast(t('replaced'));
      onClose();
    },
  });
  return (
    <ConfirmDialog
      icon="refresh-cw"
      title={t('replace')}
      text={t('replaceText')}
      confirmLabel={t('replace')}
      onClose={onClose}
      {...confirming(form)}
    >
      <FileField form={form} name="file_path" label={t('newFile')} />
    </ConfirmDialog>
  );
}

export function DeleteDialog({ item, onClose, onDeleted }: Props & { onDeleted(): void }) {
  const { t } = useTranslation(['documents', 'common']);
  const remove = useDeleteDocument();
  return (
    <ConfirmWrite
      danger
      icon="trash-2"
      title={t('deleteTitle')}
      text={t('deleteText', { title: item.title })}
      confirmLabel={t('common:delete')}
      write={remove}
      input={item.id}
      doneText={t('deleted')}
      onDone={onDeleted}
      onClose={onClose}
    />
  );
}

export function ShareAgainDialog({ item, onClose }: Props) {
  const { t } = useTranslation('documents');
  const share = useShareDocumentAgain();
  const names = { title: item.title, label: item.unit_label };
  return (
    <ConfirmWrite
      icon="unlock"
      title={t('shareAgainTitle', names)}
      text={t('shareAgainText', names)}
      confirmLabel={t('shareAgain')}
      write={share}
      input={item.id}
      doneText={t('sharedAgain')}
      onClose={onClose}
    />
  );
}
