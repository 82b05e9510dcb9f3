import { MAX_THREAD_MESSAGES } from '@resident/contract/contact';
import type { ContactThread, NewContactMessage, NewContactRequest } from '@resident/contract/schemas';
import type { MemberCall } from '../../core/context';
import { Refusal } from '../../core/errors';
import { notify } from '../../core/mail/queue';
import { attachFile } from '../files/attach-file';
import { peopleIn } from '../people';
import { lettersAbout } from './letters';
import { lockThread, readThread } from './read-thread';

/** Adds a message and tells the other side. */
async function addMessage(call: MemberCall, id: string, { body, photo_path }: NewContactMessage) {
  const { db, property, user, now } = call;
  if (photo_path) {
    await attachFile(call, { path: photo_path, purpose: 'contact', field: 'photo_path', only: 'image' });
  }
  await db
    .insertInto('contact_messages')
    .values({ request_id: id, author_id: user.id, body, photo_path, created_at: now })
    .execute();

  const thread = await readThread(call, id);
  const otherSide =
    thread.from_id === user.id
      ? (await peopleIn(call, property.id, { role: thread.to_role })).map((person) => person.id)
      : [thread.from_id];
  const recipients = otherSide.filter((personId) => personId !== user.id);
  await notify(call, property.id, recipients, lettersAbout(call, thread));
  return thread;
}

export async function openRequest(
  call: MemberCall,
  { to_role, category, subject, ...message }: NewContactRequest,
): Promise<ContactThread> {
  const { db, property, user, now } = call;
  const { id } = await db
    .insertInto('contact_requests')
    .values({
      property_id: property.id,
      from_id: user.id,
      to_role,
      category,
      subject,
      status: 'open',
      created_at: now,
      updated_at: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return addMessage(call, id, message);
}

export async function replyToRequest(
  call: MemberCall,
  id: string,
  message: NewContactMessage,
): Promise<ContactThread> {
  const thread = await lockThread(call, id);
  if (thread.status === 'closed') throw new Refusal('thread_closed');
  if (thread.messages.length >= MAX_THREAD_MESSAGES) {
    throw new Refusal('thread_full', { max: MAX_THREAD_MESSAGES });
  }
  await call.db
    .updateTable('contact_requests')
    .set({ status: thread.from_id === call.user.id ? 'open' : 'answered', updated_at: call.now })
    .where('id', '=', id)
    .execute();
  return addMessage(call, id, message);
}
