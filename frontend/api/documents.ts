import type { DocumentScope } from '@resident/contract/documents';
import type { DocumentFolder, List, NewDocument, PropertyDocument } from '@resident/contract/schemas';
import { matchKey } from '@resident/contract/text';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { hasCode, isTransient } from '@/lib/failure';
import { savedFiles } from '@/lib/files/saved-files';
import { useProperty } from '@/lib/property';
import { savedFilesKey, useOwner, useStoredFile } from './files';
import { slotOfDocument } from './open-file';
import { usePages, useRead } from './use-read';
import { useWrite } from './use-write';

export interface DocumentFilter {
  scope: DocumentScope;
  folder?: string;
  search?: string;
}

const matches = (item: PropertyDocument, { folder, search = '' }: DocumentFilter): boolean =>
  (!folder || item.folder === folder) &&
  (matchKey(item.title).includes(matchKey(search)) || matchKey(item.unit_label ?? '') === matchKey(search));

/** Offline, a folder or a search that has not been saved is picked from the saved list. */
export function useDocuments(filter: DocumentFilter) {
  const path = `${useProperty().path}/documents`;
  const whole = usePages<PropertyDocument>(path, { params: { scope: filter.scope } });
  const narrowed = usePages<PropertyDocument>(path, {
    params: { ...filter },
    search: Boolean(filter.search),
  });
  if (narrowed.data || !isTransient(narrowed.error)) return narrowed;
  return { ...narrowed, data: whole.data?.filter((item) => matches(item, filter)) };
}

export const useDocumentFolders = () =>
  useRead<List<DocumentFolder>>(`${useProperty().path}/document-folders`);

/** One document. `listed` stands in until the answer comes. One that is gone takes its saved copy with it. */
export function useDocument(id: string, listed?: PropertyDocument) {
  const { userId, propertyId } = useOwner();
  const { data, error, refetch } = useRead<PropertyDocument>(`/documents/${id}`);
  const gone = hasCode(error, 'not_found');
  useEffect(() => {
    if (gone) savedFiles.remove({ userId, propertyId }, slotOfDocument(id)).catch(() => undefined);
  }, [gone, userId, propertyId, id]);
  return { data: gone ? undefined : (data ?? listed), error, refetch };
}

export const useDocumentFile = ({ id, file_path }: PropertyDocument) =>
  useStoredFile(file_path, { slot: slotOfDocument(id) });

/** Tells whether this device holds a document's present file, or an earlier one. */
export function useSavedState(): (document: PropertyDocument) => 'saved' | 'earlier' | undefined {
  const owner = useOwner();
  const { data } = useQuery({
    queryKey: savedFilesKey(owner.propertyId),
    queryFn: async () =>
      Object.fromEntries((await savedFiles.list(owner)).map(({ slot, path }) => [slot, path])),
    meta: { unsaved: true },
  });
  return ({ id, file_path }) => {
    const path = data?.[slotOfDocument(id)];
    return path === undefined ? undefined : path === file_path ? 'saved' : 'earlier';
  };
}

export function useAddDocument() {
  const { path } = useProperty();
  return useWrite((input: NewDocument, send) => send<PropertyDocument>('POST', `${path}/documents`, input));
}

export const useReplaceDocumentFile = (id: string) =>
  useWrite((input: { file_path: string }, send) =>
    send<PropertyDocument>('PUT', `/documents/${id}/file`, input),
  );

export const useShareDocumentAgain = () =>
  useWrite((id: string, send) => send<PropertyDocument>('POST', `/documents/${id}/share`));

export function useDeleteDocument() {
  const owner = useOwner();
  return useWrite(async (id: string, send) => {
    await send('DELETE', `/documents/${id}`);
    await savedFiles.remove(owner, slotOfDocument(id)).catch(() => undefined);
  });
}
