/** What the sender does while a request is open. The administrator may too, since a sender can move out. */
import type { SignatureRequestDetail } from '@resident/contract/schemas';
import type { MemberCall } from '../../core/context';
import { Refusal } from '../../core/errors';
import { recordName } from '../people';
import { closeRequest } from './close-request';
import { tell } from './letters';
import { readRequest, remindedToday } from './read-request';
import { lockRequest, mayManage, recordEvent, requireOpen, signersOf, type RequestRow } from './request-row';

async function lockOwnOpen(call: MemberCall, id: string): Promise<RequestRow> {
  const request = await lockRequest(call, id);
  if (!mayManage(call, request)) throw new Refusal('forbidden');
  requireOpen(call, request);
  return request;
}

export async function withdrawRequest(call: MemberCall, id: string): Promise<SignatureRequestDetail> {
  await closeRequest(call, await lockOwnOpen(call, id), { kind: 'withdrawn', by: call.user });
  return readRequest(call, id);
}

export async function remindSigners(call: MemberCall, id: string): Promise<SignatureRequestDetail> {
  const request = await lockOwnOpen(call, id);
  if ((await readRequest(call, id)).replaced) throw new Refusal('doc_changed');
  if (remindedToday(call, request)) throw new Refusal('already_reminded');
  await call.db
    .updateTable('signature_requests')
    .set({ reminded_at: call.now })
    .where('id', '=', id)
    .execute();
  await recordEvent(call, request, 'reminded', call.user.id);
  const missing = (await signersOf(call, request)).flatMap(({ signer_id, status }) =>
    status === 'pending' && signer_id !== call.user.id ? signer_id : [],
  );
  await tell(call, request, missing, 'reminded', { name: recordName(call.user) });
  return readRequest(call, id);
}
