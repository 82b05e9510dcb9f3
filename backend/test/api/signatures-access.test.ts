import { DAY } from '@resident/contract/time';
import { expect, test } from 'vitest';
import { outcome } from '../support/client';
import { addDocument } from '../support/documents';
import { hashOf, readReceipt, replaceFile, sendForSigning, sign } from '../support/signing';
import { useServer } from '../support/use-server';

const server = useServer();

const listed = async (house, person, query = '') =>
  (await person.ok.get(`${house.path}/signatures${query}`)).items.map(({ id }) => id);

test('a request is seen by its sender, its signers and the administrator, and nobody else', async () => {
  const house = await server.building();
  const [chair, signer] = [await house.add('board', '1A'), await house.add('resident', '2A')];
  const request = await sendForSigning(house, [signer], { sender: chair });
  await sign(signer, request);
  await replaceFile(house, request);
  server.clock.advance(2 * DAY);
  await server.runJobs();

  for (const person of [chair, signer, house.administrator]) {
    expect(await listed(house, person)).toEqual([request.id]);
    expect(await listed(house, person, `?sha256=${request.sha256}`)).toEqual([request.id]);
    expect(await listed(house, person, `?sha256=${hashOf('another')}`)).toEqual([]);
    expect(hashOf(await person.ok.get(`/files/${request.file_path}`))).toBe(request.sha256);
  }
  for (const person of [await house.add('board', '3A'), await house.add('caretaker')]) {
    expect(await listed(house, person, `?sha256=${request.sha256}`)).toEqual([]);
    for (const path of [request.path, `${request.path}/receipt.pdf`, `/files/${request.file_path}`])
      expect(outcome(await person.get(path))).toBe('404 not_found');
    for (const action of ['opened', 'decline', 'withdraw', 'remind'])
      expect(outcome(await person.post(`${request.path}/${action}`))).toBe('404 not_found');
    expect(outcome(await sign(person, request))).toBe('404 not_found');
  }
});

test('a newcomer gets nothing of the last household’s request, and neither does the household', async () => {
  const house = await server.building();
  const leaver = await house.add('resident', '2B');
  const request = await sendForSigning(house, [leaver], { unit_id: leaver.unitId });
  await sign(leaver, request);
  await house.administrator.ok.delete(`/members/${leaver.memberId}`);
  const newcomer = await house.add('resident', '2B');

  expect(await listed(house, newcomer)).toEqual([]);
  for (const path of [request.path, `${request.path}/receipt.pdf`, `/files/${request.file_path}`]) {
    expect(outcome(await newcomer.get(path))).toBe('404 not_found');
    expect(outcome(await leaver.get(path))).toBe('403 membership_removed');
  }
});

test('someone who moves within the building keeps what they signed, and no other paper of the unit', async () => {
  const house = await server.building();
  const mover = await house.add('resident', '2B');
  const signed = await sendForSigning(house, [mover], { unit_id: mover.unitId });
  const unsigned = await sendForSigning(house, [mover], { unit_id: mover.unitId });
  await sign(mover, signed);
  await house.administrator.ok.patch(`/members/${mover.memberId}`, { unit_id: await house.unit('4A') });

  expect(outcome(await mover.get(`/files/${signed.file_path}`))).toBe('200');
  expect(outcome(await mover.get(`/files/${unsigned.file_path}`))).toBe('404 not_found');
  expect(await mover.ok.get(unsigned.path)).toMatchObject({ file_path: null, can_sign: false });
  expect(outcome(await sign(mover, unsigned))).toBe('403 forbidden');
  await mover.ok.post(`${unsigned.path}/decline`);
  expect(
    (await readReceipt(await mover.ok.get(`${unsigned.path}/receipt.pdf`))).originalHash,
  ).toBeUndefined();
});

test('leaving withdraws what waits for the leaver, and their signatures keep their name', async () => {
  const house = await server.building();
  const [leaver, other] = [
    await house.add('board', '1A', { name: 'Mette Holm' }),
    await house.add('board', '2A'),
  ];
  const [given, awaited] = [
    await sendForSigning(house, [leaver, other]),
    await sendForSigning(house, [leaver, other]),
  ];
  await sign(leaver, given);
  await house.administrator.ok.patch(`/members/${leaver.memberId}`, { role: 'resident' });
  expect((await other.ok.get(awaited.path)).status).toBe('open');
  await leaver.ok.delete('/me');

  const withdrawn = await other.ok.get(awaited.path);
  expect([withdrawn.status, withdrawn.events.at(-1).kind]).toEqual(['withdrawn', 'signer_left']);
  expect(JSON.stringify(withdrawn)).not.toContain('Mette');
  const { body } = await sign(other, given);
  expect(body.status).toBe('completed');
  expect(body.signatures[0]).toMatchObject({ name: 'Mette Holm', email: leaver.email });
  expect(body.events[1]).toMatchObject({ kind: 'signed', actor_name: 'Mette Holm' });
});

test('a signed document cannot be deleted; an unsigned one takes its files along', async () => {
  const house = await server.building();
  const { administrator } = house;
  const [first, second] = [await house.add('board', '1A'), await house.add('board', '2A')];
  const [signed, unsigned] = [
    await sendForSigning(house, [first, second]),
    await sendForSigning(house, [first]),
  ];
  await sign(first, signed);
  await administrator.ok.post(`${signed.path}/withdraw`);
  expect(outcome(await administrator.delete(`/documents/${signed.document_id}`))).toBe('409 document_signed');

  await replaceFile(house, unsigned);
  await administrator.ok.delete(`/documents/${unsigned.document_id}`);
  expect(await first.ok.get(unsigned.path)).toMatchObject({
    status: 'withdrawn',
    document_id: null,
    file_path: null,
  });
  expect(outcome(await first.get(`/files/${unsigned.file_path}`))).toBe('404 not_found');
  expect(outcome(await sign(first, unsigned))).toBe('409 request_closed');
  server.clock.advance(2 * DAY);
  await server.runJobs();
  await expect(server.runtime.files.hash(unsigned.file_path)).rejects.toThrow(/ENOENT/);
});

test('the list pages through what one has sent and is to sign, newest first and each once', async () => {
  const house = await server.building();
  const [chair, other] = [await house.add('board', '1A'), await house.add('board', '2A')];
  const document = await addDocument(house);
  const ids = [];
  for (let index = 0; index < 53; index++) {
    const [sender, signer] = [
      [chair, other],
      [other, chair],
      [chair, chair],
    ][index % 3];
    ids.unshift((await sendForSigning(house, [signer], { sender, document })).id);
  }
  const first = await chair.ok.get(`${house.path}/signatures`);
  const rest = await listed(house, chair, `?cursor=${first.next_cursor}`);
  expect([...first.items.map(({ id }) => id), ...rest]).toEqual(ids);

  await chair.ok.post(`/signatures/${ids.at(-1)}/withdraw`);
  expect(await listed(house, other, '?status=finished')).toEqual([ids.at(-1)]);
  expect(await listed(house, other, '?status=open')).not.toContain(ids.at(-1));
});
