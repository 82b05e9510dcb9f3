import fs from 'node:fs/promises';
import { addDocument } from '../backend/test/support/documents';
import { makePdf } from '../backend/test/support/samples';
import { hashOf, readReceipt, replaceFile, sendForSigning, sign } from '../backend/test/support/signing';
import { choose } from './support/files';
import { button, DESKTOP, expect, field, signInByMail, test, text } from './support/fixtures';

const CHANGED = 'Document changed; reload.';
const addressOf = (house, request) => `/p/${house.id}/sign/${request.id}`;

async function board(server) {
  const house = await server.building();
  const mette = await house.add('board', '1A', { name: 'Mette Holm' });
  return { house, mette, ole: await house.add('board', '3A', { name: 'Ole Vik' }) };
}

async function signAs(page, name) {
  await field(page, 'Your full name').fill(name);
  await page.getByRole('checkbox', { name: /^I sign/ }).check();
  await button(page, 'Sign').click();
}

test('Acceptance check 9: Signature tamper check', async ({ server, open }) => {
  const { house, mette, ole } = await board(server);
  const request = await sendForSigning(house, [mette, ole]);
  const reading = await open(mette, addressOf(house, request));
  await expect(text(reading, 'Same file as was sent')).toBeVisible();
  const { sha256 } = await replaceFile(house, request);

  for (const page of [reading, await open(ole, addressOf(house, request))]) {
    await signAs(page, 'My Name');
    await expect(text(page, CHANGED)).toBeVisible();
    await button(page, 'Reload').click();
    await expect(text(page, 'The document was replaced after it was sent')).toBeVisible();
    await expect(button(page, 'Sign')).toBeHidden();
  }
  expect((await mette.ok.get(request.path)).signed_count).toBe(0);

  const sender = await open(house.administrator, addressOf(house, request));
  await button(sender, 'Send the new version').click();
  await expect(text(sender, '2 chosen')).toBeVisible();
  await button(sender, 'Send for signing').click();
  await expect(text(sender, 'Sent for signing')).toBeVisible();
  expect((await mette.ok.get(`${house.path}/signatures`)).items).toMatchObject([
    { status: 'open', sha256, signer_count: 2 },
    { status: 'withdrawn' },
  ]);
});

test('Acceptance check 9: Signature tamper check, with bytes changed on disk', async ({ server, open }) => {
  const { house, mette, ole } = await board(server);
  const bytes = await makePdf();
  const request = await sendForSigning(house, [mette, ole], { bytes });
  const location = server.runtime.files.locate(request.file_path);
  const before = await open(mette, addressOf(house, request));
  await expect(text(before, 'Same file as was sent')).toBeVisible();
  await fs.writeFile(location, await makePdf());
  const after = await open(ole, addressOf(house, request));
  await expect(text(after, /^Not the file that was sent/)).toBeVisible();

  for (const page of [before, after]) {
    await signAs(page, 'My Name');
    await expect(text(page, CHANGED)).toBeVisible();
  }
  expect((await mette.ok.get(request.path)).signed_count).toBe(0);

  await fs.writeFile(location, bytes);
  await button(after, 'Reload').click();
  await expect(text(after, 'Same file as was sent')).toBeVisible();
  await expect(field(after, 'Your full name')).toHaveValue('My Name');
  await expect(text(after, 'You are signed in as Ole Vik')).toBeVisible();
  await field(after, 'Your full name').fill('ole v');
  await expect(text(after, 'You are signed in as')).toHaveCount(0);
  await signAs(after, 'Ole Vik');
  await expect(text(after, '1 of 2 signed')).toBeVisible();
});

