import { MINUTE } from '@resident/contract/time';
import { afterAll, expect, test } from 'vitest';
import { outcome } from '../support/client';
import { createRelay } from '../support/relay';
import { useServer } from '../support/use-server';

const relay = await createRelay();
await relay.start();
const server = useServer({ SMTP_URL: relay.url, MAIL_FROM: 'Søgården <post@example.dk>' });
afterAll(() => relay.stop());

const receivedBy = (to) => relay.received.filter((message) => message.to === to);

test('a code arrives through the relay and signs in', async () => {
  await server.anonymous.ok.post('/auth/code', { email: 'grethe@example.dk', locale: 'da' });
  const [message] = receivedBy('grethe@example.dk');
  expect(message.from).toBe('post@example.dk');
  const code = /\d{8}/.exec(message.text)[0];
  expect(outcome(await server.anonymous.post('/auth/sign-in', { email: 'grethe@example.dk', code }))).toBe(
    '200',
  );
});

test('a name cannot add a header or a recipient', async () => {
  const { administrator, path } = await server.building({ name: 'Ærø\r\nBcc: other@example.dk' });
  await administrator.ok.post(`${path}/members`, { email: 'ole@example.dk', role: 'caretaker' });
  await server.runJobs();
  expect(receivedBy('ole@example.dk')).toMatchObject([
    { subject: 'You are invited to Ærø Bcc: other@example.dk' },
  ]);
});

test('a dead relay fails no write; the mail waits, and goes once when the relay is back', async () => {
  const { administrator, path } = await server.building();
  await server.runJobs();
  await relay.stop();
  expect(outcome(await server.anonymous.post('/auth/code', { email: 'bo@example.dk' }))).toBe(
    '503 mail_unavailable',
  );
  expect(
    outcome(await administrator.post(`${path}/members`, { email: 'bo@example.dk', role: 'caretaker' })),
  ).toBe('201');
  await server.runJobs();
  await relay.start();
  server.clock.advance(MINUTE);
  await server.runJobs();
  await server.runJobs();
  expect(receivedBy('bo@example.dk')).toHaveLength(1);
  expect(await server.db.selectFrom('mail_queue').selectAll().execute()).toEqual([]);
});
