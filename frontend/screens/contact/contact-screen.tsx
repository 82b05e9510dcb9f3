import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';

export function ContactScreen() {
  const { t } = useTranslation();
  return <Screen title={t('sections.contact')}>{null}</Screen>;
}
