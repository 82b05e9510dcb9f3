import type { SignatureRequestStatus, User } from '@resident/contract/schemas';
import { sql } from 'kysely';
import { inTransaction, type Context } from '../../core/context';
import { recordName } from '../people';
import { tell } from './letters';
import { isPastDeadline, recordEvent, signersOf, type RequestRow } from './request-row';

const ENDINGS = {
  completed: 'completed',
  declined: 'declined',
  expired: 'expired',
  withdrawn: 'withdrawn',
  superseded: 'withdrawn',
  signer_left: 'withdrawn',
  document_deleted: 'withdrawn',
} satisfies Record<string, SignatureRequestStatus>;

interface Ending {
  kind: keyof typeof ENDINGS;
  by?: User;
  reason?: string | null;
}

/**
 * The one way a request ends: status, timeline and mail together. The caller holds its row lock.
 * One that has ended stays as it is, and one whose deadline has passed had expired first.
 */
export async function closeRequest(context: Context, request: RequestRow, ending: Ending): Promise<void> {
  if (request.status !== 'open') return;
  const { kind, by, reason }: Ending = isPastDeadline(context, request) ? { kind: 'expired' } : ending;
  const at = kind === 'expired' ? new Date(request.expires_at) : context.now;
  await context.db
    .updateTable('signature_requests')
    .set({ status: ENDINGS[kind], closed_at: at })
    .where('id', '=', request.id)
    .execute();
  await recordEvent({ ...context, now: at }, request, kind, by?.id);

  const involved = [request.created_by, ...(await signersOf(context, request)).map((row) => row.signer_id)];
  await tell(context, request, involved, kind, { name: by ? recordName(by) : '', reason });
}

/** Reads call this first. Once anyone has seen a request as expired, a signature under way cannot reopen it. */
export async function expireOverdue(context: Context, propertyId?: string): Promise<void> {
  const overdue = await context.db
    .selectFrom('signature_requests')
    .select('id')
    .where('status', '=', sql.lit('open'))
    .where('expires_at', '<=', context.now.toISOString())
    .$if(propertyId !== undefined, (query) => query.where('property_id', '=', propertyId ?? null))
    .execute();
  for (const { id } of overdue) {
    await inTransaction(context, async (writer) => {
      const request = await writer.db
        .selectFrom('signature_requests')
        .selectAll()
        .where('id', '=', id)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow();
      await closeRequest(writer, request, { kind: 'expired' });
    });
  }
}
