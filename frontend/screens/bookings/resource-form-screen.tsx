import { useTranslation } from 'react-i18next';
import { useResource } from '@/api/resources';
import { ResourceForm } from '@/components/resources/resource-form';
import { NotLoadedBody } from '@/components/ui/not-loaded-body';
import { Screen } from '@/components/ui/screen';
import { useParams } from '@/navigation/section';

export function NewResourceScreen() {
  const { t } = useTranslation('bookings');
  return (
    <Screen title={t('addResource')}>
      <ResourceForm />
    </Screen>
  );
}

export function EditResourceScreen() {
  const { t } = useTranslation('bookings');
  const query = useResource(useParams<'EditResource'>().id);
  return (
    <Screen title={t('editResource')} subtitle={query.data?.name}>
      {query.data ? (
        <ResourceForm key={query.data.id} resource={query.data} />
      ) : (
        <NotLoadedBody query={query} />
      )}
    </Screen>
  );
}
