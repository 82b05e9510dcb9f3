/** What a signer does: open, sign or decline. */
import type { Declining, SignatureRequestDetail, Signing } from '@resident/contract/schemas';
import { CONSENT } from '@resident/contract/signing';
import type { Updateable } from 'kysely';
import type { MemberCall } from '../../core/context';
import { notFound, Refusal } from '../../core/errors';
import type { Tables } from '../../core/tables';
import { maySeeDocument } from '../documents/visibility';
import { recordName } from '../people';
import { closeRequest } from './close-request';
import { readRequest } from './read-request';
import {
  isOpen,
  lockRequest,
  recordEvent,
  requireOpen,
  signersOf,
  visibleRequests,
  type RequestRow,
} from './request-row';
import { storedHash } from './stored-hash';

/** Locks the request for an answer from the caller, and tells whether theirs is the last one missing. */
async function awaitAnswer(call: MemberCall, id: string): Promise<{ request: RequestRow; isLast: boolean }> {
  const request = await lockRequest(call, id);
  const signers = await signersOf(call, request);
  const mine = signers.find(({ signer_id }) => signer_id === call.user.id);
  if (!mine) throw new Refusal('forbidden');
  requireOpen(call, request);
  if (mine.status !== 'pending') throw new Refusal('already_decided');
  return { request, isLast: signers.every((signer) => signer === mine || signer.status === 'signed') };
}

async function recordAnswer(
  call: MemberCall,
  id: string,
  answer: Updateable<Tables['signatures']>,
): Promise<void> {
  const { db, user, ip, device } = call;
  await db
    .updateTable('signatures')
    .set({ ...answer, account_name: recordName(user), email: user.email, ip, device })
    .where((eb) => eb.and({ request_id: id, signer_id: user.id }))
    .execute();
}

/** Reads the whole file, so it belongs before the transaction. */
export async function hashPinnedFile(call: MemberCall, id: string): Promise<string | null> {
  const { file_path } = await visibleRequests(call)
    .select('file_path')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return storedHash(call, file_path);
}

/** `hashOnDisk` comes from `hashPinnedFile`. */
export async function signRequest(
  call: MemberCall,
  id: string,
  input: Signing,
  hashOnDisk: string | null,
): Promise<SignatureRequestDetail> {
  // The lock holds back a replacement or a deletion until the signature stands.
  const document = await call.db
    .selectFrom('documents')
    .select(['sha256', maySeeDocument(call).as('may_see')])
    .where('id', '=', call.db.selectFrom('signature_requests').select('document_id').where('id', '=', id))
    .forShare()
    .executeTakeFirst();
  const { request, isLast } = await awaitAnswer(call, id);
  if (!document?.may_see) throw new Refusal('forbidden');
  if ([input.sha256, document.sha256, hashOnDisk].some((hash) => hash !== request.sha256))
    throw new Refusal('doc_changed');

  const { label, statement } = CONSENT[input.locale ?? call.locale];
  await recordAnswer(call, id, {
    status: 'signed',
    typed_name: input.typed_name,
    consent: `${label}. ${statement}`,
    signed_at: call.now,
    doc_sha256: request.sha256,
  });
  await recordEvent(call, request, 'signed', call.user.id);
  if (isLast) await closeRequest(call, request, { kind: 'completed' });
  return readRequest(call, id);
}

export async function declineRequest(
  call: MemberCall,
  id: string,
  input: Declining,
): Promise<SignatureRequestDetail> {
  const { request } = await awaitAnswer(call, id);
  const reason = input.reason || null;
  await recordAnswer(call, id, { status: 'declined', declined_at: call.now, reason });
  await closeRequest(call, request, { kind: 'declined', by: call.user, reason });
  return readRequest(call, id);
}

/** Notes that a signer who has yet to answer had the document on screen. From anyone else it is ignored. */
export async function noteOpened(call: MemberCall, id: string): Promise<void> {
  const request = await lockRequest(call, id);
  const signers = await signersOf(call, request);
  const awaited = signers.some(({ signer_id, status }) => signer_id === call.user.id && status === 'pending');
  if (awaited && isOpen(call, request)) await recordEvent(call, request, 'opened', call.user.id);
}
