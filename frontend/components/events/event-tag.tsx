import type { EventSummary } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';

const LOOKS = {
  cancelled: { tone: 'bad', icon: 'x-circle' },
  over: { tone: 'neutral', icon: 'flag' },
  ongoing: { tone: 'info', icon: 'clock' },
  joined: { tone: 'good', icon: 'check' },
  full: { tone: 'waiting', icon: 'users' },
} as const;

export type Tag = keyof typeof LOOKS;

/** The one thing most worth knowing about an event, if any. */
export function tagOf({ cancelled, phase, joined, capacity, attendee_count }: EventSummary): Tag | undefined {
  if (cancelled) return 'cancelled';
  if (phase !== 'upcoming') return phase;
  if (joined) return 'joined';
  return attendee_count === capacity ? 'full' : undefined;
}

export function EventTag({ tag, className }: { tag: Tag; className?: string }) {
  const { t } = useTranslation('events');
  return <Badge label={t(`tags.${tag}`)} className={className} {...LOOKS[tag]} />;
}
