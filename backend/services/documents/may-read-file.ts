import type { MemberCall } from '../../core/context';
import { visibleDocuments } from './read-document';

export const mayReadDocumentFile = async (call: MemberCall, path: string): Promise<boolean> =>
  (await visibleDocuments(call).where('file_path', '=', path).executeTakeFirst()) !== undefined;
