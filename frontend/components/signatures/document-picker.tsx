import type { PropertyDocument } from '@resident/contract/schemas';
import { dateOf } from '@resident/contract/time';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '@/api/use-read';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchBox } from '@/components/ui/input';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { Heading } from '@/components/ui/text';
import { useDebounced } from '@/hooks/use-debounced';
import { useWords } from '@/hooks/use-words';
import { useProperty } from '@/lib/property';

type RowProps = { document: PropertyDocument } & Pick<ComponentProps<typeof Row>, 'onPress' | 'trailing'>;

export function DocumentChoice({ document, ...row }: RowProps) {
  const { t } = useTranslation('signatures');
  const words = useWords();
  const { title, unit_label: label, file_type, replaced_at, created_at } = document;
  const scope = label ? t('unit', { label }) : t('wholeProperty');
  return (
    <Row
      {...row}
      icon={file_type === 'application/pdf' ? 'file-text' : 'image'}
      title={title}
      detail={`${scope} · ${words.day(dateOf(replaced_at ?? created_at))}`}
    />
  );
}

export function DocumentPicker({ onPick }: { onPick(id: string): void }) {
  const { t } = useTranslation('signatures');
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim()) || undefined;
  const documents = usePages<PropertyDocument>(`${useProperty().path}/documents`, {
    params: { search },
    search: true,
  });
  return (
    <List
      query={documents}
      header={
        <>
          <Heading>{t('chooseDocument')}</Heading>
          <SearchBox label={t('searchDocuments')} value={typed} onChange={setTyped} />
        </>
      }
      renderItem={(document) => <DocumentChoice document={document} onPress={() => onPick(document.id)} />}
      empty={<EmptyState icon="folder" title={t('noDocuments')} text={t('noDocumentsText')} />}
    />
  );
}
