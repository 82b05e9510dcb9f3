/**
 * Who may call what, by the name of the route's sample. It is written from the product's rules, and must never be
 * derived from the routes' own permissions: it is the second opinion on them.
 */
import { MEMBERS } from '../../support/route-samples/scene';
import { anyone, anyoneSignedIn, members, notServed, only, signedIn } from './outcomes';

const administrator = only('administrator');
const staff = only('administrator', 'caretaker');
const ownerAndStaff = only('owner', 'administrator', 'caretaker');
const boardAndAdministrator = only('board', 'administrator');

const people = {
  'GET /health': anyone,
  'GET /openapi.json': anyone,
  'POST /auth/code': anyone,
  'POST /auth/sign-in': anyone,
  'POST /auth/refresh': anyone,
  'POST /auth/sign-out': anyone,
  'POST /auth/demo': notServed,
  'POST /invitations/claim': anyoneSignedIn,
  'GET /me': anyoneSignedIn,
  'PATCH /me': anyoneSignedIn,
  'POST /properties': signedIn('administrator', 'outsider'),
  'GET /properties/:id': members,
  'PATCH /properties/:id': administrator,
  'GET /properties/:id/home': members,
  'GET /properties/:id/units': members,
  'POST /properties/:id/units': administrator,
  'POST /properties/:id/units/batch': administrator,
  'PATCH /units/:id': administrator,
  'DELETE /units/:id': administrator,
  'GET /properties/:id/members': administrator,
  'POST /properties/:id/members': administrator,
  'POST /members/:id/resend': administrator,
  'PATCH /members/:id': administrator,
  'DELETE /members/:id': administrator,
  'POST /files': signedIn(...MEMBERS, 'outsider'),
  'GET /files/:path (not yet attached)': signedIn('owner'),
};

const bookings = {
  'GET /properties/:id/resources': members,
  'POST /properties/:id/resources': administrator,
  'PATCH /resources/:id': administrator,
  'GET /resources/:id/slots': members,
  'GET /resources/:id/bookings': staff,
  'POST /resources/:id/closures': staff,
  'DELETE /closures/:id': staff,
  'POST /bookings': members,
  'POST /bookings (for the owner’s unit)': only('owner', 'administrator'),
  'GET /properties/:id/bookings': members,
  'DELETE /bookings/:id': only('owner'),
  'POST /bookings/:id/revoke': administrator,
  'GET /bookings/:id/calendar.ics': ownerAndStaff,
};

/** A rental property has none of these, for anyone. */
const association = {
  'GET /properties/:id/invoices': boardAndAdministrator,
  'POST /properties/:id/invoices': administrator,
  'GET /invoices/:id': boardAndAdministrator,
  'POST /invoices/:id/decisions': only('board'),
  'POST /invoices/:id/withdraw': administrator,
  'GET /properties/:id/invoice-suppliers': administrator,
  'GET /properties/:id/invoice-duplicates': administrator,
  'GET /properties/:id/invoice-years': boardAndAdministrator,
  'GET /properties/:id/invoices.csv': boardAndAdministrator,
  'GET /properties/:id/governance-changes': boardAndAdministrator,
  'GET /files/:path (an invoice)': boardAndAdministrator,
  'GET /accounts': boardAndAdministrator,
  'PUT /accounts': administrator,
  'GET /files/:path (an annual report)': boardAndAdministrator,
};

const documents = {
  'GET /properties/:id/documents': members,
  'GET /properties/:id/document-folders': members,
  'POST /properties/:id/documents': staff,
  'GET /documents/:id': members,
  'GET /documents/:id (the owner’s unit’s)': ownerAndStaff,
  'PUT /documents/:id/file': staff,
  'POST /documents/:id/share': staff,
  'DELETE /documents/:id': staff,
  'GET /files/:path (a document)': members,
  'GET /files/:path (the owner’s unit’s document)': ownerAndStaff,
};

const parties = only('owner', 'board', 'administrator');

/** The board member is the sender and the owner the signer. The administrator can act for a sender, who may move out. */
const signing = {
  'GET /properties/:id/signatures': members,
  'GET /documents/:id/signers': boardAndAdministrator,
  'GET /documents/:id/signers (the owner’s unit’s)': administrator,
  'POST /properties/:id/signatures': boardAndAdministrator,
  'POST /properties/:id/signatures (the owner’s unit’s document)': administrator,
  'GET /signatures/:id': parties,
  'POST /signatures/:id/opened': parties,
  'POST /signatures/:id/sign': only('owner'),
  'POST /signatures/:id/decline': only('owner'),
  'POST /signatures/:id/withdraw': boardAndAdministrator,
  'POST /signatures/:id/remind': boardAndAdministrator,
  'GET /signatures/:id/receipt.pdf': parties,
};

const community = {
  'GET /properties/:id/posts': members,
  'POST /properties/:id/posts': members,
  'GET /posts/:id': members,
  'PATCH /posts/:id': staff,
  'DELETE /posts/:id': ownerAndStaff,
  'GET /posts/:id/comments': members,
  'POST /posts/:id/comments': members,
  'DELETE /comments/:id': ownerAndStaff,
  'GET /files/:path (a post’s image)': members,
  'GET /properties/:id/events': members,
  'POST /properties/:id/events': members,
  'GET /events/:id': members,
  'POST /events/:id/join': members,
  'DELETE /events/:id/join': members,
  'POST /events/:id/cancel': ownerAndStaff,
  'GET /properties/:id/contacts': members,
  'GET /properties/:id/contact-requests': members,
  'GET /properties/:id/contact-requests (the inbox)': staff,
  'POST /properties/:id/contact-requests': members,
  'GET /contact-requests/:id (to the caretaker)': only('owner', 'caretaker'),
  'GET /contact-requests/:id (to the administrator)': only('owner', 'administrator'),
  'POST /contact-requests/:id/messages (to the caretaker)': only('owner', 'caretaker'),
  'POST /contact-requests/:id/close (to the caretaker)': only('caretaker'),
  'GET /files/:path (a photo for the caretaker)': only('owner', 'caretaker'),
};

/** Each group gets a scene of its own, which deleting the accounts uses up. */
export const GROUPS = {
  people,
  bookings,
  association,
  documents,
  signing,
  community,
  leaving: { 'DELETE /me': anyoneSignedIn },
};
