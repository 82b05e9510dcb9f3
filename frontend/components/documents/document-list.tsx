import { DOCUMENT_SCOPES, STANDARD_FOLDERS } from '@resident/contract/documents';
import type { PropertyDocument } from '@resident/contract/schemas';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentFolders, useSavedState, type DocumentFilter, type useDocuments } from '@/api/documents';
import { preparePdfPages } from '@/components/files/viewer/pdf-pages';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchBox } from '@/components/ui/input';
import { List } from '@/components/ui/list';
import { Pills } from '@/components/ui/pills';
import { Row } from '@/components/ui/row';
import { Segments } from '@/components/ui/segments';
import { useProperty } from '@/lib/property';
import { useDocumentWords } from './use-document-words';

interface Filtering {
  filter: DocumentFilter;
  onFilter(filter: DocumentFilter): void;
}

function Filters({ filter, onFilter }: Filtering) {
  const { t } = useTranslation('documents');
  const words = useDocumentWords();
  const isStaff = useProperty().can('manage_documents');
  const inUse = useDocumentFolders().data?.items.filter((folder) => folder.property_wide) ?? [];
  const folders = [...new Set([...STANDARD_FOLDERS, ...inUse.map(({ name }) => name)])];
  return (
    <>
      <Segments
        label={t('title')}
        options={DOCUMENT_SCOPES.map((value) => ({
          value,
          label: t(`scopes.${value === 'mine' && isStaff ? 'units' : value}`),
        }))}
        value={filter.scope}
        onChange={(scope) => onFilter({ scope })}
      />
      <SearchBox
        label={t(isStaff && filter.scope === 'mine' ? 'searchTitleOrUnit' : 'searchTitle')}
        value={filter.search ?? ''}
        onChange={(search) => onFilter({ ...filter, search: search || undefined })}
      />
      {filter.scope === 'property' && (
        <Pills
          scroll={folders.length > 7}
          label={t('form.folder')}
          options={[
            { value: undefined, label: t('allFolders') },
            ...folders.map((value) => ({ value, label: words.folder(value) })),
          ]}
          value={filter.folder}
          onChange={(folder) => onFilter({ ...filter, folder })}
        />
      )}
    </>
  );
}

function NoDocuments({ filter, onUpload }: { filter: DocumentFilter; onUpload(): void }) {
  const { t } = useTranslation('documents');
  const isStaff = useProperty().can('manage_documents');
  if (filter.search) return <EmptyState icon="search" tone="neutral" title={t('empty.search')} />;
  const what = filter.folder ? 'folder' : filter.scope === 'mine' && isStaff ? 'units' : filter.scope;
  return (
    <EmptyState
      icon="folder"
      title={t(`empty.${what}`)}
      text={t(isStaff ? 'empty.forStaff' : 'empty.forResidents')}
    >
      {isStaff && <Button writes icon="upload" label={t('uploadDocument')} onPress={onUpload} />}
    </EmptyState>
  );
}

interface Props extends Filtering {
  documents: ReturnType<typeof useDocuments>;
  selectedId?: string;
  onSelect(id: string): void;
  onUpload(): void;
}

export function DocumentList({ documents, selectedId, onSelect, onUpload, ...filtering }: Props) {
  const { t } = useTranslation('documents');
  const words = useDocumentWords();
  const savedState = useSavedState();
  useEffect(() => preparePdfPages(), []);

  function savedBadge(item: PropertyDocument) {
    const state = savedState(item);
    if (state === 'earlier') return <Badge icon="refresh-cw" label={t('newVersion')} />;
    return state && <Badge tone="good" icon="check" label={t('saved')} />;
  }

  return (
    <List
      query={documents}
      header={<Filters {...filtering} />}
      empty={<NoDocuments filter={filtering.filter} onUpload={onUpload} />}
      renderItem={(item) => (
        <Row
          icon={item.file_type === 'application/pdf' ? 'file-text' : 'image'}
          title={item.title}
          detail={words.facts(item)}
          note={item.staff_only && <Badge tone="waiting" icon="lock" label={t('staffOnly')} />}
          trailing={savedBadge(item)}
          selected={item.id === selectedId}
          onPress={() => onSelect(item.id)}
        />
      )}
    />
  );
}
