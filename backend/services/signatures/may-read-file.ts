import type { MemberCall } from '../../core/context';
import { mayReadPinned, visibleRequests } from './request-row';

export async function mayReadSignedFile(call: MemberCall, path: string): Promise<boolean> {
  const request = await visibleRequests(call)
    .select('id')
    .where('file_path', '=', path)
    .where(mayReadPinned(call))
    .limit(1)
    .executeTakeFirst();
  return request !== undefined;
}
