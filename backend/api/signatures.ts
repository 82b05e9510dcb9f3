import {
  declining,
  listOf,
  newSignatureRequest,
  possibleSigner,
  receiptQuery,
  signatureQuery,
  signatureRequest,
  signatureRequestDetail,
  signing,
} from '@resident/contract/schemas';
import { memberRoute } from '../core/http/route';
import { wholeList } from '../core/paging';
import {
  declineRequest,
  hashPinnedFile,
  noteOpened,
  signRequest,
} from '../services/signatures/answer-request';
import { expireOverdue } from '../services/signatures/close-request';
import { listRequests } from '../services/signatures/list-requests';
import { makeReceipt } from '../services/signatures/make-receipt';
import { remindSigners, withdrawRequest } from '../services/signatures/manage-request';
import { possibleSigners } from '../services/signatures/possible-signers';
import { readRequest } from '../services/signatures/read-request';
import { requireSignable, sendRequest } from '../services/signatures/send-request';

/** Any member gets this far; the services admit only those whom the request concerns. */
const onRequest = { can: 'take_part', in: 'signature_requests' } as const;

export const signatureRoutes = [
  memberRoute({
    method: 'GET',
    url: '/properties/:id/signatures',
    summary: 'List signature requests, or find those for a file by its SHA-256',
    can: 'take_part',
    in: 'properties',
    query: signatureQuery,
    response: listOf(signatureRequest),
    prepare: (call) => expireOverdue(call, call.property.id),
    handle: (call, { query }) => listRequests(call, query),
  }),
  memberRoute({
    method: 'GET',
    url: '/documents/:id/signers',
    summary: 'List who could sign a document, or say why it cannot be sent',
    can: 'send_for_signing',
    in: 'documents',
    response: listOf(possibleSigner),
    prepare: (call, { id }) => requireSignable(call, id),
    handle: async (call, { id }) => wholeList(await possibleSigners(call, id)),
  }),
  memberRoute({
    method: 'POST',
    url: '/properties/:id/signatures',
    summary: 'Send a document for signing',
    can: 'send_for_signing',
    in: 'properties',
    body: newSignatureRequest,
    status: 201,
    response: signatureRequestDetail,
    prepare: (call, { body }) => requireSignable(call, body.document_id),
    handle: (call, { body }, checkedHash) => sendRequest(call, body, checkedHash),
  }),
  memberRoute({
    method: 'GET',
    url: '/signatures/:id',
    summary: 'Read a signature request with its signatures and timeline',
    ...onRequest,
    response: signatureRequestDetail,
    prepare: (call) => expireOverdue(call, call.property.id),
    handle: (call, { id }) => readRequest(call, id),
  }),
  memberRoute({
    method: 'POST',
    url: '/signatures/:id/opened',
    summary: 'Note that a signer has the document on screen',
    ...onRequest,
    handle: (call, { id }) => noteOpened(call, id),
  }),
  memberRoute({
    method: 'POST',
    url: '/signatures/:id/sign',
    summary: 'Sign',
    ...onRequest,
    body: signing,
    response: signatureRequestDetail,
    prepare: (call, { id }) => hashPinnedFile(call, id),
    handle: (call, { id, body }, hashOnDisk) => signRequest(call, id, body, hashOnDisk),
  }),
  memberRoute({
    method: 'POST',
    url: '/signatures/:id/decline',
    summary: 'Decline to sign',
    ...onRequest,
    body: declining,
    response: signatureRequestDetail,
    handle: (call, { id, body }) => declineRequest(call, id, body),
  }),
  memberRoute({
    method: 'POST',
    url: '/signatures/:id/withdraw',
    summary: 'Withdraw an open request',
    ...onRequest,
    response: signatureRequestDetail,
    handle: (call, { id }) => withdrawRequest(call, id),
  }),
  memberRoute({
    method: 'POST',
    url: '/signatures/:id/remind',
    summary: 'Remind those who have yet to sign, at most once a day',
    ...onRequest,
    response: signatureRequestDetail,
    handle: (call, { id }) => remindSigners(call, id),
  }),
  memberRoute({
    method: 'GET',
    url: '/signatures/:id/receipt.pdf',
    summary: 'Download the receipt, with the original attached',
    ...onRequest,
    query: receiptQuery,
    produces: 'application/pdf',
    handle: (call, { id, query }) => makeReceipt(call, id, query.locale ?? call.locale),
  }),
];
