import { capitalise } from '@resident/contract/format';
import { formatBilled, type TrailStep } from '@resident/contract/invoices';
import type { InvoiceDetail } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Heading, Text } from '@/components/ui/text';
import type { Tone } from '@/components/ui/tone';
import { useWords } from '@/hooks/use-words';
import { STATUS_LOOK, StatusBadge } from './status-badge';
import { useInvoiceWords } from './use-invoice-words';

const STEP_LOOK: Record<TrailStep, { tone: Tone; icon: IconName }> = {
  entered: { tone: 'info', icon: 'file-plus' },
  approval: STATUS_LOOK.approved,
  approved: { tone: 'good', icon: 'check-circle' },
  rejected: STATUS_LOOK.rejected,
  withdrawn: STATUS_LOOK.withdrawn,
};

export function PreviousInvoices({ invoice, onOpen }: { invoice: InvoiceDetail; onOpen(id: string): void }) {
  const { t } = useTranslation('invoices');
  const words = useInvoiceWords();
  return (
    <Card>
      <Heading>{t('previous', { supplier: invoice.supplier })}</Heading>
      {invoice.previous_invoices.length === 0 && <Text variant="meta">{t('noPrevious')}</Text>}
      {invoice.previous_invoices.map((earlier) => (
        <Row
          plain
          key={earlier.id}
          title={formatBilled(earlier)}
          detail={`${words.name(earlier)}\n${words.due(earlier)}`}
          trailing={<StatusBadge invoice={earlier} />}
          onPress={() => onOpen(earlier.id)}
        />
      ))}
    </Card>
  );
}

export function InvoiceTrail({ invoice }: { invoice: InvoiceDetail }) {
  const { t } = useTranslation('invoices');
  const words = useWords();
  return (
    <Card>
      <Heading>{t('trail')}</Heading>
      {invoice.trail.map(({ step, actor_name, reason, created_at }, index) => (
        <Row
          plain
          key={index}
          title={t(`steps.${step}`, { name: actor_name })}
          detail={[capitalise(words.moment(created_at)), reason].filter(Boolean).join('\n')}
          {...STEP_LOOK[step]}
        />
      ))}
    </Card>
  );
}
