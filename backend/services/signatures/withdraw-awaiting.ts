import { sql } from 'kysely';
import type { MemberCall } from '../../core/context';
import { closeRequest } from './close-request';

/** A request that waits for someone who has left the property could never be completed. */
export async function withdrawAwaiting(call: MemberCall, userId: string): Promise<void> {
  const awaiting = await call.db
    .selectFrom('signature_requests')
    .innerJoin('signatures', 'signatures.request_id', 'signature_requests.id')
    .selectAll('signature_requests')
    .where('signature_requests.property_id', '=', call.property.id)
    .where('signature_requests.status', '=', sql.lit('open'))
    .where((eb) => eb.and({ signer_id: userId, 'signatures.status': 'pending' }))
    .forNoKeyUpdate('signature_requests')
    .execute();
  for (const request of awaiting) await closeRequest(call, request, { kind: 'signer_left' });
}
