import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';

export function BookingsScreen() {
  const { t } = useTranslation();
  return <Screen title={t('sections.bookings')}>{null}</Screen>;
}
