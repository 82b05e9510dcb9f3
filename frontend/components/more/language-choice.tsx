import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '@/api/me';
import { LanguagePills } from '@/components/auth/language-pills';
import { FailureNotice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';

/** The language belongs to the profile, since mail follows it too. */
export function LanguageChoice() {
  const { t } = useTranslation();
  const update = useUpdateProfile();
  return (
    <>
      <Row
        plain
        icon="globe"
        title={t('language')}
        trailing={<LanguagePills className="max-w-full" onChange={(locale) => update.mutate({ locale })} />}
      />
      <FailureNotice error={update.error} />
    </>
  );
}
