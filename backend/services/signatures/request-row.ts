/** What the signing rules share. A write locks the document before the request, never the other way round. */
import type { SignatureEvent } from '@resident/contract/schemas';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Context, MemberCall } from '../../core/context';
import { notFound, Refusal } from '../../core/errors';
import type { Tables } from '../../core/tables';
import { maySeeDocument } from '../documents/visibility';

export type RequestRow = Selectable<Tables['signature_requests']>;

/** SQL for the caller's part in the request that the query is on: null unless they are a signer. */
export const myStatus = ({ user }: MemberCall) => sql<Selectable<Tables['signatures']>['status'] | null>`(
  select mine.status from signatures mine
  where mine.request_id = signature_requests.id and mine.signer_id = ${user.id})`;

/** A request is seen by its sender, its signers and the administrator. */
export function visibleRequests(call: MemberCall) {
  const all = call.db
    .selectFrom('signature_requests')
    .where('signature_requests.property_id', '=', call.property.id);
  if (call.can('oversee_signing')) return all;
  return all.where((eb) => eb.or([eb('created_by', '=', call.user.id), eb(myStatus(call), 'is not', null)]));
}

/** People keep what they have signed. Anyone else reads the pinned file only while they may see its document. */
export const mayReadPinned = (call: MemberCall): RawBuilder<boolean> => sql`(
  ${myStatus(call)} is not distinct from 'signed' or exists (
    select from documents where documents.id = signature_requests.document_id and ${maySeeDocument(call)}))`;

export const mayManage = (call: MemberCall, request: RequestRow): boolean =>
  request.created_by === call.user.id || call.can('oversee_signing');

export const isPastDeadline = ({ now }: Context, request: RequestRow): boolean =>
  request.expires_at <= now.toISOString();

export const lockRequest = (call: MemberCall, id: string): Promise<RequestRow> =>
  visibleRequests(call).selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirstOrThrow(notFound);

export const isOpen = (context: Context, request: RequestRow): boolean =>
  request.status === 'open' && !isPastDeadline(context, request);

export function requireOpen(context: Context, request: RequestRow): void {
  if (!isOpen(context, request)) throw new Refusal('request_closed');
}

export const signersOf = ({ db }: Context, request: RequestRow) =>
  db.selectFrom('signatures').select(['signer_id', 'status']).where('request_id', '=', request.id).execute();

/** Adds to the timeline. Only a signer's first `opened` is kept. */
export async function recordEvent(
  { db, now }: Context,
  request: RequestRow,
  kind: SignatureEvent['kind'],
  actorId?: string,
): Promise<void> {
  await db
    .insertInto('signature_events')
    .values({ request_id: request.id, kind, actor_id: actorId, created_at: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
