import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';

export function SignScreen() {
  const { t } = useTranslation();
  return <Screen title={t('sections.sign')}>{null}</Screen>;
}
