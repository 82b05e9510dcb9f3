import type { ContactThread } from '@resident/contract/schemas';
import type { MemberCall } from '../../core/context';
import { notFound } from '../../core/errors';
import { nameOf } from '../people';
import { isParty, isRecipient } from './parties';
import { senderColumns } from './sender';

export async function readThread(call: MemberCall, id: string): Promise<ContactThread> {
  const { db, property } = call;
  const request = await db
    .selectFrom('contact_requests as request')
    .selectAll()
    .select(senderColumns(property.id))
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  if (!isParty(call, request)) throw notFound();
  const messages = await db
    .selectFrom('contact_messages')
    .selectAll()
    .select(nameOf('contact_messages.author_id', property.id).as('author_name'))
    .where('request_id', '=', id)
    .orderBy('seq')
    .execute();
  return { ...request, messages, can_close: request.status !== 'closed' && isRecipient(call, request) };
}

/** The thread as it stands once other replies and closings have finished. */
export async function lockThread(call: MemberCall, id: string): Promise<ContactThread> {
  await call.db.selectFrom('contact_requests').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  return readThread(call, id);
}
