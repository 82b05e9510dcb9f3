import { sql } from 'kysely';
import type { MemberCall } from '../../core/context';
import { canSign } from './read-request';

export function signaturesForHome(call: MemberCall) {
  // Named by id, the open ones look few to the planner, which then keeps one plan for `canSign`.
  const open = sql`select id from signature_requests where property_id = ${call.property.id} and status = 'open'`;
  return call.db
    .selectFrom('signature_requests')
    .select((eb) => eb.fn.countAll<number>().as('unsigned_documents'))
    .where(sql<boolean>`id = any(array(${open}))`)
    .where(canSign(call))
    .executeTakeFirstOrThrow();
}
