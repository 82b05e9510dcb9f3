import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';

export function EventsScreen() {
  const { t } = useTranslation();
  return <Screen title={t('sections.events')}>{null}</Screen>;
}
