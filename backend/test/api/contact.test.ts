import { MAX_THREAD_MESSAGES } from '@resident/contract/contact';
import { MINUTE } from '@resident/contract/time';
import { beforeEach, expect, test } from 'vitest';
import { allPages } from '../support/all-pages';
import { outcome } from '../support/client';
import { makePdf, makePhoto } from '../support/samples';
import { useServer } from '../support/use-server';

const server = useServer();
let house, requests, sara, bent;
beforeEach(async () => {
  house = await server.building();
  requests = `${house.path}/contact-requests`;
  sara = await house.add('resident', '1A', { name: 'Sara Lund' });
  bent = await house.add('caretaker', undefined, { name: 'Bent Madsen', locale: 'da' });
});

const TAP = { to_role: 'caretaker', category: 'repair', subject: 'Dripping tap', body: 'In the kitchen.' };
const write = (person, values?) => person.ok.post(requests, { ...TAP, ...values });
const reply = (person, { id }, body = 'Noted.') => person.post(`/contact-requests/${id}/messages`, { body });
const subjects = async (person, query = '') =>
  (await allPages(person, requests + query)).map((r) => r.subject);
const notices = async (person) =>
  (await server.mailTo(person.email)).filter((m) => m.subject.includes('tap'));

test('the cards give staff’s names and phones, and not their addresses', async () => {
  await bent.ok.patch('/me', { phone: '70 00 00 02' });
  expect((await sara.ok.get(`${house.path}/contacts`)).items).toEqual([
    {
      role: 'administrator',
      people: [{ id: house.administrator.id, display_name: 'Anne Kjær', phone: null }],
    },
    { role: 'caretaker', people: [{ id: bent.id, display_name: 'Bent Madsen', phone: '70 00 00 02' }] },
  ]);
});

test('a staff reply makes it answered, the sender’s reply open, and closed is final', async () => {
  const request = await write(sara);
  expect(request).toMatchObject({
    status: 'open',
    from_name: 'Sara Lund',
    from_units: ['1A'],
    can_close: false,
  });
  expect((await reply(bent, request, 'Tomorrow?')).body).toMatchObject({
    status: 'answered',
    can_close: true,
  });
  expect((await reply(sara, request, 'Yes.')).body.status).toBe('open');
  await bent.ok.post(`/contact-requests/${request.id}/close`);
  expect(outcome(await reply(sara, request))).toBe('409 thread_closed');
  expect(outcome(await reply(bent, request))).toBe('409 thread_closed');
  const thread = await sara.ok.get(`/contact-requests/${request.id}`);
  expect(thread.status).toBe('closed');
  expect(thread.messages.map(({ body }) => body)).toEqual(['In the kitchen.', 'Tomorrow?', 'Yes.']);
});

test('a thread and its photo are for the sender and the role written to, nobody else', async () => {
  const { file_path } = await sara.ok.upload(await makePhoto().toBuffer());
  const request = await write(sara, { photo_path: file_path });
  for (const party of [sara, bent]) expect(outcome(await party.get(`/files/${file_path}`))).toBe('200');
  for (const other of [house.administrator, await house.add('board', '1A')]) {
    expect(await subjects(other)).toEqual([]);
    expect(outcome(await other.get(`/contact-requests/${request.id}`))).toBe('404 not_found');
    expect(outcome(await other.get(`/files/${file_path}`))).toBe('404 not_found');
    expect(outcome(await reply(other, request))).toBe('404 not_found');
  }
  expect(outcome(await sara.get(`${requests}?box=inbox`))).toBe('403 forbidden');
});

test('staff cannot close what they sent to the other role', async () => {
  const { id } = await write(bent, { to_role: 'administrator' });
  expect(outcome(await bent.post(`/contact-requests/${id}/close`))).toBe('403 forbidden');
});

test('the other side gets a mail in its own language, unless notifications are off', async () => {
  const request = await write(sara);
  await reply(bent, request, 'Jeg kommer i morgen.');
  await bent.ok.patch('/me', { notifications: false });
  await reply(sara, request);
  expect(await notices(bent)).toMatchObject([
    { subject: 'Ny henvendelse: Dripping tap', text: expect.stringContaining(`/contact/${request.id}`) },
  ]);
  expect(await notices(sara)).toMatchObject([
    { subject: 'New reply: Dripping tap', text: expect.stringContaining('Jeg kommer i morgen.') },
  ]);
  expect(await notices(house.administrator)).toEqual([]);
});

test('the boxes hold open, closed and own requests, latest message first', async () => {
  const [first, second] = [await write(sara, { subject: 'a' }), await write(sara, { subject: 'b' })];
  await write(sara, { subject: 'c' });
  await write(bent, { subject: 'd', to_role: 'administrator' });
  server.clock.advance(MINUTE);
  await reply(sara, first);
  await bent.ok.post(`/contact-requests/${second.id}/close`);
  expect(await subjects(bent, '?box=inbox')).toEqual(['a', 'c']);
  expect(await subjects(bent, '?box=closed')).toEqual(['b']);
  expect(await subjects(bent, '?box=sent')).toEqual(['d']);
  expect(await subjects(bent)).toEqual(['a', 'd', 'c', 'b']);
});

test('someone with both roles pages through each request once', async () => {
  await house.add('administrator', undefined, { person: bent });
  const now = server.clock.now();
  const rows = Array.from({ length: 120 }, (_, n) => ({
    property_id: house.id,
    from_id: n % 5 ? sara.id : bent.id,
    to_role: n % 2 ? 'caretaker' : 'administrator',
    status: n % 3 ? 'open' : 'closed',
    category: 'question',
    subject: `${n}`,
    created_at: now,
    updated_at: now,
  }));
  await server.db.insertInto('contact_requests').values(rows).execute();
  expect(await subjects(bent)).toEqual(rows.map(({ subject }) => subject).reverse());
});

test('a request waits for whoever takes the role, and outlives its sender without their name', async () => {
  await house.administrator.ok.delete(`/members/${bent.memberId}`);
  await write(sara);
  await sara.ok.delete('/me');
  expect(await allPages(await house.add('caretaker'), requests)).toMatchObject([
    { subject: 'Dripping tap', from_name: null, from_units: [] },
  ]);
});

test('bad input is refused by field, and a thread has a limit', async () => {
  const faults = async (body) => Object.keys((await sara.post(requests, body)).body.fields);
  expect(await faults({ to_role: 'board', subject: ' ' })).toEqual([
    'to_role',
    'subject',
    'category',
    'body',
  ]);
  const { file_path } = await sara.ok.upload(await makePdf());
  expect(await faults({ ...TAP, photo_path: file_path })).toEqual(['photo_path']);
  expect(await subjects(sara)).toEqual([]);

  const request = await write(sara);
  const message = { request_id: request.id, author_id: sara.id, body: 'x', created_at: server.clock.now() };
  await server.db
    .insertInto('contact_messages')
    .values(Array(MAX_THREAD_MESSAGES - 2).fill(message))
    .execute();
  expect(outcome(await reply(sara, request))).toBe('201');
  expect(outcome(await reply(sara, request))).toBe('409 thread_full');
});
