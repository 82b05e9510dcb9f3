import { useTranslation } from 'react-i18next';
import { useDecline } from '@/api/signatures';
import { confirming } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { ConfirmDialog } from '@/components/ui/dialog';
import { useForm } from '@/hooks/use-form';
import { toast } from '@/store/toast';

export function DeclineDialog({ id, onClose }: { id: string; onClose(): void }) {
  const { t } = useTranslation('signatures');
  const form = useForm({
    initial: { reason: '' },
    schema: (schemas) => schemas.declining,
    write: useDecline(id),
    draft: `decline-${id}`,
    onDone() {
      onClose();
      toast(t('declined'));
    },
  });
  return (
    <ConfirmDialog
      danger
      icon="x"
      title={t('declineTitle')}
      text={t('declineText')}
      confirmLabel={t('decline')}
      onClose={onClose}
      {...confirming(form)}
    >
      <TextField multiline form={form} name="reason" label={t('declineReason')} hint={t('declineHint')} />
    </ConfirmDialog>
  );
}
