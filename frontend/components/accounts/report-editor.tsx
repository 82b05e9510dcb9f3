import type { Accounts, AccountsInput } from '@resident/contract/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeAccounts } from '@/api/accounts';
import { FileField } from '@/components/files/file-field';
import { confirming } from '@/components/form/submit';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmWrite } from '@/components/ui/confirm-write';
import { ACTION, Actions, ConfirmDialog } from '@/components/ui/dialog';
import { Row } from '@/components/ui/row';
import { useForm } from '@/hooks/use-form';
import { toast } from '@/store/toast';

interface DialogProps {
  accounts: Accounts;
  onClose(): void;
}

function UploadDialog({ accounts, onClose }: DialogProps) {
  const { t } = useTranslation(['accounts', 'common']);
  const form = useForm({
    initial: { report_path: '' },
    schema: (schemas) => schemas.accountsInput.pick({ report_path: true }),
    write: useChangeAccounts(accounts, (change: Pick<AccountsInput, 'report_path'>) => change),
    onDone() {
      toast(t('common:saved'));
      onClose();
    },
  });
  return (
    <ConfirmDialog
      title={t('report', { year: accounts.year })}
      confirmLabel={t('common:save')}
      onClose={onClose}
      {...confirming(form)}
    >
      <FileField form={form} name="report_path" label={t('reportFile')} accept="pdf" />
    </ConfirmDialog>
  );
}

function RemoveDialog({ accounts, onClose }: DialogProps) {
  const { t } = useTranslation('accounts');
  const remove = useChangeAccounts(accounts, (_: void) => ({ report_path: null }));
  return (
    <ConfirmWrite
      danger
      icon="trash-2"
      title={t('removeTitle')}
      text={t('removeText')}
      confirmLabel={t('removeReport')}
      onClose={onClose}
      write={remove}
    />
  );
}

export function ReportEditor({ accounts }: { accounts: Accounts }) {
  const { t } = useTranslation('accounts');
  const [dialog, setDialog] = useState<'upload' | 'remove'>();
  const close = () => setDialog(undefined);
  const uploaded = accounts.report_path !== null;
  return (
    <Card>
      <Row
        plain
        icon="file-text"
        tone={uploaded ? 'good' : 'neutral'}
        title={t('report', { year: accounts.year })}
        detail={t(uploaded ? 'hasReport' : 'noReport')}
      />
      <Actions>
        <Button
          writes
          small
          variant="outline"
          label={t(uploaded ? 'replaceReport' : 'uploadReport')}
          onPress={() => setDialog('upload')}
          className={ACTION}
        />
        {uploaded && (
          <Button
            writes
            small
            variant="danger"
            label={t('removeReport')}
            onPress={() => setDialog('remove')}
            className={ACTION}
          />
        )}
      </Actions>
      {dialog === 'upload' && <UploadDialog accounts={accounts} onClose={close} />}
      {dialog === 'remove' && <RemoveDialog accounts={accounts} onClose={close} />}
    </Card>
  );
}
