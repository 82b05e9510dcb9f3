import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';

export function InvoicesScreen() {
  const { t } = useTranslation();
  return <Screen title={t('sections.invoices')}>{null}</Screen>;
}
