import { expect, test } from 'vitest';
import { outcome, tally } from '../support/client';
import { addDocument } from '../support/documents';
import { makePdf } from '../support/samples';
import { sendForSigning, sign } from '../support/signing';
import { useServer } from '../support/use-server';

const server = useServer();
const bytes = await makePdf();

/** Runs `race` on ten new requests. The side that has less to do starts a little later each round, so both win some. */
async function rounds(signerCount, race) {
  const house = await server.building();
  const signers = await Promise.all(Array.from({ length: signerCount }, () => house.add('board', '1A')));
  for (let round = 0; round < 10; round++) {
    const request = await sendForSigning(house, signers, { bytes });
    const read = () => house.administrator.ok.get(request.path);
    const soon = (act) => new Promise((resolve) => setTimeout(resolve, round * 2)).then(act);
    await race({ house, signers, request, read, soon });
  }
}

test('the last signers sign at once, each twice: completed once, with one mail each', async () => {
  let sender;
  await rounds(4, async ({ house, signers, request, read }) => {
    sender = house.administrator;
    const answers = await Promise.all([...signers, ...signers].map((signer) => sign(signer, request)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 409, 409, 409, 409]);
    const { status, signatures, events } = await read();
    expect(status).toBe('completed');
    expect(
      signatures.filter(({ signed_at, doc_sha256 }) => signed_at && doc_sha256 === request.sha256),
    ).toHaveLength(4);
    expect(events.filter(({ kind }) => kind === 'completed')).toHaveLength(1);
  });
  expect(
    (await server.mailTo(sender.email)).filter(({ subject }) => subject.startsWith('Signed by')),
  ).toHaveLength(10);
});

test('the last signature, a decline and a withdrawal at once: one of them ends the request', () =>
  rounds(1, async ({ house, signers: [signer], request, read, soon }) => {
    const answers = await Promise.all([
      sign(signer, request),
      soon(() => signer.post(`${request.path}/decline`)),
      soon(() => house.administrator.post(`${request.path}/withdraw`)),
    ]);
    expect(tally(answers)).toEqual({ 200: 1, '409 request_closed': 2 });
    expect((await read()).status).toBe(
      ['completed', 'declined', 'withdrawn'][answers.findIndex(({ status }) => status === 200)],
    );
  }));

test('signing while the document is deleted: a signature never loses its document', () =>
  rounds(1, async ({ house, signers: [signer], request, soon }) => {
    const answers = await Promise.all([
      sign(signer, request),
      soon(() => house.administrator.delete(`/documents/${request.document_id}`)),
    ]);
    expect([
      ['200', '409 document_signed'],
      ['409 request_closed', '204'],
    ]).toContainEqual(answers.map(outcome));
  }));

test('sending while the file is replaced: the pinned file is never swept', () =>
  rounds(1, async ({ house, signers: [signer], soon }) => {
    const { administrator } = house;
    const document = await addDocument(house, { bytes });
    const { file_path } = await administrator.ok.upload(await makePdf());
    const [sent] = await Promise.all([
      administrator.post(`${house.path}/signatures`, { document_id: document.id, signer_ids: [signer.id] }),
      soon(() => administrator.ok.put(`/documents/${document.id}/file`, { file_path })),
    ]);
    const result = sent.status === 201 ? await signer.get(`/files/${sent.body.file_path}`) : sent;
    expect(['200', '409 doc_changed']).toContain(outcome(result));
  }));

test('signing while being removed: completed or withdrawn, never left waiting', () =>
  rounds(1, async ({ house, soon }) => {
    const leaver = await house.add('resident', '2A');
    const request = await sendForSigning(house, [leaver], { bytes });
    const [signed] = await Promise.all([
      sign(leaver, request),
      soon(() => house.administrator.ok.delete(`/members/${leaver.memberId}`)),
    ]);
    const { status } = await house.administrator.ok.get(request.path);
    expect([
      ['200', 'completed'],
      ['403 membership_removed', 'withdrawn'],
    ]).toContainEqual([outcome(signed), status]);
  }));

test('readers who meet an overdue request at once expire it once', () =>
  rounds(1, async ({ request, read }) => {
    server.clock.set(request.expires_at);
    for (const { events } of await Promise.all([read(), read(), read(), read()]))
      expect(events.map(({ kind }) => kind)).toEqual(['sent', 'expired']);
  }));
