import { INVOICE_KINDS, MAX_INVOICE_NUMBER, MAX_SUPPLIER } from '@resident/contract/invoices';
import { formatKroner, readAmount } from '@resident/contract/money';
import type { InvoiceDetail } from '@resident/contract/schemas';
import { readDate, typedDate } from '@resident/contract/typed-time';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDuplicates, useEnterInvoice } from '@/api/invoices';
import { FileField } from '@/components/files/file-field';
import { AmountField } from '@/components/form/amount-field';
import { ChoiceField } from '@/components/form/choice-field';
import { DateField } from '@/components/form/date-field';
import { SubmitBar } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { Body } from '@/components/ui/body';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useDebounced } from '@/hooks/use-debounced';
import { useForm, type Form } from '@/hooks/use-form';
import { DuplicateNotice } from './duplicate-notice';
import { SupplierField } from './supplier-field';

const valuesOf = (from?: InvoiceDetail) => ({
  file_path: from?.file_path ?? '',
  sha256: from?.sha256 ?? '',
  kind: from?.kind ?? 'invoice',
  supplier: from?.supplier ?? '',
  invoice_number: from?.invoice_number ?? '',
  amount_ore: from ? formatKroner(from.amount_ore) : '',
  due_date: from ? typedDate(from.due_date) : '',
});

function EarlyWarning({ form }: { form: Form<ReturnType<typeof valuesOf>> }) {
  const {
    supplier = '',
    invoice_number = '',
    file_path,
    sha256,
  } = useWatch({ control: form.fields.control });
  const duplicates = useDuplicates({
    supplier: useDebounced(supplier.slice(0, MAX_SUPPLIER)),
    invoice_number: useDebounced(invoice_number.slice(0, MAX_INVOICE_NUMBER)),
    sha256: (file_path && sha256) || undefined,
  });
  return <DuplicateNotice duplicates={duplicates.data?.items ?? []} />;
}

interface Props {
  /** An earlier invoice to start from. */
  from?: InvoiceDetail;
  onDone(invoice: InvoiceDetail): void;
}

export function InvoiceForm({ from, onDone }: Props) {
  const { t } = useTranslation('invoices');
  const form = useForm({
    initial: valuesOf(from),
    read: { amount_ore: readAmount, due_date: readDate },
    schema: (schemas) => schemas.newInvoice,
    write: useEnterInvoice(),
    draft: `invoice-${from?.id ?? 'new'}`,
    onDone,
  });
  const kinds = INVOICE_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }));

  return (
    <>
      <Body>
        <Text variant="meta">{t('enterText')}</Text>
        <Card className="gap-4">
          <FileField
            form={form}
            name="file_path"
            label={t('file')}
            accept="any"
            onUploaded={({ sha256 }) => form.fields.setValue('sha256', sha256)}
          />
          <ChoiceField form={form} name="kind" label={t('kind')} options={kinds} />
          <SupplierField form={form} name="supplier" label={t('supplier')} />
          <TextField
            form={form}
            name="invoice_number"
            label={t('number')}
            autoCorrect={false}
            autoComplete="off"
          />
          <EarlyWarning form={form} />
          <AmountField form={form} name="amount_ore" label={t('amount')} hint={t('amountHint')} />
          <DateField form={form} name="due_date" label={t('dueDate')} />
        </Card>
      </Body>
      <SubmitBar form={form} icon="send" label={t('send')} />
    </>
  );
}
