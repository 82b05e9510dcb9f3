import type { EventSummary, Home } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { useSavedRows } from '@/api/use-read';
import { Row } from '@/components/ui/row';
import { useNext } from '@/hooks/use-next';
import { useGo } from '@/navigation/use-go';
import { EventRow } from './event-row';

export function NextEvent({ home }: { home: Home }) {
  const { t } = useTranslation('events');
  const go = useGo();
  const saved = useSavedRows<EventSummary>('events').filter(({ cancelled }) => !cancelled);
  const event = useNext(home.next_event, saved);
  return event ? (
    <EventRow event={event} onPress={() => go.to('Events', { id: event.id })} />
  ) : (
    <Row icon="calendar" tone="neutral" title={t('emptyTitle')} onPress={() => go.to('Events')} />
  );
}
