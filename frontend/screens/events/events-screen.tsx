import { useTranslation } from 'react-i18next';
import { EventList } from '@/components/events/event-list';
import { EventView } from '@/components/events/event-view';
import { ListDetail } from '@/components/ui/list-detail';
import { Screen } from '@/components/ui/screen';
import { useSelection } from '@/navigation/use-go';

export function EventsScreen() {
  const { t } = useTranslation(['events', 'common']);
  const { id, alone } = useSelection();
  return (
    <Screen title={t(alone ? 'event' : 'common:sections.events')}>
      <ListDetail
        list={<EventList />}
        detail={id && <EventView key={id} id={id} />}
        hint={{ icon: 'calendar', text: t('pick') }}
      />
    </Screen>
  );
}
