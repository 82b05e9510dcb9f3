import type { SignatureRequest, SignatureRequestStatus } from '@resident/contract/schemas';
import { dateOf } from '@resident/contract/time';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/tone';
import { useWords } from '@/hooks/use-words';

export const STATUS_LOOK: Record<SignatureRequestStatus, { tone: Tone; icon: IconName }> = {
  open: { tone: 'waiting', icon: 'clock' },
  completed: { tone: 'good', icon: 'check' },
  declined: { tone: 'bad', icon: 'x' },
  expired: { tone: 'neutral', icon: 'clock' },
  withdrawn: { tone: 'neutral', icon: 'corner-up-left' },
};

/** Where a request stands, in a word or two and as a badge's look. */
export function useRequestStatus(): (request: SignatureRequest) => ComponentProps<typeof Badge> {
  const { t } = useTranslation('signatures');
  return ({ status, replaced, signed_count: signed, signer_count: count }) => {
    if (status !== 'open') return { ...STATUS_LOOK[status], label: t(`status.${status}`) };
    if (replaced) return { tone: 'bad', icon: 'alert-triangle', label: t('replaced') };
    return { ...STATUS_LOOK.open, label: t('progress', { signed, count }) };
  };
}

export function RequestBadge({ request }: { request: SignatureRequest }) {
  return <Badge {...useRequestStatus()(request)} />;
}

/** The date that matters: the deadline while a request is open, and afterwards the day it ended. */
export function useRequestDate(): (request: SignatureRequest) => string {
  const { t } = useTranslation('signatures');
  const words = useWords();
  return ({ closed_at, expires_at, can_sign }) =>
    closed_at
      ? t('ended', { day: words.day(dateOf(closed_at)) })
      : t(can_sign ? 'signBy' : 'deadline', { day: words.day(dateOf(expires_at)) });
}
