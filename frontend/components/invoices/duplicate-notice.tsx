import type { DuplicateInvoice, Invoice } from '@resident/contract/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { InvoiceRow } from './invoice-row';
import { useInvoiceWords } from './use-invoice-words';

interface Props {
  duplicates: DuplicateInvoice[];
  /** The invoice that they resemble, once it is saved. */
  invoice?: Invoice;
  onOpen?(id: string): void;
}

export function DuplicateNotice({ duplicates, invoice, onOpen }: Props) {
  const { t } = useTranslation(['invoices', 'common']);
  const words = useInvoiceWords();
  const [comparing, setComparing] = useState(false);
  const close = () => setComparing(false);
  const [newest] = duplicates;
  if (!newest) return null;

  return (
    <>
      <Touchable onPress={() => setComparing(true)}>
        <Notice
          tone="waiting"
          text={words.likeness(newest)}
          action={
            <Text variant="label" className="-mt-1.5 text-waiting underline">
              {t('compare')}
            </Text>
          }
        />
      </Touchable>
      {comparing && (
        <Dialog icon="copy" tone="waiting" title={t('possibleDuplicate')} onClose={close}>
          {invoice && (
            <>
              <Text variant="label">{t('thisOne')}</Text>
              <InvoiceRow invoice={invoice} />
            </>
          )}
          <Text variant="label">{t('resembles')}</Text>
          {duplicates.map((other) => (
            <InvoiceRow key={other.id} invoice={other} onPress={onOpen && (() => onOpen(other.id))} />
          ))}
          <Button variant="outline" label={t('common:close')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
