import fs from 'node:fs/promises';
import { DAY, MINUTE } from '@resident/contract/time';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { outcome } from '../support/client';
import { hashOf, replaceFile, sendForSigning, sign } from '../support/signing';
import { useServer } from '../support/use-server';

const server = useServer();

async function twoSigners() {
  const house = await server.building();
  const mette = await house.add('board', '1A', { name: 'Mette Holm' });
  const ole = await house.add('board', '3A', { name: 'Ole Vik', locale: 'da' });
  return { house, mette, ole, request: await sendForSigning(house, [mette, ole]) };
}
const lastMail = async (person) => (await server.mailTo(person.email)).at(-1);

test('the request is completed when both have signed, each with a time and the hash', async () => {
  const { house, mette, ole, request } = await twoSigners();
  await mette.ok.post(`${request.path}/opened`);
  await mette.ok.post(`${request.path}/opened`);
  await house.administrator.ok.post(`${request.path}/opened`);
  expect((await sign(mette, request, {}, { 'user-agent': 'Mettes iPad' })).body.status).toBe('open');
  expect(outcome(await sign(mette, request))).toBe('409 already_decided');
  expect(outcome(await mette.post(`${request.path}/decline`))).toBe('409 already_decided');
  expect((await sign(ole, request)).body.status).toBe('completed');

  const { signatures, events } = await house.administrator.ok.get(request.path);
  const signed = {
    status: 'signed',
    signed_at: expect.any(String),
    doc_sha256: request.sha256,
    ip: '127.0.0.1',
  };
  expect(signatures).toMatchObject([
    {
      ...signed,
      name: 'Mette Holm',
      email: mette.email,
      device: 'Mettes iPad',
      consent: expect.stringMatching(/^I sign\./),
    },
    { ...signed, typed_name: 'Ole Vik', consent: expect.stringMatching(/^Jeg underskriver\./) },
  ]);
  expect(events.map(({ kind }) => kind)).toEqual(['sent', 'opened', 'signed', 'signed', 'completed']);
  for (const person of [house.administrator, mette])
    expect((await lastMail(person)).subject).toBe('Signed by everyone: Referat');

  const seenByOle = (await ole.ok.get(request.path)).signatures;
  expect(seenByOle).toMatchObject([{ ip: null, device: null }, { ip: '127.0.0.1' }]);
});

test('a retry after a lost answer gets that answer', async () => {
  const { mette, ole, request } = await twoSigners();
  await sign(mette, request);
  const first = await sign(ole, request, {}, { 'idempotency-key': 'one' });
  const again = await sign(ole, request, {}, { 'idempotency-key': 'one' });
  expect([again.status, again.body]).toEqual([200, first.body]);
});

test('a file replaced after the request cannot be signed, by either hash', async () => {
  const { house, mette, request } = await twoSigners();
  const { sha256 } = await replaceFile(house, request);
  for (const hash of [request.sha256, sha256]) {
    const { status, body } = await sign(mette, request, { sha256: hash });
    expect([status, body.code, body.message]).toEqual([409, 'doc_changed', 'Document changed; reload.']);
  }
  expect(await mette.ok.get(request.path)).toMatchObject({ status: 'open', replaced: true, can_sign: false });
  expect((await mette.ok.get(`${house.path}/home`)).unsigned_documents).toBe(0);
});

test('other bytes in the signer’s hands, or on the server’s disk, cannot be signed', async () => {
  const { mette, request } = await twoSigners();
  expect(outcome(await sign(mette, request, { sha256: hashOf('other') }))).toBe('409 doc_changed');
  const location = server.runtime.files.locate(request.file_path);
  await fs.appendFile(location, '\n');
  for (const sha256 of [request.sha256, hashOf(await fs.readFile(location))])
    expect(outcome(await sign(mette, request, { sha256 }))).toBe('409 doc_changed');
  await fs.rm(location);
  expect(outcome(await sign(mette, request))).toBe('409 doc_changed');
});

test('only a signer signs, and with a name', async () => {
  const { house, mette, request } = await twoSigners();
  expect(outcome(await sign(house.administrator, request))).toBe('403 forbidden');
  for (const typed_name of ['', '   ', '\u200b', '...', 'x'.repeat(101)])
    expect(Object.keys((await sign(mette, request, { typed_name })).body.fields)).toEqual(['typed_name']);
});

test('one decline ends the request, and everyone hears why', async () => {
  const { house, mette, ole, request } = await twoSigners();
  const { status, signatures } = await ole.ok.post(`${request.path}/decline`, { reason: 'Punkt 3 mangler.' });
  expect(status).toBe('declined');
  expect(signatures[0]).toMatchObject({ status: 'declined', reason: 'Punkt 3 mangler.', signed_at: null });
  expect(outcome(await sign(mette, request))).toBe('409 request_closed');
  for (const person of [house.administrator, mette])
    expect((await lastMail(person)).text).toContain('Reason: Punkt 3 mangler.');
});

test('signing ends at the deadline itself, and a request seen as expired stays so', async () => {
  const { house, mette, ole, request } = await twoSigners();
  server.clock.set(Date.parse(request.expires_at) - 1);
  expect(outcome(await sign(mette, request))).toBe('200');
  server.clock.advance(1);
  expect(outcome(await sign(ole, request))).toBe('409 request_closed');
  expect((await ole.ok.get(`${house.path}/home`)).unsigned_documents).toBe(0);
  expect((await ole.ok.get(`${house.path}/signatures`)).items).toMatchObject([
    { status: 'expired', closed_at: request.expires_at },
  ]);
  server.clock.advance(-MINUTE);
  expect(outcome(await sign(ole, request))).toBe('409 request_closed');
});

test('an expiry is mailed once, though nobody looks; a completed request never expires', async () => {
  const { house, mette } = await twoSigners();
  const done = await sendForSigning(house, [mette], { title: 'Vedtægter' });
  await sign(mette, done);
  server.clock.advance(15 * DAY);
  await server.runJobs();
  await server.runJobs();
  const subjects = (await server.mailTo(mette.email)).map(({ subject }) => subject);
  expect(subjects.filter((subject) => subject.startsWith('Expired'))).toEqual(['Expired: Referat']);
  expect((await mette.ok.get(done.path)).status).toBe('completed');
});

test('the database refuses to change or remove the record', async () => {
  const { mette, ole, request } = await twoSigners();
  await sign(mette, request);
  await sign(ole, request);
  for (const statement of [
    `update signatures set typed_name = 'Another' where request_id = '${request.id}'`,
    `update signature_events set kind = 'opened'`,
    `update signature_requests set sha256 = 'another'`,
    `update signature_requests set status = 'open', closed_at = null where id = '${request.id}'`,
    ...['signatures', 'signature_events', 'signature_requests'].flatMap((table) => [
      `delete from ${table}`,
      `truncate ${table} cascade`,
    ]),
  ])
    await expect(sql.raw(statement).execute(server.db), statement).rejects.toThrow(/append-only/);
});
