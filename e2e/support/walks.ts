import { field } from './fixtures';
import { follow } from './walk';

/**
 * Every screen and dialog, as walks through the demo. A step is an address in the open property (`/board`),
 * the name of something to press, or a function. The page is audited after each step, except those in `pass`.
 */
const pass = (step) => ({ pass: step });
const BACK = pass('Back');
const CLOSE = pass((page) => page.keyboard.press('Escape'));

const type = (name, words) => pass((page) => field(page, name).fill(words));
const refuse = (address, status, code) =>
  pass((page) => page.route(address, (route) => route.fulfill({ status, json: { code } }), { times: 1 }));
const goOffline = (page) => page.context().setOffline(true);

// prettier-ignore
export const BOARD_MEMBER = [
  '/home',
  '/bookings', /, Taken$/, CLOSE, /, Free$/, refuse('**/api/bookings', 409, 'slot_taken'), 'Book', CLOSE,
    pass(/^Tuesday 12 January/), /, Yours$/, CLOSE, 'Show the month', pass('Next month'), /Can be booked from/, CLOSE,
    'Festlokale', pass(/, Free$/), pass('Book'), /, Free$/, CLOSE,
    /^My bookings/, 'Cancel', CLOSE, refuse('**/calendar.ics', 404, 'not_found'), 'Add to calendar', CLOSE,
  (page) => follow(page, `/bookings?${page.url().match(/resource=[^&]+/)}&at=2030`), CLOSE,
  '/invoices', 'History', 'Export', CLOSE, 'Who approves', BACK, pass('For me'),
    /Hansen VVS/, /Compare$/, CLOSE, 'Approve', CLOSE, pass('Reject'), 'Reject', CLOSE, 'Full screen', CLOSE,
  '/sign', 'Check a copy', CLOSE, /Referat af bestyrelsesmøde/, 'Decline', CLOSE, BACK,
    /Fuldmagt/, 'Remind', CLOSE, 'Withdraw', CLOSE, BACK, pass(/Referat af generalforsamling/), /^History and evidence/,
  '/accounts', /^Annual report/,
  '/contact', 'Write to the caretaker',
  '/events', /Fællesspisning/, 'Cancel event', CLOSE, BACK,
    pass('Create event'), 'Create event', /^Pick in the calendar/, CLOSE, /^Pick a time/, CLOSE,
  '/more', 'Sign out', CLOSE, 'Delete account', CLOSE, /^Profile/, BACK, 'Switch property',
];

// prettier-ignore
export const ADMINISTRATOR = [
  '/board', /Rød børnecykel/, 'Delete post', CLOSE, /^Delete comment/, CLOSE, '/board/new',
  '/documents', /Referat af bestyrelsesmøde/, 'Replace file', CLOSE, 'Delete', CLOSE, BACK,
    pass('Units'), /Staff only/, 'Share with the unit', CLOSE, '/documents/new',
  '/sign/new', /^Vedtægter/,
  pass('/invoices'), pass(/Tagfirmaet/), 'Withdraw', CLOSE, '/invoices/new',
  pass('/accounts'), 'Edit accounts', 'Replace report', CLOSE, 'Remove report', CLOSE,
    /^Vedligeholdelse/, 'Delete line', pass('Not now'), CLOSE,
  '/resources', /^Vaskemaskine 1/, 'Reopen', CLOSE, 'Cancel', CLOSE, 'Edit', BACK, 'Close for a period',
  '/members', /^Grethe/, /^Remove from/, CLOSE, BACK, pass('Invite'), /^Unit: /, '1A',
  '/units', '1A', CLOSE, 'Add units',
  '/contact', /Trappevasken/, 'Close request', CLOSE,
  pass('/bookings'), /, Taken, /, CLOSE, '/more', '/settings', /^Create another/,
  // A new property, where everything is empty.
  type('Name of the property', 'E/F Kastanjehaven'), pass(/^Owner association/), 'Create property',
  '/bookings', '/resources/new', '/invoices/00000000-0000-4000-8000-000000000000',
  pass('/home'), pass(goOffline), '/members',
];

export const wayIn = (server, email) => [
  () => undefined,
  type('Your e-mail', email),
  'Sign in',
  pass(async (page) => field(page, 'Code').fill(await server.lastCode(email))),
  refuse('**/api/me', 404, 'not_found'),
  'Continue',
  'Try again',
  type('Full name', 'Ny Beboer'),
  'Continue',
];
