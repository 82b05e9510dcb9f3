import fs from 'node:fs';
import { deflateSync } from 'node:zlib';
import { DAY, HOUR } from '@resident/contract/time';
import { expect, test } from 'vitest';
import { contextOf } from '../../core/context';
import { checkNewPdfs } from '../../services/signatures/check-pdf';
import { outcome } from '../support/client';
import { addDocument } from '../support/documents';
import { makePdf, makePhoto } from '../support/samples';
import { replaceFile, sendForSigning, sign } from '../support/signing';
import { useServer } from '../support/use-server';

const server = useServer();

const send = (house, document, signers, values?, sender = house.administrator) =>
  sender.post(`${house.path}/signatures`, {
    document_id: document.id,
    signer_ids: signers.map(({ id }) => id),
    ...values,
  });
const subjectsTo = async (person) =>
  (await server.mailTo(person.email)).map(({ subject }) => subject).slice(1);

test('a board member sends a document, and each signer is mailed a link in their own language', async () => {
  const house = await server.building();
  const chair = await house.add('board', '1A', { name: 'Mette Holm' });
  const ole = await house.add('resident', '2A', { locale: 'da' });
  const document = await addDocument(house, { title: 'Årsrapport 2026 – A/B Søgården' });
  const { status, body } = await send(house, document, [ole, chair, ole], {}, chair);

  expect(status).toBe(201);
  expect(body).toMatchObject({
    status: 'open',
    created_by: chair.id,
    sender_name: 'Mette Holm',
    signer_count: 2,
  });
  expect(body).toMatchObject({ file_path: document.file_path, sha256: document.sha256 });
  expect(Date.parse(body.expires_at) - Date.parse(body.created_at)).toBe(14 * DAY);
  const mail = (await server.mailTo(ole.email)).at(-1);
  expect(mail.subject).toBe('Til underskrift: Årsrapport 2026 – A/B Søgården');
  expect(mail.text).toContain(`/p/${house.id}/sign/${body.id}`);
  expect(await subjectsTo(chair)).toEqual(['Please sign: Årsrapport 2026 – A/B Søgården']);
  expect((await ole.ok.get(`${house.path}/home`)).unsigned_documents).toBe(1);
  expect((await house.administrator.ok.get(`${house.path}/home`)).unsigned_documents).toBe(0);
});

test('only the board and the administrator send, and a rental property can', async () => {
  const house = await server.building({ type: 'rental' });
  const [tenant, caretaker] = [await house.add('resident', '1A'), await house.add('caretaker')];
  const document = await addDocument(house);
  for (const sender of [tenant, caretaker]) {
    expect(outcome(await send(house, document, [tenant], {}, sender))).toBe('403 forbidden');
    expect(outcome(await sender.get(`/documents/${document.id}/signers`))).toBe('403 forbidden');
  }
  expect(outcome(await send(house, document, [tenant]))).toBe('201');
});

test('sender and signers must be allowed to see the document', async () => {
  const [house, other] = [await server.building(), await server.building()];
  const [owner, chair] = [await house.add('resident', '2B', { name: 'Åse' }), await house.add('board', '1A')];
  const document = await addDocument(house, { unit_id: owner.unitId });

  const { items } = await house.administrator.ok.get(`/documents/${document.id}/signers`);
  expect(items).toEqual([
    {
      id: house.administrator.id,
      name: 'Anne Kjær',
      roles: ['administrator'],
      unit_labels: [],
      in_unit: false,
    },
    { id: owner.id, name: 'Åse', roles: ['resident'], unit_labels: ['2B'], in_unit: true },
  ]);
  for (const signers of [[], [owner, chair], [other.administrator]])
    expect(Object.keys((await send(house, document, signers)).body.fields)).toEqual(['signer_ids']);
  expect(outcome(await send(house, document, [owner], {}, chair))).toBe('404 not_found');
  expect(outcome(await send(other, document, [other.administrator]))).toBe('404 not_found');
});

test('the deadline lies in the future, and within a year', async () => {
  const house = await server.building();
  const document = await addDocument(house);
  const inDays = (days) =>
    send(house, document, [house.administrator], { expires_at: new Date(Date.now() + days * DAY) });
  for (const days of [-1, 367]) expect(Object.keys((await inDays(days)).body.fields)).toEqual(['expires_at']);
  expect(outcome(await inDays(365))).toBe('201');
});

/** Under a megabyte on disk, and 400 MB once unpacked. */
function swellingPdf() {
  const packed = deflateSync(Buffer.alloc(400 * 1_048_576, ' '), { level: 1 });
  const head = `%PDF-1.7\n1 0 obj\n<</Type/ObjStm/N 1/First 4/Filter/FlateDecode/Length ${packed.length}>>\nstream\n`;
  return Buffer.concat([Buffer.from(head), packed, Buffer.from('\nendstream\nendobj\n%%EOF')]);
}

