import { useTranslation } from 'react-i18next';
import { useResources } from '@/api/resources';
import { NoResources } from '@/components/bookings/no-resources';
import { Badge } from '@/components/ui/badge';
import { ActionBar } from '@/components/ui/body';
import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useBookingWords } from '@/hooks/use-booking-words';
import { useProperty } from '@/lib/property';
import { useGo } from '@/navigation/use-go';

export function ResourcesScreen() {
  const { t } = useTranslation('bookings');
  const { can } = useProperty();
  const words = useBookingWords();
  const go = useGo();
  const { data, error, refetch } = useResources();
  return (
    <Screen title={t('resources')}>
      <List
        query={{ data: data?.items, error, refetch }}
        empty={<NoResources />}
        renderItem={(resource) => (
          <Row
            icon="clock"
            tone={resource.active ? 'info' : 'neutral'}
            title={resource.name}
            detail={words.hours(resource)}
            trailing={!resource.active && <Badge tone="neutral" label={t('off')} />}
            onPress={() => go.to('Resource', { id: resource.id })}
          />
        )}
      />
      {can('manage_bookings') && Boolean(data?.items.length) && (
        <ActionBar>
          <Button icon="plus" label={t('addResource')} onPress={() => go.to('NewResource')} />
        </ActionBar>
      )}
    </Screen>
  );
}
