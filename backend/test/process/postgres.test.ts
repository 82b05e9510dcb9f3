import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { freePort } from '../../../scripts/lib/free-port.mjs';
import { startCluster } from '../../../scripts/lib/postgres.mjs';
import { clientFor, outcome } from '../support/client';
import { createRelay } from '../support/relay';
import { makePdf } from '../support/samples';
import { createSite } from './support/site';

async function query(site, text) {
  const client = new pg.Client(site.env.DATABASE_URL);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

async function siteWithRelay() {
  const relay = await createRelay();
  await relay.start();
  onTestFinished(() => relay.stop());
  const site = await createSite('postgres', { SMTP_URL: relay.url });
  const codeFor = (email) => /\d{8}/.exec(relay.received.findLast(({ to }) => to === email).text)[0];
  const invitations = () => relay.received.map(({ to }) => to).filter((to) => to.startsWith('nabo'));
  return { relay, site, setUp: () => site.setUp({ codeFor }), invitations };
}

test('while PostgreSQL is down calls get a clear error, and afterwards they work unaided', async () => {
  const cluster = await startCluster({ fsync: 'off' });
  onTestFinished(() => cluster.remove());
  const site = await createSite('embedded', { DATABASE_URL: cluster.url });
  await site.start();
  const { administrator, path, unit } = await site.setUp();
  await unit('1A');
  cluster.halt();
  expect(outcome(await site.anonymous.get('/health'))).toBe('503 database_unavailable');
  expect(outcome(await administrator.post(`${path}/units`, { label: '2A' }))).toBe(
    '503 database_unavailable',
  );
  cluster.start();
  await unit('3A');
  expect((await administrator.ok.get(`${path}/units`)).items).toMatchObject([
    { label: '1A' },
    { label: '3A' },
  ]);
});

test('two processes on one database and folder migrate once, share files and send each mail once', async () => {
  const { site, setUp, invitations } = await siteWithRelay();
  const servers = await Promise.all([site.start(), site.start({ PORT: String(await freePort()) })]);
  const { administrator, path } = await setUp();
  const both = servers.map(({ url }) => clientFor(url, administrator.token));
  const pdf = await makePdf();
  expect(await both[1].ok.get(`/files/${(await both[0].ok.upload(pdf)).file_path}`)).toEqual(pdf);

  const emails = Array.from({ length: 40 }, (_, n) => `nabo${n}@example.dk`);
  await Promise.all(
    emails.map((email, n) => both[n % 2].ok.post(`${path}/members`, { email, role: 'caretaker' })),
  );
  await vi.waitUntil(async () => (await query(site, 'select from mail_queue')).length === 0, {
    timeout: 30_000,
    interval: 200,
  });
  expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([0, 0]);
  expect(invitations().sort()).toEqual(emails.sort());
  expect(servers.map((server) => server.output()).join()).not.toContain('failed');
});

test('mail waits out a dead relay and a kill, and the log names nobody', async () => {
  const { relay, site, setUp, invitations } = await siteWithRelay();
  const server = await site.start();
  const { administrator, path } = await setUp();
  await relay.stop();
  await administrator.ok.post(`${path}/members`, { email: 'nabo@example.dk', role: 'caretaker' });
  expect(outcome(await site.anonymous.post('/auth/code', { email: 'nabo@example.dk' }))).toBe(
    '503 mail_unavailable',
  );
  const isWaiting = "select from mail_queue where attempts > 0 and send_after < now() + '1 minute'";
  await vi.waitUntil(async () => (await query(site, isWaiting)).length > 0, {
    timeout: 10_000,
    interval: 100,
  });
  await server.stop('SIGKILL');
  expect(server.output()).toMatch(/mail \d+, attempt 1 failed/);
  for (const secret of ['@example.dk', 'Søgården', 'Søren', administrator.token]) {
    expect(server.output()).not.toContain(secret);
  }

  await relay.start();
  await site.start();
  await vi.waitFor(() => expect(invitations()).toEqual(['nabo@example.dk']), 20_000);
});

test('a database that a newer release has migrated is refused untouched', async () => {
  const site = await createSite('postgres');
  await (await site.start()).stop();
  await query(site, "insert into kysely_migration values ('9999-later', '2099-01-01T00:00:00.000Z')");
  const before = await query(site, 'select * from kysely_migration order by name');
  expect(await site.run([])).toEqual({ code: 1, output: expect.stringMatching(/newer release.*Install/) });
  expect(await query(site, 'select * from kysely_migration order by name')).toEqual(before);
});
