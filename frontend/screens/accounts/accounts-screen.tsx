import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';

export function AccountsScreen() {
  const { t } = useTranslation();
  return <Screen title={t('sections.accounts')}>{null}</Screen>;
}
