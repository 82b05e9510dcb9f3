import { capitalise } from '@resident/contract/format';
import { formatBilled } from '@resident/contract/invoices';
import type { InvoiceDetail } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Heading, Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import { cn } from '@/lib/cn';
import { useProperty } from '@/lib/property';
import { DuplicateNotice } from './duplicate-notice';
import { STATUS_LOOK, StatusBadge } from './status-badge';
import { isOverdue, useInvoiceWords } from './use-invoice-words';

function Deciders({ invoice }: { invoice: InvoiceDetail }) {
  const { t } = useTranslation('invoices');
  const { when, together, you } = useWords();
  const { user } = useProperty();
  const others = invoice.waiting_for.filter(({ id }) => id !== user.id).map(({ name }) => name);
  const missing = others.length < invoice.waiting_for.length ? [t('you'), ...others] : others;

  return (
    <>
      {invoice.decisions.map(({ board_user_id, name, decision, decided_at }) => {
        const status = decision === 'approve' ? 'approved' : 'rejected';
        return (
          <Row
            plain
            key={board_user_id}
            title={board_user_id === user.id ? you(name) : name}
            detail={capitalise(when(decided_at))}
            trailing={<Badge label={t(`statuses.${status}`)} {...STATUS_LOOK[status]} />}
          />
        );
      })}
      {missing.length > 0 && (
        <Row
          plain
          title={together(missing)}
          detail={t('needed', { count: invoice.approvals_required - invoice.approvals })}
          trailing={<Badge label={t('waiting')} {...STATUS_LOOK.pending} />}
        />
      )}
    </>
  );
}

interface Props {
  invoice: InvoiceDetail;
  /** The title bar does not name the supplier. */
  withSupplier: boolean;
  onOpen(id: string): void;
}

export function InvoiceFacts({ invoice, withSupplier, onOpen }: Props) {
  const { t } = useTranslation('invoices');
  const words = useInvoiceWords();
  const ending = invoice.trail.find(({ step }) => step === 'rejected' || step === 'withdrawn');

  return (
    <Card>
      <View>
        {withSupplier && <Heading>{invoice.supplier}</Heading>}
        <View className="flex-row flex-wrap items-start justify-between gap-x-3 gap-y-2">
          <View className="max-w-full">
            <Text variant="figure">{formatBilled(invoice)}</Text>
            <Text variant="meta">{words.name(invoice)}</Text>
            <Text variant="meta" className={cn(isOverdue(invoice) && 'font-semibold text-bad')}>
              {words.dueInFull(invoice)}
            </Text>
          </View>
          <StatusBadge invoice={invoice} />
        </View>
      </View>
      {ending && (
        <Notice
          tone="neutral"
          icon="message-square"
          text={`${t(`steps.${ending.step}`, { name: ending.actor_name })}: ${ending.reason}`}
        />
      )}
      <DuplicateNotice invoice={invoice} duplicates={invoice.possible_duplicates} onOpen={onOpen} />
      {invoice.too_few_deciders && (
        <Notice tone="waiting" icon="users" text={t('tooFew', { required: invoice.approvals_required })} />
      )}
      <Deciders invoice={invoice} />
    </Card>
  );
}
