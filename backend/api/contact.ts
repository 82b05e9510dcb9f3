import {
  contactCard,
  contactQuery,
  contactRequest,
  contactThread,
  listOf,
  newContactMessage,
  newContactRequest,
} from '@resident/contract/schemas';
import { memberRoute } from '../core/http/route';
import { wholeList } from '../core/paging';
import { closeRequest } from '../services/contact/close-request';
import { listCards } from '../services/contact/list-cards';
import { listRequests } from '../services/contact/list-requests';
import { readThread } from '../services/contact/read-thread';
import { openRequest, replyToRequest } from '../services/contact/write-message';

export const contactRoutes = [
  memberRoute({
    method: 'GET',
    url: '/properties/:id/contacts',
    summary: 'Who the administrators and caretakers are',
    can: 'take_part',
    in: 'properties',
    response: listOf(contactCard),
    handle: async (call) => wholeList(await listCards(call)),
  }),
  memberRoute({
    method: 'GET',
    url: '/properties/:id/contact-requests',
    summary: 'List one’s own requests and those sent to one’s role',
    can: 'take_part',
    in: 'properties',
    query: contactQuery,
    response: listOf(contactRequest),
    handle: (call, { query }) => listRequests(call, query),
  }),
  memberRoute({
    method: 'POST',
    url: '/properties/:id/contact-requests',
    summary: 'Write to the administrator or the caretaker',
    can: 'take_part',
    in: 'properties',
    body: newContactRequest,
    status: 201,
    response: contactThread,
    handle: (call, { body }) => openRequest(call, body),
  }),
  memberRoute({
    method: 'GET',
    url: '/contact-requests/:id',
    summary: 'Read a request with its messages',
    can: 'take_part',
    in: 'contact_requests',
    response: contactThread,
    handle: (call, { id }) => readThread(call, id),
  }),
  memberRoute({
    method: 'POST',
    url: '/contact-requests/:id/messages',
    summary: 'Reply to a request',
    can: 'take_part',
    in: 'contact_requests',
    body: newContactMessage,
    status: 201,
    response: contactThread,
    handle: (call, { id, body }) => replyToRequest(call, id, body),
  }),
  memberRoute({
    method: 'POST',
    url: '/contact-requests/:id/close',
    summary: 'Close a request for good',
    can: 'answer_requests',
    in: 'contact_requests',
    response: contactThread,
    handle: (call, { id }) => closeRequest(call, id),
  }),
];
