import type { MemberCall } from '../../core/context';
import { Refusal } from '../../core/errors';
import { releaseFiles } from '../files/attach-file';
import { closeRequest } from './close-request';

/** Refuses if anything on the document is signed. Its requests keep their timeline and lose their file. Its row is locked. */
export async function beforeDocumentDeleted(call: MemberCall, documentId: string): Promise<void> {
  const { db } = call;
  const requests = await db
    .selectFrom('signature_requests')
    .selectAll()
    .where('document_id', '=', documentId)
    .forNoKeyUpdate()
    .execute();
  const signed = await db
    .selectFrom('signatures')
    .select('request_id')
    .where((eb) => eb('request_id', '=', eb.fn.any(eb.val(requests.map(({ id }) => id)))))
    .where('status', '=', 'signed')
    .limit(1)
    .executeTakeFirst();
  if (signed) throw new Refusal('document_signed');

  for (const request of requests)
    await closeRequest(call, request, { kind: 'document_deleted', by: call.user });
  await db
    .updateTable('signature_requests')
    .set({ document_id: null, file_path: null })
    .where('document_id', '=', documentId)
    .execute();
  await releaseFiles(
    call,
    requests.flatMap(({ file_path }) => file_path ?? []),
  );
}

/** Which of these files a signature request pins, and which must therefore be kept. */
export async function pinnedFiles({ db }: MemberCall, paths: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('signature_requests')
    .select('file_path')
    .distinct()
    .where((eb) => eb('file_path', '=', eb.fn.any(eb.val(paths))))
    .execute();
  return rows.flatMap(({ file_path }) => file_path ?? []);
}
