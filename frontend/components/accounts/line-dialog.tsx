import { LINE_KINDS } from '@resident/contract/accounts';
import { formatAmount, formatKroner, readAmount } from '@resident/contract/money';
import type { AccountLine, AccountLineInput, Accounts } from '@resident/contract/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeAccounts } from '@/api/accounts';
import { AmountField } from '@/components/form/amount-field';
import { ChoiceField } from '@/components/form/choice-field';
import { confirming } from '@/components/form/submit';
import { TextField } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { ConfirmWrite } from '@/components/ui/confirm-write';
import { ConfirmDialog } from '@/components/ui/dialog';
import { useForm } from '@/hooks/use-form';

export interface LineEdit {
  /** The year as it stood when the dialog opened, so that a retry sends the same and adds nothing twice. */
  accounts: Accounts;
  /** Left out for a new line. */
  line?: AccountLine;
}

type Props = LineEdit & { onClose(): void };

export function LineDialog({ accounts, line, onClose }: Props) {
  const { t } = useTranslation(['accounts', 'common']);
  const { lines } = accounts;
  const [deleting, setDeleting] = useState(false);
  const remove = useChangeAccounts(accounts, (_: void) => ({
    lines: lines.filter((other) => other !== line),
  }));
  const form = useForm({
    initial: {
      kind: (line ?? lines.at(-1))?.kind ?? 'income',
      category: line?.category ?? '',
      amount_ore: line ? formatKroner(line.amount_ore) : '',
    },
    read: { amount_ore: readAmount },
    schema: (schemas) => schemas.accountLineInput,
    write: useChangeAccounts(accounts, (input: AccountLineInput) => ({
      lines: line ? lines.map((other) => (other === line ? input : other)) : [...lines, input],
    })),
    onDone: onClose,
  });

  if (line && deleting) {
    return (
      <ConfirmWrite
        danger
        icon="trash-2"
        title={t('deleteTitle')}
        text={`${line.category}: ${formatAmount(line.amount_ore)}`}
        confirmLabel={t('common:delete')}
        write={remove}
        onDone={onClose}
        onClose={() => setDeleting(false)}
      />
    );
  }
  const kinds = LINE_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }));
  return (
    <ConfirmDialog
      title={t(line ? 'editLine' : 'addLine')}
      confirmLabel={t('common:save')}
      onClose={onClose}
      {...confirming(form)}
    >
      <ChoiceField form={form} name="kind" label={t('kind')} options={kinds} />
      <TextField form={form} name="category" label={t('category')} submits />
      <AmountField form={form} name="amount_ore" label={t('amount')} />
      {line && (
        <Button
          writes
          small
          variant="danger"
          icon="trash-2"
          label={t('deleteLine')}
          onPress={() => setDeleting(true)}
        />
      )}
    </ConfirmDialog>
  );
}
