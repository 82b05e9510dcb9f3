import fs from 'node:fs';
import { addDocument } from '../backend/test/support/documents';
import { makePdf } from '../backend/test/support/samples';
import { attach, choose, drawnPage } from './support/files';
import { button, DESKTOP, expect, field, test, text } from './support/fixtures';

const choice = (page, name) => page.getByRole('radio', { name });
const replaceFile = async (house, { id }, words) => {
  const { file_path } = await house.administrator.ok.upload(await makePdf({ text: words }));
  return house.administrator.ok.put(`/documents/${id}/file`, { file_path });
};

test('a Danish title and file name survive upload, download and opening offline', async ({
  server,
  open,
}) => {
  const house = await server.building();
  const title = 'Årsrapport 2026 – A/B Søgården';
  const buffer = await makePdf({ text: 'Regnskab' });
  const staff = await open(house.administrator, `/p/${house.id}/documents`);
  await button(staff, 'Upload').click();
  await attach(staff, button(staff, 'Choose file'), { name: 'Vedtægter – Søgården.PDF', buffer });
  await expect(field(staff, 'Title')).toHaveValue('Vedtægter – Søgården');
  await field(staff, 'Title').fill(title);
  await choice(staff, 'New folder').click();
  await field(staff, 'Name of the new folder').fill('Årsrapporter');
  await button(staff, 'Upload document').click();
  await expect(drawnPage(staff)).toBeVisible();

  const page = await open(await house.add('resident', '1A'), `/p/${house.id}/documents`);
  await choice(page, 'Årsrapporter').click();
  await button(page, /Årsrapport 2026 – A\/B Søgården/).click();
  await expect(text(page, 'Regnskab 1')).toBeVisible();
  await button(page, 'Back').click();
  await page.context().setOffline(true);
  await button(page, /Årsrapport 2026.*Saved/).click();
  await expect(text(page, 'Regnskab 1')).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download').click()]);
  expect(download.suggestedFilename()).toBe('Vedtægter – Søgården.pdf');
  expect(fs.readFileSync(await download.path()).equals(buffer)).toBe(true);
});

test('Mine holds the unit’s documents, and Property is narrowed by folder and title', async ({
  server,
  open,
}) => {
  const house = await server.building();
  const resident = await house.add('resident', '1A');
  await addDocument(house, { title: 'Husorden', folder: 'Bylaws' });
  await addDocument(house, { title: 'Årsmøde' });
  await addDocument(house, { title: 'Andelsbevis', unit_id: resident.unitId });
  const neighbours = await addDocument(house, { title: 'Rykker', unit_id: await house.unit('1B') });
  const page = await open(resident, `/p/${house.id}/documents`);
  const rows = button(page, /Husorden|Årsmøde|Andelsbevis|Rykker/);
  await expect(rows).toHaveCount(2);
  await choice(page, 'Bylaws').click();
  await expect(rows).toHaveText([/Husorden/]);
  await choice(page, 'All').click();
  await page.getByLabel('Search by title').pressSequentially('årsm');
  await expect(rows).toHaveText([/Årsmøde/]);
  await page.context().setOffline(true);
  await page.getByLabel('Search by title').fill('orden');
  await expect(rows).toHaveText([/Husorden/]);
  await page.context().setOffline(false);
  await page.getByRole('tab', { name: 'Mine' }).click();
  await expect(rows).toHaveText([/Andelsbevis/]);
  await expect(button(page, 'Upload')).toHaveCount(0);
  await page.goto(`/p/${house.id}/documents/${neighbours.id}`);
  await expect(text(page, 'This does not exist, or has been removed.')).toBeVisible();
});

test('a failed download leaves the earlier copy, which a later one replaces', async ({ server, open }) => {
  const house = await server.building();
  const added = await addDocument(house, { bytes: await makePdf({ text: 'Gammel' }) });
  const page = await open(await house.add('resident', '1A'), `/p/${house.id}/documents/${added.id}`);
  await expect(text(page, 'Gammel 1')).toBeVisible();
  await replaceFile(house, added, 'Ny');
  await page.route('**/api/files/*', (route) => route.abort());
  await page.goto(`/p/${house.id}/documents`);
  await button(page, /Referat.*New version/).click();
  await expect(text(page, 'This is the copy you saved earlier')).toBeVisible();
  await expect(text(page, 'Gammel 1')).toBeVisible();
  await page.unroute('**/api/files/*');
  await page.reload();
  await expect(text(page, 'Ny 1')).toBeVisible();
});

test('staff share a departed household’s document again, replace it and delete it', async ({
  server,
  open,
}) => {
  const house = await server.building();
  const resident = await house.add('resident', '2B');
  const { id } = await addDocument(house, { unit_id: resident.unitId });
  await house.administrator.ok.delete(`/members/${resident.memberId}`);
  const page = await open(house.administrator, `/p/${house.id}/documents`, { viewport: DESKTOP });
  const dialog = page.getByRole('dialog');
  await page.getByRole('tab', { name: 'Units' }).click();
  await button(page, /Referat.*Unit 2B.*Staff only/).click();
  await button(page, 'Share with the unit').click();
  await button(dialog, 'Share with the unit').click();
  await expect(text(page, 'Staff only')).toHaveCount(0);

  await button(page, 'Replace file').click();
  await attach(page, button(dialog, 'Choose file'), {
    name: 'ny.pdf',
    buffer: await makePdf({ text: 'Rettet' }),
  });
  await button(dialog, 'Replace file').click();
  await expect(text(page, 'Rettet 1')).toBeVisible();

  await button(page, 'Delete').click();
  await button(dialog, 'Delete').click();
  await expect(text(page, 'No unit has documents yet')).toBeVisible();
  expect((await house.administrator.get(`/documents/${id}`)).status).toBe(404);
});

test('a refused or stalled upload says why, and the form keeps what was typed', async ({ server, open }) => {
  const house = await server.building();
  const unitId = await house.unit('3A');
  const page = await open(house.administrator, '/');
  await page.clock.install();
  await page.goto(`/p/${house.id}/documents/new`);
  const chooser = button(page, 'Choose file');
  const submit = button(page, 'Upload document');
  await field(page, 'Title').fill('Lejekontrakt');
  await choice(page, 'Bylaws').click();
  await choice(page, /One unit/).click();
  await button(page, 'Unit: Choose').click();
  await choice(page, '3A').click();
  await submit.click();
  await expect(text(page, 'Choose a file.')).toBeVisible();
  await choose(page, chooser, { name: 'tekst.pdf', buffer: Buffer.from('ikke en PDF') });
  await expect(text(page, 'Only PDF, JPEG and PNG files can be used.')).toBeVisible();
  await choose(page, chooser, { name: 'stor.pdf', buffer: Buffer.alloc(20 * 1_048_576 + 1) });
  await expect(text(page, 'That is too large. The limit is 20 MB.')).toBeVisible();

  await page.route('**/api/files', () => undefined, { times: 1 });
  await choose(page, chooser, { name: 'god.pdf', buffer: await makePdf() });
  await expect(text(page, 'Uploading god.pdf')).toBeVisible();
  await submit.click();
  await expect(text(page, 'Wait until the file has been uploaded')).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(text(page, 'The server took too long to answer')).toBeVisible();
  await button(page, 'Try again').last().click();
  await expect(button(page, 'Remove god.pdf')).toBeVisible();
  await submit.click();
  await expect(drawnPage(page)).toBeVisible();
  const { items } = await house.administrator.ok.get(`${house.path}/documents`);
  expect(items).toMatchObject([{ title: 'Lejekontrakt', folder: 'Bylaws', unit_id: unitId }]);
});
