import type { PropertyDocument } from '@resident/contract/schemas';
import type { MemberCall } from '../../core/context';
import { notFound } from '../../core/errors';
import { attachFile, releaseFiles } from '../files/attach-file';
import { beforeDocumentDeleted, pinnedFiles } from '../signatures/document-hooks';
import { readDocument } from './read-document';

/** Holds back whoever would sign, send, replace or delete the document, and gives its present file. */
async function lockDocument({ db }: MemberCall, id: string): Promise<string> {
  const { file_path } = await db
    .selectFrom('documents')
    .select('file_path')
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
  return file_path;
}

async function releaseUnlessPinned(call: MemberCall, path: string): Promise<void> {
  if ((await pinnedFiles(call, [path])).length === 0) await releaseFiles(call, [path]);
}

export async function replaceDocumentFile(
  call: MemberCall,
  id: string,
  path: string,
): Promise<PropertyDocument> {
  const earlier = await lockDocument(call, id);
  const { sha256 } = await attachFile(call, { path, purpose: 'document' });
  await call.db
    .updateTable('documents')
    .set({ file_path: path, sha256, replaced_at: call.now })
    .where('id', '=', id)
    .execute();
  await releaseUnlessPinned(call, earlier);
  return readDocument(call, id);
}

export async function deleteDocument(call: MemberCall, id: string): Promise<void> {
  const path = await lockDocument(call, id);
  await beforeDocumentDeleted(call, id);
  await call.db.deleteFrom('documents').where('id', '=', id).execute();
  await releaseUnlessPinned(call, path);
}
