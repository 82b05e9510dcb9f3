import { useTranslation } from 'react-i18next';
import { useEvents } from '@/api/events';
import { ActionBar } from '@/components/ui/body';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { useGo, useSelection } from '@/navigation/use-go';
import { EventRow } from './event-row';

export function EventList() {
  const { t } = useTranslation('events');
  const { id, select } = useSelection();
  const go = useGo();
  return (
    <>
      <List
        query={useEvents()}
        renderItem={(event) => (
          <EventRow event={event} selected={event.id === id} onPress={() => select(event.id)} />
        )}
        empty={<EmptyState icon="calendar" title={t('emptyTitle')} text={t('emptyText')} />}
      />
      <ActionBar>
        <Button
          writes
          variant={id ? 'outline' : 'primary'}
          icon="plus"
          label={t('create')}
          onPress={() => go.to('NewEvent')}
        />
      </ActionBar>
    </>
  );
}
