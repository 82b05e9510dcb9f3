import type { PropertyDocument } from '@resident/contract/schemas';
import type { MemberCall } from '../../core/context';
import { notFound } from '../../core/errors';
import { maySeeDocument } from './visibility';

/** The documents that the caller may see, as the API gives them. */
export const visibleDocuments = (call: MemberCall) =>
  call.db
    .selectFrom('documents')
    .innerJoin('files', 'files.path', 'documents.file_path')
    .leftJoin('units', 'units.id', 'documents.unit_id')
    .selectAll('documents')
    .select(['units.label as unit_label', 'files.name as file_name'])
    .select(['files.type as file_type', 'files.size as file_size'])
    .where('documents.property_id', '=', call.property.id)
    .where(maySeeDocument(call));

/** A document that the caller may not see answers like one that does not exist. */
export const readDocument = (call: MemberCall, id: string): Promise<PropertyDocument> =>
  visibleDocuments(call).where('documents.id', '=', id).executeTakeFirstOrThrow(notFound);
