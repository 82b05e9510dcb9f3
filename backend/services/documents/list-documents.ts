import { DOCUMENT_SCOPES, type DocumentScope } from '@resident/contract/documents';
import {
  id,
  instant,
  type DocumentQuery,
  type List,
  type PropertyDocument,
} from '@resident/contract/schemas';
import { matchKey } from '@resident/contract/text';
import { sql } from 'kysely';
import { z } from 'zod';
import type { MemberCall } from '../../core/context';
import { page, PAGE_LIMIT, readCursor } from '../../core/paging';
import { holdsText } from '../../core/search';
import { visibleDocuments } from './read-document';

const sortKey = z.tuple([instant, id]);

function newestIn(call: MemberCall, scope: DocumentScope, { folder, search, cursor }: DocumentQuery) {
  let query = visibleDocuments(call).where('property_wide', '=', sql.lit(scope === 'property'));
  // Lets a resident's list come from the unit's index, however many documents the neighbours have.
  if (scope === 'mine' && !call.can('manage_documents'))
    query = query.where((eb) => eb.or(call.unitIds.map((unitId) => eb('documents.unit_id', '=', unitId))));
  if (folder) query = query.where('folder', '=', folder);
  if (search) {
    const unit = sql`select id from units where property_id = ${call.property.id} and label_key = ${matchKey(search)}`;
    query = query.where(sql<boolean>`(${holdsText('title_key', search)} or documents.unit_id = (${unit}))`);
  }
  const after = readCursor(cursor, sortKey);
  if (after) query = query.where(sql<boolean>`(documents.created_at, documents.id) < (${sql.join(after)})`);
  return query
    .orderBy('documents.created_at', 'desc')
    .orderBy('documents.id', 'desc')
    .limit(PAGE_LIMIT)
    .execute();
}

/** Newest first. Each scope has its own index, so a list of both is their first pages merged. */
export async function listDocuments(call: MemberCall, query: DocumentQuery): Promise<List<PropertyDocument>> {
  const rows: PropertyDocument[] = [];
  for (const scope of query.scope ? [query.scope] : DOCUMENT_SCOPES)
    rows.push(...(await newestIn(call, scope, query)));
  const keyOf = (row: PropertyDocument): string[] => [row.created_at, row.id];
  rows.sort((a, b) => (keyOf(a).join() < keyOf(b).join() ? 1 : -1));
  return page(rows, keyOf);
}
