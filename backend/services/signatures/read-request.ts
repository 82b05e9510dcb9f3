import type { SignatureRequestDetail } from '@resident/contract/schemas';
import { compareText } from '@resident/contract/text';
import { DAY } from '@resident/contract/time';
import { sql, type RawBuilder } from 'kysely';
import type { Context, MemberCall } from '../../core/context';
import { notFound } from '../../core/errors';
import { nameOf } from '../people';
import { isOpen, mayManage, mayReadPinned, myStatus, visibleRequests, type RequestRow } from './request-row';

const replaced = sql<boolean>`exists (
  select from documents
  where documents.id = signature_requests.document_id and documents.sha256 <> signature_requests.sha256)`;

export const canSign = (call: MemberCall): RawBuilder<boolean> => sql`(
  signature_requests.status = 'open' and expires_at > ${call.now}
  and ${myStatus(call)} is not distinct from 'pending' and not ${replaced} and ${mayReadPinned(call)})`;

const signerCount = (which: RawBuilder<unknown>) => sql<number>`(
  select count(*) from signatures where request_id = signature_requests.id and ${which})`;

/** The requests that the caller may see, as the API lists them. */
export const requestSummaries = (call: MemberCall) =>
  visibleRequests(call)
    .selectAll()
    .select([
      nameOf('signature_requests.created_by', call.property.id).as('sender_name'),
      signerCount(sql`true`).as('signer_count'),
      signerCount(sql`signatures.status = 'signed'`).as('signed_count'),
      myStatus(call).as('my_status'),
      replaced.as('replaced'),
      canSign(call).as('can_sign'),
    ]);

export const remindedToday = ({ now }: Context, { reminded_at }: RequestRow): boolean =>
  reminded_at !== null && now.getTime() - Date.parse(reminded_at) < DAY;

/** Those who have answered, in that order, and then the rest by name. */
async function readSignatures(call: MemberCall, id: string) {
  const rows = await call.db
    .selectFrom('signatures')
    .selectAll()
    .select((eb) =>
      eb.fn.coalesce('account_name', nameOf('signatures.signer_id', call.property.id)).as('name'),
    )
    .where('request_id', '=', id)
    .execute();
  const answeredAt = (row: (typeof rows)[number]): number =>
    new Date(row.signed_at ?? row.declined_at ?? '9999-01-01').getTime();
  return rows.sort((a, b) => answeredAt(a) - answeredAt(b) || compareText(a.name ?? '', b.name ?? ''));
}

export async function readRequest(call: MemberCall, id: string): Promise<SignatureRequestDetail> {
  const request = await requestSummaries(call)
    .select(mayReadPinned(call).as('may_read'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const signatures = await readSignatures(call, id);
  const events = await call.db
    .selectFrom('signature_events')
    .selectAll()
    .select(nameOf('signature_events.actor_id', call.property.id).as('actor_name'))
    .where('request_id', '=', id)
    .orderBy('id')
    .execute();

  const signedAs = new Map(signatures.map((row) => [row.signer_id, row.account_name]));
  const open = isOpen(call, request);
  const seesDevice = (signerId: string): boolean =>
    signerId === call.user.id ||
    call.can('oversee_signing') ||
    (request.created_by === call.user.id && request.my_status === null);
  return {
    ...request,
    file_path: request.may_read ? request.file_path : null,
    can_manage: mayManage(call, request),
    can_remind: mayManage(call, request) && open && !request.replaced && !remindedToday(call, request),
    has_receipt: request.status === 'completed' || request.status === 'declined',
    signatures: signatures.map((row) =>
      seesDevice(row.signer_id) ? row : { ...row, ip: null, device: null },
    ),
    events: events.map((event) => ({
      ...event,
      actor_name: (event.actor_id && signedAs.get(event.actor_id)) ?? event.actor_name,
    })),
  };
}
