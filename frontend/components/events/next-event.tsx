import type { Home } from '@resident/contract/schemas';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/row';
import { useGo } from '@/navigation/use-go';
import { EventRow } from './event-row';

export function NextEvent({ home: { next_event: event } }: { home: Home }) {
  const { t } = useTranslation('events');
  const go = useGo();
  return event ? (
    <EventRow event={event} onPress={() => go.to('Events', { id: event.id })} />
  ) : (
    <Row icon="calendar" tone="neutral" title={t('emptyTitle')} onPress={() => go.to('Events')} />
  );
}