test.each([
  ['a locked PDF', () => makePdf({ password: 'hemmelig' }), /needs a password/],
  ['a PDF that is cut short', async () => (await makePdf()).subarray(0, 300), /cannot be read/],
  ['text with a PDF’s first line', () => Buffer.from('%PDF-1.7\nHej med dig'), /cannot be read/],
  ['a PDF that unpacks beyond reason', swellingPdf, /cannot be read/],
  ['a photo', () => makePhoto().toBuffer(), /is a picture/],
])('%s is refused with the reason', async (_name, make, reason) => {
  const house = await server.building();
  const document = await addDocument(house, { bytes: await make() });
  const { status, body } = await send(house, document, [house.administrator]);
  expect(status).toBe(400);
  expect(body.fields.document_id).toMatch(reason);
});

test('filed PDFs are checked ahead of time, and a sender gets the same answers', async () => {
  const house = await server.building();
  const files = [await makePdf(), await makePdf({ password: 'hemmelig' }), await makePdf(), await makePdf()];
  const documents = [];
  for (const bytes of files) documents.push(await addDocument(house, { bytes }));
  const [, , mended, damaged] = documents.map(({ file_path }) => server.runtime.files.locate(file_path));
  const checks = () =>
    Promise.all(
      documents.map(async ({ file_path }) => {
        const file = server.db.selectFrom('files').select('pdf_check').where('path', '=', file_path);
        return (await file.executeTakeFirst()).pdf_check;
      }),
    );

  fs.writeFileSync(mended, 'damaged while it is checked');
  while ((await checks()).includes(null)) await checkNewPdfs.run(contextOf(server.runtime));
  expect(await checks()).toEqual(['readable', 'pdf_locked', 'undecided', 'readable']);
  fs.writeFileSync(mended, files[2]);
  fs.writeFileSync(damaged, 'damaged since');

  const answers = [];
  for (const document of documents) {
    const { status, body } = await send(house, document, [house.administrator]);
    answers.push(body.fields?.document_id ?? status);
  }
  expect(answers).toEqual([
    201,
    expect.stringMatching(/needs a password/),
    201,
    expect.stringMatching(/cannot be read/),
  ]);
});

test('the sender reminds those who are missing, once a day', async () => {
  const house = await server.building();
  const [early, late] = [await house.add('board', '1A'), await house.add('board', '2A')];
  const request = await sendForSigning(house, [early, late]);
  await sign(early, request);
  const remind = async (person) => outcome(await person.post(`${request.path}/remind`));

  expect(await remind(early)).toBe('403 forbidden');
  expect(await remind(house.administrator)).toBe('200');
  server.clock.advance(23 * HOUR);
  expect(await remind(house.administrator)).toBe('409 already_reminded');
  server.clock.advance(HOUR);
  expect(await remind(house.administrator)).toBe('200');
  expect(await subjectsTo(early)).toEqual(['Please sign: Referat']);
  expect((await subjectsTo(late)).filter((subject) => subject.startsWith('Reminder'))).toHaveLength(2);
});

test('withdrawing ends a request, and the signers hear of it', async () => {
  const house = await server.building();
  const [chair, signer] = [await house.add('board', '1A'), await house.add('resident', '2A')];
  const request = await sendForSigning(house, [signer], { sender: chair });
  expect(outcome(await signer.post(`${request.path}/withdraw`))).toBe('403 forbidden');
  expect((await chair.ok.post(`${request.path}/withdraw`)).status).toBe('withdrawn');
  expect(outcome(await sign(signer, request))).toBe('409 request_closed');
  expect(outcome(await chair.get(`${request.path}/receipt.pdf`))).toBe('409 no_receipt');
  expect(await subjectsTo(signer)).toContain('Withdrawn: Referat');
});

test('sending a replaced document again withdraws the old request and pins the new file', async () => {
  const house = await server.building();
  const signer = await house.add('board', '1A');
  const old = await sendForSigning(house, [signer]);
  const document = await replaceFile(house, old);
  expect(outcome(await house.administrator.post(`${old.path}/remind`))).toBe('409 doc_changed');
  expect(outcome(await send(house, document, [signer], { replaces_id: old.id }, signer))).toBe(
    '403 forbidden',
  );

  const { body: fresh } = await send(house, document, [signer], { replaces_id: old.id });
  expect(fresh).toMatchObject({ status: 'open', sha256: document.sha256, replaced: false });
  const before = await signer.ok.get(old.path);
  expect([before.status, before.events.at(-1).kind]).toEqual(['withdrawn', 'superseded']);
});
