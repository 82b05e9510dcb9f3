import type { NewDocument, PropertyDocument } from '@resident/contract/schemas';
import { matchKey } from '@resident/contract/text';
import type { MemberCall } from '../../core/context';
import { onConstraint } from '../../core/errors';
import { attachFile } from '../files/attach-file';
import { requireUnit } from '../properties/units';
import { settleFolder } from './folders';
import { readDocument } from './read-document';

export async function addDocument(call: MemberCall, input: NewDocument): Promise<PropertyDocument> {
  const { title, unit_id, file_path } = input;
  if (unit_id) await requireUnit(call, unit_id);
  const folder = await settleFolder(call, input.folder);
  const { sha256 } = await attachFile(call, { path: file_path, purpose: 'document' });
  const { id } = await call.db
    .insertInto('documents')
    .values({
      property_id: call.property.id,
      unit_id,
      folder,
      title,
      title_key: matchKey(title),
      file_path,
      sha256,
      uploaded_by: call.user.id,
      created_at: call.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(onConstraint('documents_unit_id_fkey', 'not_found'));
  return readDocument(call, id);
}
