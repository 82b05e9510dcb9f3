import type { InvoiceStatus } from '@resident/contract/invoices';
import type { Invoice } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/tone';

export const STATUS_LOOK: Record<InvoiceStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'waiting', icon: 'clock' },
  approved: { tone: 'good', icon: 'check' },
  rejected: { tone: 'bad', icon: 'x' },
  withdrawn: { tone: 'neutral', icon: 'corner-up-left' },
};

/** A pending invoice shows how far it has come. */
export function StatusBadge({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation('invoices');
  const { status, approvals, approvals_required: count } = invoice;
  const label = status === 'pending' ? t('progress', { approvals, count }) : t(`statuses.${status}`);
  return <Badge label={label} {...STATUS_LOOK[status]} />;
}
