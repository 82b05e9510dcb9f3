import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useProperty } from '@/lib/property';
import { useGo } from '@/navigation/use-go';

export function NoResources() {
  const { t } = useTranslation('bookings');
  const go = useGo();
  const manages = useProperty().can('manage_bookings');
  return (
    <EmptyState icon="clock" title={t('nothingToBook')} text={t(manages ? 'addFirst' : 'askToAdd')}>
      {manages ? (
        <Button icon="plus" label={t('addResource')} onPress={() => go.to('NewResource')} />
      ) : (
        <Button variant="outline" label={t('contactStaff')} onPress={() => go.to('Contact')} />
      )}
    </EmptyState>
  );
}
