import type { NewSignatureRequest, SignatureRequestDetail } from '@resident/contract/schemas';
import { DEFAULT_SIGNING_DAYS, MAX_SIGNING_DAYS } from '@resident/contract/signing';
import { DAY } from '@resident/contract/time';
import type { MemberCall } from '../../core/context';
import { invalid, notFound, Refusal } from '../../core/errors';
import { readDocument } from '../documents/read-document';
import { maySeeDocument } from '../documents/visibility';
import { recordName } from '../people';
import { checkPdf } from './check-pdf';
import { closeRequest } from './close-request';
import { tell } from './letters';
import { readersOf } from './possible-signers';
import { readRequest } from './read-request';
import { lockRequest, mayManage, recordEvent } from './request-row';

/** Refuses a document that signers could not open, and gives the hash of the file that passed. It reads the file. */
export async function requireSignable(call: MemberCall, documentId: string): Promise<string> {
  const { file_path, file_type, sha256 } = await readDocument(call, documentId);
  if (file_type !== 'application/pdf') throw invalid('document_id', 'only_pdf_is_signed');
  const problem = await checkPdf(call, file_path);
  if (problem) throw invalid('document_id', problem);
  return sha256;
}

function deadlineOf({ now }: MemberCall, given: string | null | undefined): Date {
  const deadline = new Date(given ?? now.getTime() + DEFAULT_SIGNING_DAYS * DAY);
  const ahead = deadline.getTime() - now.getTime();
  // One day more, so that the last allowed date may run to its end.
  if (ahead <= 0 || ahead > (MAX_SIGNING_DAYS + 1) * DAY)
    throw invalid('expires_at', 'expiry_out_of_range', { days: MAX_SIGNING_DAYS });
  return deadline;
}

async function requireReaders(
  call: MemberCall,
  { document_id, signer_ids }: NewSignatureRequest,
): Promise<void> {
  const readers = await readersOf(call, document_id)
    .select('users.id')
    .distinct()
    .where((eb) => eb('users.id', '=', eb.fn.any(eb.val(signer_ids))))
    .execute();
  if (readers.length < signer_ids.length) throw invalid('signer_ids', 'signer_not_allowed');
}

async function supersede(call: MemberCall, id: string, documentId: string): Promise<void> {
  const earlier = await lockRequest(call, id);
  if (!mayManage(call, earlier)) throw new Refusal('forbidden');
  if (earlier.document_id !== documentId) throw invalid('replaces_id', 'malformed');
  await closeRequest(call, earlier, { kind: 'superseded', by: call.user });
}

/** `checkedHash` comes from `requireSignable`. */
export async function sendRequest(
  call: MemberCall,
  input: NewSignatureRequest,
  checkedHash: string,
): Promise<SignatureRequestDetail> {
  const { db, property, user, now } = call;
  const { document_id, signer_ids } = input;
  const expires_at = deadlineOf(call, input.expires_at);
  const { title, file_path, sha256 } = await db
    .selectFrom('documents')
    .select(['title', 'file_path', 'sha256'])
    .where('id', '=', document_id)
    .where(maySeeDocument(call))
    .forShare()
    .executeTakeFirstOrThrow(notFound);
  if (sha256 !== checkedHash) throw new Refusal('doc_changed');
  await requireReaders(call, input);
  if (input.replaces_id) await supersede(call, input.replaces_id, document_id);

  const request = await db
    .insertInto('signature_requests')
    .values({
      property_id: property.id,
      document_id,
      title,
      file_path,
      sha256,
      created_by: user.id,
      created_at: now,
      expires_at,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const ofRequest = { request_id: request.id, property_id: property.id, request_position: request.position };
  await db
    .insertInto('signatures')
    .values(signer_ids.map((signer_id) => ({ ...ofRequest, signer_id })))
    .execute();
  await recordEvent(call, request, 'sent', user.id);
  await tell(call, request, signer_ids, 'sent', { name: recordName(user) });
  return readRequest(call, request.id);
}
