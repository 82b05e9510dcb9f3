import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';

export function BoardScreen() {
  const { t } = useTranslation();
  return <Screen title={t('sections.board')}>{null}</Screen>;
}
