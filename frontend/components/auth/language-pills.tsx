import type { Locale } from '@resident/contract/locale';
import { useTranslation } from 'react-i18next';
import { Pills } from '@/components/ui/pills';
import { useLocale } from '@/lib/i18n';

/** Each in its own language, so that it can be found from the other. */
const LANGUAGES = [
  { value: 'da', label: 'Dansk' },
  { value: 'en', label: 'English' },
] as const;

export function LanguagePills(props: { onChange(locale: Locale): void; className?: string }) {
  const { t } = useTranslation();
  return <Pills<Locale> label={t('language')} options={LANGUAGES} value={useLocale()} {...props} />;
}
