import { STANDARD_FOLDERS } from '@resident/contract/documents';
import type { PropertyDocument } from '@resident/contract/schemas';
import { dateOf } from '@resident/contract/time';
import { useTranslation } from 'react-i18next';
import { useWords } from '@/hooks/use-words';

export function useDocumentWords() {
  const { t } = useTranslation('documents');
  const { day } = useWords();

  function folder(name: string): string {
    const standard = STANDARD_FOLDERS.find((known) => known === name);
    return standard ? t(`folders.${standard}`) : name;
  }

  return {
    folder,
    /** `Unit 2B · Minutes · 12 January` */
    facts: ({ unit_label: label, folder: name, created_at, replaced_at }: PropertyDocument): string =>
      [label && t('unit', { label }), folder(name), day(dateOf(replaced_at ?? created_at))]
        .filter(Boolean)
        .join(' · '),
  };
}
