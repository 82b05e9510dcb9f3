import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';

export function DocumentsScreen() {
  const { t } = useTranslation();
  return <Screen title={t('sections.documents')}>{null}</Screen>;
}
