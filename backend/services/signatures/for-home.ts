import { sql } from 'kysely';
import type { MemberCall } from '../../core/context';
import { canSign } from './read-request';

export const signaturesForHome = (call: MemberCall) =>
  call.db
    .selectFrom('signature_requests')
    .select((eb) => eb.fn.countAll<number>().as('unsigned_documents'))
    .where('property_id', '=', call.property.id)
    .where('status', '=', sql.lit('open'))
    .where(canSign(call))
    .executeTakeFirstOrThrow();
