import type { Unit } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { useDeleteUnit, useRenameUnit } from '@/api/properties';
import { confirming } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/dialog';
import { FailureNotice } from '@/components/ui/notice';
import { useForm } from '@/hooks/use-form';
import { toast } from '@/store/toast';

export function UnitDialog({ unit, onClose }: { unit: Unit; onClose(): void }) {
  const { t } = useTranslation(['admin', 'common']);
  const remove = useDeleteUnit();
  const form = useForm({ initial: { label: unit.label }, write: useRenameUnit(unit.id), onDone: onClose });
  function onDeleted(): void {
    toast(t('unitDeleted'));
    onClose();
  }
  return (
    <ConfirmDialog
      icon="grid"
      title={t('editUnit')}
      confirmLabel={t('common:save')}
      onClose={onClose}
      {...confirming(form)}
    >
      <TextField form={form} name="label" label={t('unitLabel')} submits />
      <Button
        small
        writes
        variant="danger"
        icon="trash-2"
        label={t('deleteUnit')}
        busy={remove.isPending}
        onPress={() => remove.mutate(unit.id, { onSuccess: onDeleted })}
      />
      <FailureNotice error={remove.error} />
    </ConfirmDialog>
  );
}
