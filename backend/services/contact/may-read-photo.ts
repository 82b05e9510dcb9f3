import type { MemberCall } from '../../core/context';
import { isParty } from './parties';

export async function mayReadContactPhoto(call: MemberCall, path: string): Promise<boolean> {
  const request = await call.db
    .selectFrom('contact_messages')
    .innerJoin('contact_requests', 'contact_requests.id', 'contact_messages.request_id')
    .select(['from_id', 'to_role'])
    .where('photo_path', '=', path)
    .executeTakeFirst();
  return request !== undefined && isParty(call, request);
}
