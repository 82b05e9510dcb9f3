import { formatBilled } from '@resident/contract/invoices';
import type { Invoice } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { RowFrame } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import { StatusBadge } from './status-badge';
import { isOverdue, useInvoiceWords } from './use-invoice-words';

const LINE = 'flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1';

interface Props {
  invoice: Invoice & { possible_duplicate?: boolean };
  selected?: boolean;
  onPress?(): void;
}

/** Amounts stand in a column of their own, so that a list can be read down. */
export function InvoiceRow({ invoice, ...frame }: Props) {
  const { t } = useTranslation('invoices');
  const words = useInvoiceWords();
  const overdue = isOverdue(invoice);
  return (
    <RowFrame {...frame} className="gap-1.5">
      <View className={LINE}>
        <Text variant="strong" className="min-w-0 shrink grow basis-[8rem]">
          {invoice.supplier}
        </Text>
        <Text variant="strong">{formatBilled(invoice)}</Text>
      </View>
      <View className={LINE}>
        <View className="shrink grow basis-[8rem]">
          <Text variant="meta">{words.name(invoice)}</Text>
          <Text variant="meta" className={cn(overdue && 'text-bad')}>
            {words.due(invoice)}
          </Text>
        </View>
        <View className="max-w-full flex-row flex-wrap gap-1.5">
          {overdue && <Badge tone="bad" label={t('overdue')} />}
          <StatusBadge invoice={invoice} />
        </View>
      </View>
      {invoice.possible_duplicate && (
        <Badge tone="waiting" icon="copy" label={t('possibleDuplicate')} className="self-start" />
      )}
    </RowFrame>
  );
}
