import { formatBilled } from '@resident/contract/invoices';
import type { InvoiceDetail } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { useDecide, useWithdraw } from '@/api/invoices';
import { confirming } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { ConfirmDialog } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useForm, type Form } from '@/hooks/use-form';
import { STATUS_LOOK } from './status-badge';
import { useInvoiceWords } from './use-invoice-words';

interface Props {
  invoice: InvoiceDetail;
  onClose(): void;
  onDone(changed: InvoiceDetail): void;
}

export function ApproveDialog({ invoice, onClose, onDone }: Props) {
  const { t } = useTranslation('invoices');
  const words = useInvoiceWords();
  const form = useForm({ initial: { decision: 'approve' }, write: useDecide(invoice.id), onDone });
  const [duplicate] = invoice.possible_duplicates;
  return (
    <ConfirmDialog
      icon="check"
      title={t('approveTitle', { amount: formatBilled(invoice) })}
      text={`${invoice.supplier}\n${words.name(invoice)}`}
      confirmLabel={t('approve')}
      onClose={onClose}
      {...confirming(form)}
    >
      {duplicate && <Notice tone="waiting" text={words.likeness(duplicate)} />}
      <Text variant="meta" className="text-center">
        {t(invoice.approvals + 1 === invoice.approvals_required ? 'approveFinal' : 'approveNotFinal')}
      </Text>
    </ConfirmDialog>
  );
}

function ReasonDialog(props: Props & { action: 'reject' | 'withdraw'; form: Form<{ reason: string }> }) {
  const { invoice, action, form, onClose } = props;
  const { t } = useTranslation('invoices');
  const words = useInvoiceWords();
  return (
    <ConfirmDialog
      danger
      icon={STATUS_LOOK[action === 'reject' ? 'rejected' : 'withdrawn'].icon}
      title={t(`${action}Title`, { amount: formatBilled(invoice) })}
      text={`${invoice.supplier}\n${words.name(invoice)}`}
      confirmLabel={t(action)}
      onClose={onClose}
      {...confirming(form)}
    >
      <TextField multiline form={form} name="reason" label={t('reason')} hint={t(`${action}Hint`)} />
    </ConfirmDialog>
  );
}

export function RejectDialog(props: Props) {
  const form = useForm({
    initial: { reason: '' },
    toInput: ({ reason }) => ({ decision: 'reject', reason }),
    schema: (schemas) => schemas.newInvoiceDecision,
    write: useDecide(props.invoice.id),
    draft: `reject-${props.invoice.id}`,
    onDone: props.onDone,
  });
  return <ReasonDialog {...props} action="reject" form={form} />;
}

export function WithdrawDialog(props: Props) {
  const form = useForm({
    initial: { reason: '' },
    schema: (schemas) => schemas.invoiceWithdrawal,
    write: useWithdraw(props.invoice.id),
    draft: `withdraw-${props.invoice.id}`,
    onDone: props.onDone,
  });
  return <ReasonDialog {...props} action="withdraw" form={form} />;
}
