import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import { PDFDocument } from '@cantoo/pdf-lib';
import { MAX_FILE_BYTES } from '@resident/contract/limits';
import { expect, test } from 'vitest';
import { addDocument } from '../support/documents';
import { extraPdfs, makePdf } from '../support/samples';
import { hashOf, readReceipt, replaceFile, sendForSigning, sign } from '../support/signing';
import { useServer } from '../support/use-server';

const server = useServer();

const receiptOf = async (person, request, query = '') =>
  readReceipt(await person.ok.get(`${request.path}/receipt.pdf${query}`));

async function pdfWith(change) {
  const pdf = await PDFDocument.load(await makePdf());
  change(pdf);
  return Buffer.from(await pdf.save());
}

const samples = [
  { name: 'many pages', bytes: await makePdf({ pages: 120 }) },
  {
    name: 'printing restricted',
    bytes: await pdfWith((pdf) => pdf.encrypt({ ownerPassword: 'ejer', permissions: {} })),
  },
  {
    name: 'the largest size',
    bytes: await pdfWith(({ context }) =>
      context.register(context.stream(randomBytes(MAX_FILE_BYTES - 4096))),
    ),
  },
  // What a PDF holds is nothing to the database, so one engine will do.
  ...(process.env.TEST_ENGINE === 'postgres' ? extraPdfs() : []),
];

test.each(samples)(
  '$name goes from upload to receipt, unless it needs a password',
  async ({ name, bytes }) => {
    const house = await server.building();
    const { administrator } = house;
    const document = await addDocument(house, { bytes });
    if (name === 'open-password.pdf')
      return expect(sendForSigning(house, [administrator], { document })).rejects.toThrow(/needs a password/);

    const request = await sendForSigning(house, [administrator], { document });
    const sha256 = hashOf(await administrator.ok.get(`/files/${request.file_path}`));
    expect(sha256).toBe(hashOf(bytes));
    expect((await sign(administrator, request, { sha256 })).body.status).toBe('completed');
    expect(await receiptOf(administrator, request)).toMatchObject({
      originalHash: sha256,
      text: expect.stringContaining(sha256),
    });
  },
);

test('the receipt holds the evidence, in either language, and outlives a replacement', async () => {
  const house = await server.building();
  const signer = await house.add('board', '1A', { name: 'Mette Holm' });
  server.clock.set('2027-01-15T09:00:07Z');
  const request = await sendForSigning(house, [signer], { title: 'Årsrapport 2026 – A/B Søgården' });
  await sign(signer, request, { typed_name: 'Mette K. Holm', locale: 'da' });
  await replaceFile(house, request);

  const english = await receiptOf(signer, request);
  for (const fact of [
    'Årsrapport 2026 – A/B Søgården',
    'Property A/B Søgården',
    '1. Mette Holm Typed name Mette K. Holm',
    signer.email,
    'Signed 15 January 2027, 10:00 (2027-01-15 09:00:07 UTC)',
    'Jeg underskriver. Jeg har læst dokumentet',
    'one-time code',
    'simple electronic signatures',
  ])
    expect(english.text).toContain(fact);
  expect(english.text).not.toContain('127.0.0.1');
  expect(english.originalHash).toBe(request.sha256);
  expect((await receiptOf(signer, request, '?locale=da')).text).toContain(
    'Underskrevet 15. januar 2027 kl. 10.00',
  );
});

test('names in any script are stored exactly, and printed as letters or code points', async () => {
  const printed = {
    'Søren Ærø': 'Søren Ærø',
    'Łukasz Şahin': 'Łukasz Şahin',
    Олена: 'Олена',
    محمد: 'محمد',
    王芳: '[U+738B][U+82B3]',
    'Ole\u202ekiV': 'Ole[U+202E]kiV',
  };
  const house = await server.building();
  const signers = await Promise.all(
    Object.keys(printed).map((name) => house.add('resident', '1A', { name })),
  );
  const request = await sendForSigning(house, signers);
  for (const signer of signers) await sign(signer, request);

  const { signatures } = await house.administrator.ok.get(request.path);
  expect(signatures.map(({ typed_name }) => typed_name).sort()).toEqual(Object.keys(printed).sort());
  const { text } = await receiptOf(house.administrator, request);
  for (const name of Object.values(printed)) expect(text).toContain(name);
  expect(text).not.toMatch(/[?\0\ufffd]/);
});

test('a hundred signers run over several pages, and none is split or lost', async () => {
  const house = await server.building();
  const signers = await Promise.all(
    Array.from({ length: 100 }, (_, index) => server.signIn({ name: `Beboer ${index}` })),
  );
  const membership = { property_id: house.id, role: 'resident', status: 'active', invited_at: new Date() };
  await server.db
    .insertInto('memberships')
    .values(signers.map(({ id, email }) => ({ ...membership, user_id: id, invited_email: email })))
    .execute();
  const request = await sendForSigning(house, signers);
  await Promise.all(signers.map((signer) => sign(signer, request)));

  const { pages } = await receiptOf(house.administrator, request);
  expect(pages.at(-1)).toContain(`Page ${pages.length} of ${pages.length}`);
  expect(pages.length).toBeGreaterThan(5);
  for (const { name, email } of signers)
    expect(
      pages.filter((page) => page.includes(`${name} Typed name ${name} E-mail address ${email}`)),
    ).toHaveLength(1);
});

test('a declined request has a receipt, and a damaged original is left out of it', async () => {
  const house = await server.building();
  const [first, second] = [await house.add('board', '1A'), await house.add('board', '2A')];
  const request = await sendForSigning(house, [first, second, house.administrator]);
  await sign(first, request);
  await second.ok.post(`${request.path}/decline`, { reason: '王'.repeat(500) });
  await fs.appendFile(server.runtime.files.locate(request.file_path), '\n');

  const { text, originalHash } = await receiptOf(first, request);
  for (const fact of ['1 of 3 signed', 'Not attached', 'Had not answered']) expect(text).toContain(fact);
  expect(text.match(/\[U\+738B\]/g)).toHaveLength(500);
  expect(originalHash).toBeUndefined();
  expect((await first.ok.get(request.path)).my_status).toBe('signed');
});
