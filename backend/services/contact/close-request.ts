import type { ContactThread } from '@resident/contract/schemas';
import type { MemberCall } from '../../core/context';
import { Refusal } from '../../core/errors';
import { isRecipient } from './parties';
import { lockThread, readThread } from './read-thread';

/** Closing twice is closing once, so two colleagues can both press the button. */
export async function closeRequest(call: MemberCall, id: string): Promise<ContactThread> {
  if (!isRecipient(call, await lockThread(call, id))) throw new Refusal('forbidden');
  await call.db.updateTable('contact_requests').set({ status: 'closed' }).where('id', '=', id).execute();
  return readThread(call, id);
}
