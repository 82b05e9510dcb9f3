import {
  documentFile,
  documentFolder,
  documentQuery,
  listOf,
  newDocument,
  propertyDocument,
} from '@resident/contract/schemas';
import { memberRoute } from '../core/http/route';
import { wholeList } from '../core/paging';
import { addDocument } from '../services/documents/add-document';
import { deleteDocument, replaceDocumentFile } from '../services/documents/change-document';
import { listFolders } from '../services/documents/folders';
import { listDocuments } from '../services/documents/list-documents';
import { readDocument } from '../services/documents/read-document';
import { shareDocument } from '../services/documents/unit-documents';

export const documentRoutes = [
  memberRoute({
    method: 'GET',
    url: '/properties/:id/documents',
    summary: 'List the documents one may see, newest first',
    can: 'take_part',
    in: 'properties',
    query: documentQuery,
    response: listOf(propertyDocument),
    handle: (call, { query }) => listDocuments(call, query),
  }),
  memberRoute({
    method: 'GET',
    url: '/properties/:id/document-folders',
    summary: 'List document folders',
    can: 'take_part',
    in: 'properties',
    response: listOf(documentFolder),
    handle: async (call) => wholeList(await listFolders(call)),
  }),
  memberRoute({
    method: 'POST',
    url: '/properties/:id/documents',
    summary: 'Add a document for the property or for one unit',
    can: 'manage_documents',
    in: 'properties',
    body: newDocument,
    status: 201,
    response: propertyDocument,
    handle: (call, { body }) => addDocument(call, body),
  }),
  memberRoute({
    method: 'GET',
    url: '/documents/:id',
    summary: 'Read a document’s details',
    can: 'take_part',
    in: 'documents',
    response: propertyDocument,
    handle: (call, { id }) => readDocument(call, id),
  }),
  memberRoute({
    method: 'PUT',
    url: '/documents/:id/file',
    summary: 'Replace a document’s file',
    can: 'manage_documents',
    in: 'documents',
    body: documentFile,
    response: propertyDocument,
    handle: (call, { id, body }) => replaceDocumentFile(call, id, body.file_path),
  }),
  memberRoute({
    method: 'POST',
    url: '/documents/:id/share',
    summary: 'Share a staff-only document with its unit again',
    can: 'manage_documents',
    in: 'documents',
    response: propertyDocument,
    handle: (call, { id }) => shareDocument(call, id),
  }),
  memberRoute({
    method: 'DELETE',
    url: '/documents/:id',
    summary: 'Delete a document that nobody has signed',
    can: 'manage_documents',
    in: 'documents',
    handle: (call, { id }) => deleteDocument(call, id),
  }),
];
