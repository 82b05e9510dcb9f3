import type { PropertyDocument } from '@resident/contract/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocument, useDocuments, type DocumentFilter } from '@/api/documents';
import { DocumentDetail } from '@/components/documents/document-detail';
import { DocumentList } from '@/components/documents/document-list';
import { useDocumentWords } from '@/components/documents/use-document-words';
import { Button } from '@/components/ui/button';
import { ListDetail } from '@/components/ui/list-detail';
import { NotLoadedBody } from '@/components/ui/not-loaded-body';
import { Screen } from '@/components/ui/screen';
import { useDebounced } from '@/hooks/use-debounced';
import { useProperty } from '@/lib/property';
import { useGo, useSelection } from '@/navigation/use-go';

function OpenDocument({ id, listed }: { id: string; listed?: PropertyDocument }) {
  const { t } = useTranslation('documents');
  const words = useDocumentWords();
  const go = useGo();
  const { alone, clear } = useSelection();
  const query = useDocument(id, listed);
  const item = query.data;
  const content = item ? (
    <DocumentDetail
      item={item}
      titled={!alone}
      onSend={() => go.to('SendForSigning', { document: id })}
      onDeleted={clear}
    />
  ) : (
    <NotLoadedBody query={query} />
  );
  return alone ? (
    <Screen title={item?.title ?? t('title')} subtitle={item && words.facts(item)}>
      {content}
    </Screen>
  ) : (
    content
  );
}

export function DocumentsScreen() {
  const { t } = useTranslation('documents');
  const { can } = useProperty();
  const go = useGo();
  const { id, alone, select } = useSelection();
  const [filter, setFilter] = useState<DocumentFilter>({ scope: 'property' });
  const search = useDebounced(filter.search);
  const documents = useDocuments({ ...filter, search: filter.search && search });
  const upload = () => go.to('NewDocument');

  const detail = id && (
    <OpenDocument key={id} id={id} listed={documents.data?.find((item) => item.id === id)} />
  );
  if (alone) return detail;
  return (
    <Screen
      title={t('title')}
      actions={
        can('manage_documents') && <Button small writes icon="upload" label={t('upload')} onPress={upload} />
      }
    >
      <ListDetail
        list={
          <DocumentList
            documents={documents}
            filter={filter}
            onFilter={setFilter}
            selectedId={id}
            onSelect={select}
            onUpload={upload}
          />
        }
        detail={detail}
        hint={{ icon: 'file-text', text: t('pickOne') }}
      />
    </Screen>
  );
}