test('Acceptance check 10: Signature completion', async ({ server, open }) => {
  const { house, mette, ole } = await board(server);
  const bytes = await makePdf({ pages: 2 });
  await addDocument(house, { bytes, title: 'Referat, december' });

  const chair = await open(mette, `/p/${house.id}/sign`, { viewport: DESKTOP });
  await button(chair, 'Send for signing').click();
  await button(chair, /Referat, december/).click();
  await button(chair, 'The whole board').click();
  await button(chair, 'Send for signing').click();
  await button(chair, 'Sign').click();
  await expect(text(chair, 'Type your full name.')).toBeVisible();
  await expect(text(chair, 'Tick “I sign” first.')).toBeVisible();
  await signAs(chair, 'Mette Holm');
  await expect(text(chair, 'Waiting for Ole Vik')).toBeVisible();

  // The link in the mail leads through sign-in.
  const [link] = /http\S+/.exec((await server.mailTo(ole.email)).at(-1).text);
  const phone = await open(undefined, new URL(link).pathname);
  await signInByMail(phone, server, ole.email);
  await signAs(phone, 'Ole Vik');
  await expect(text(phone, 'Completed')).toBeVisible();

  const request = await mette.ok.get(`/signatures/${link.split('/').at(-1)}`);
  const signed = { signed_at: expect.any(String), doc_sha256: hashOf(bytes) };
  expect(request).toMatchObject({ status: 'completed', signatures: [signed, signed] });
  await button(phone, /History and evidence/).click();
  await expect(text(phone, 'Ole Vik opened it')).toBeVisible();

  const download = phone.waitForEvent('download');
  await button(phone, 'Get the receipt').click();
  expect((await readReceipt(await fs.readFile(await (await download).path()))).originalHash).toBe(
    hashOf(bytes),
  );
});

test('the sender reminds, a signer declines, and the sender sees why', async ({ server, open }) => {
  const { house, mette, ole } = await board(server);
  const request = await sendForSigning(house, [ole], { sender: mette });
  const sender = await open(mette, addressOf(house, request));
  await button(sender, 'Remind').click();
  await button(sender.getByRole('dialog'), 'Remind').click();
  await expect(button(sender, 'Reminder sent')).toBeDisabled();

  const signer = await open(ole, addressOf(house, request));
  await button(signer, 'Decline').click();
  await field(signer, 'Reason (optional)').fill('Punkt 3 mangler.');
  await button(signer.getByRole('dialog'), 'Decline').click();
  await expect(text(signer, 'You have declined')).toBeVisible();
  await sender.reload();
  await expect(text(sender, 'Reason: Punkt 3 mangler.')).toBeVisible();
  await expect(button(sender, 'Send again')).toBeVisible();
});

test('the form says why a locked PDF cannot be sent, and offers only those who may see a document', async ({
  server,
  open,
}) => {
  const { house, ole } = await board(server);
  const locked = await addDocument(house, { bytes: await makePdf({ password: 'hemmelig' }) });
  await addDocument(house, { title: 'Andelsbevis', unit_id: ole.unitId });
  const page = await open(house.administrator, `/p/${house.id}/sign/new?document=${locked.id}`);
  await expect(text(page, 'This PDF needs a password to open.')).toBeVisible();
  await button(page, 'Choose another').click();
  await button(page, /Andelsbevis/).click();
  await button(page, 'Send for signing').click();
  await expect(text(page, 'Choose at least one signer.')).toBeVisible();
  await button(page, 'Everyone in 3A').click();
  await expect(page.getByRole('checkbox')).toHaveText([/Anne Kjær/, /Ole Vik/]);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/Ole Vik/]);
});

test('a copy is checked without being uploaded', async ({ server, open }) => {
  const { house, mette } = await board(server);
  const bytes = await makePdf();
  await sign(mette, await sendForSigning(house, [mette], { bytes }));
  const page = await open(mette, `/p/${house.id}/sign`);
  await button(page, 'Check a copy').click();
  const writes = [];
  page.on('request', (request) => request.method() !== 'GET' && writes.push(request.url()));

  await choose(page, button(page, 'Choose a PDF'), {
    name: 'ændret.pdf',
    buffer: Buffer.concat([bytes, Buffer.from('\n')]),
  });
  await expect(text(page, '“ændret.pdf” matches none')).toBeVisible();
  await choose(page, button(page, 'Choose another'), { name: 'kopi.pdf', buffer: bytes });
  await expect(text(page, '“kopi.pdf” is exactly the file that everyone signed.')).toBeVisible();
  expect(writes).toEqual([]);
});

test('Sign waits for the file, and is off while offline', async ({ server, open }) => {
  const { house, mette } = await board(server);
  await sendForSigning(house, [mette]);
  const page = await open(mette, `/p/${house.id}/sign`);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/api/files/*', (route) => held.then(() => route.continue()));
  await button(page, /Referat/).click();
  await expect(button(page, 'Sign')).toBeDisabled();
  release();
  await expect(button(page, 'Sign')).toBeEnabled();
  await page.context().setOffline(true);
  for (const name of ['Sign', 'Decline']) await expect(button(page, name)).toBeDisabled();
});
