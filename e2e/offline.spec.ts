import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { addDocument } from '../backend/test/support/documents';
import { addResource, at } from '../backend/test/support/laundry';
import { makePdf } from '../backend/test/support/samples';
import { startTestServer } from '../backend/test/support/server';
import { friday, MONDAY, openAt } from './support/bookings';
import {
  button,
  DESKTOP,
  expect,
  field,
  savedLists,
  signInByMail,
  tab,
  test,
  text,
  webFolder,
} from './support/fixtures';
import { lineTo } from './support/line';

const BANNER = 'Offline – showing saved data';
const withWorker = { serviceWorkers: 'allow' };

const installed = (page) =>
  expect
    .poll(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller)), { timeout: 40_000 })
    .toBe(true);

const savedFileCount = (page) =>
  page.evaluate(async () => {
    const settled = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    let count = 0;
    for (const { name } of await indexedDB.databases()) {
      const database = await settled(indexedDB.open(name));
      for (const store of database.objectStoreNames)
        count += await settled(database.transaction(store).objectStore(store).count());
      database.close();
    }
    return count;
  });

async function signOut(page) {
  await tab(page, 'More').click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
}

test('Acceptance check 11: Offline', async ({ server, open }) => {
  const house = await server.building();
  await addResource(house, { open_from: '00:00', open_to: '00:00' });
  await addDocument(house, { title: 'Husorden', bytes: await makePdf({ text: 'Ro efter 22' }) });
  const line = await lineTo(server);
  const page = await open(
    await house.add('resident', '1A'),
    `${line.url}/p/${house.id}/documents`,
    withWorker,
  );
  await button(page, /Husorden/).click();
  await expect(text(page, 'Ro efter 22 1')).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Bookings').click();
  const slots = button(page, /\d\d:00–\d\d:00, /);
  await expect(button(page, /, Free$/).first()).toBeEnabled();
  await installed(page);
  await savedLists(page).toContain('/slots');

  line.cut();
  await page.context().setOffline(true);
  await page.reload();
  await expect(text(page, BANNER)).toBeVisible();
  await expect(slots.first()).toBeVisible();
  await expect(page.getByRole('button', { name: /, Free$/, disabled: false })).toHaveCount(0);
  await tab(page, 'More').click();
  await button(page, 'Documents').click();
  await expect(text(page, BANNER)).toBeVisible();
  await button(page, /Husorden/).click();
  await expect(text(page, 'Ro efter 22 1')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Ro efter 22 1')).toBeVisible();

  await button(page, 'Back').click();
  await tab(page, 'Bookings').click();
  line.mend();
  await page.context().setOffline(false);
  await expect(text(page, BANNER)).toHaveCount(0);
  await expect(button(page, /, Free$/).first()).toBeEnabled();
});

test('lists that were never opened show offline, and Home drops what is over', async ({ server, open }) => {
  server.clock.set(MONDAY);
  const house = await server.building();
  const { ok } = house.administrator;
  const mette = await house.add('board', '1A');
  const [washer, dryer] = [await addResource(house), await addResource(house, { name: 'Dryer' })];
  await washer.book(mette, at('2027-01-11', '12:00'));
  await dryer.book(mette, friday('10:00'));
  await ok.patch('/me', { phone: '+45 20 30 40 50' });
  await ok.post(`${house.path}/posts`, { title: 'Vandet lukkes', body: 'Torsdag fra 9' });
  const party = { starts_at: friday('18:00'), ends_at: friday('22:00'), description: 'Tag en ret med' };
  await ok.post(`${house.path}/events`, { title: 'Fællesspisning', ...party });
  await addDocument(house, { title: 'Husorden' });
  const page = await openAt(server, open, mette, `/p/${house.id}/home`, { viewport: DESKTOP });
  await savedLists(page).toContain('/accounts');

  await page.context().setOffline(true);
  await expect(button(page, /^Washer/)).toBeVisible();
  await page.clock.fastForward('04:00:00');
  await expect(button(page, /^Dryer/)).toBeVisible();
  for (const name of [
    'Bookings',
    'Board',
    'Events',
    'Documents',
    'Sign',
    'Invoices',
    'Accounts',
    'Contact',
  ]) {
    await tab(page, name).click();
    await expect(page).toHaveURL(new RegExp(`/${name}`, 'i'));
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    expect(await text(page, 'This needs a connection').count(), name).toBe(0);
  }
  await expect(page.getByRole('link', { name: /^Call .*20\s30\s40\s50/ })).toBeEnabled();

  await tab(page, 'Bookings').click();
  await page.getByRole('radio', { name: 'Dryer' }).click();
  await expect(button(page, 'Friday 15 January, 10:00–12:00, Yours')).toBeDisabled();
  await expect(text(page, /^These times are from Monday.11.January/)).toBeVisible();
  await tab(page, 'Board').click();
  await button(page, /Vandet lukkes/).click();
  await expect(page.getByRole('heading', { name: 'Comments' })).toBeVisible();
  await tab(page, 'Events').click();
  await button(page, /Fællesspisning/).click();
  await expect(text(page, 'Tag en ret med')).toBeVisible();
});

test('a server that is down at launch or during a refresh signs nobody out, and loses no draft', async ({
  server,
  open,
}) => {
  const house = await server.building();
  await house.administrator.ok.post(`${house.path}/posts`, { title: 'Vandet lukkes', body: 'Torsdag' });
  const page = await open(await house.add('resident', '1A'), `/p/${house.id}/board`);
  await expect(text(page, 'Vandet lukkes')).toBeVisible();
  await button(page, 'New post').click();
  await field(page, 'Title').fill('Halvt skrevet');
  await savedLists(page).toContain('Halvt skrevet');

  await page.route('**/api/**', (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
  await page.reload();
  await expect(text(page, BANNER)).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Halvt skrevet');
  await button(page, 'Back').click();
  await expect(text(page, 'Vandet lukkes')).toBeVisible();
  await expect(button(page, 'New post')).toBeDisabled();

  await page.unroute('**/api/**');
  await expect(button(page, 'New post')).toBeEnabled();
  await expect(text(page, BANNER)).toHaveCount(0);
});

test('a call that gets no answer times out after 15 s, and trying again does it once', async ({
  server,
  open,
}) => {
  const house = await server.building();
  const page = await open(house.administrator, `/p/${house.id}/members/new`);
  await page.route('**/members', (route) =>
    route.request().method() === 'POST' ? void route.fetch() : route.continue(),
  );
  await field(page, 'E-mail').fill('sent-once@example.dk');
  await button(page, 'Send invitation').click();
  await expect(text(page, 'The server took too long to answer. Try again.')).toBeVisible({ timeout: 25_000 });
  await page.unroute('**/members');
  await button(page, 'Try again').click();
  await expect(text(page, 'Invitation sent to sent-once@example.dk')).toBeVisible();
  expect(await server.mailTo('sent-once@example.dk')).toHaveLength(1);
});

test('what the treasurer opened is gone when a neighbour uses the device', async ({ server, open }) => {
  const house = await server.building();
  const [treasurer, neighbour] = [await house.add('board', '1A'), await house.add('resident', '1B')];
  const { file_path } = await house.administrator.ok.upload(await makePdf({ text: 'Faktura' }));
  const invoice = { supplier: 'Hansen VVS', amount_ore: 450000, due_date: '2099-01-20', file_path };
  const { id } = await house.administrator.ok.post(`${house.path}/invoices`, invoice);
  const page = await open(treasurer, `/p/${house.id}/invoices/${id}`, { viewport: DESKTOP });
  await expect(text(page, 'Faktura 1')).toBeVisible();
  await savedLists(page).toContain('Hansen VVS');
  expect(await savedFileCount(page)).toBeGreaterThan(0);

  await signOut(page);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(house.id);
  await signInByMail(page, server, neighbour.email);
  await savedLists(page).toContain(neighbour.email);
  await page.context().setOffline(true);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`Hansen VVS|${treasurer.email}`),
  );
  expect(await savedFileCount(page)).toBe(0);
});

test('signing out offline holds, and ends the sign-in at the next contact', async ({ server, open }) => {
  const page = await open(await (await server.building()).add('resident', '1A'));
  await expect(text(page, 'Waiting for you')).toBeVisible();
  const [{ value: refresh_token }] = await page.context().cookies();
  await page.route('**/api/**', (route) => route.abort());
  await signOut(page);
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();

  await page.unroute('**/api/**');
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => page.context().cookies()).toEqual([]);
  expect((await server.anonymous.post('/auth/refresh', { refresh_token })).status).toBe(401);
});

test('the website installs before sign-in, and a new version strands no open tab', async ({ open }) => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'resident-web-'));
  fs.cpSync(webFolder, folder, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const edit = (name, change) =>
    fs.writeFileSync(path.join(folder, name), change(fs.readFileSync(path.join(folder, name), 'utf8')));
  const own = await startTestServer({ webFolder: folder });
  try {
    const { email } = await (await own.building()).add('resident', '1A');
    const page = await open(undefined, own.url, withWorker);
    await installed(page);
    const devtools = await page.context().newCDPSession(page);
    expect((await devtools.send('Page.getAppManifest')).errors).toEqual([]);

    // The next release has another page, and no longer has the chunk that this tab has yet to load.
    const chunks = path.join(folder, '_expo/static/js/web');
    const chunk = fs.readdirSync(chunks).find((name) => name.startsWith('signed-in'));
    fs.renameSync(path.join(chunks, chunk), path.join(chunks, `next-${chunk}`));
    for (const name of fs.readdirSync(chunks))
      edit(`_expo/static/js/web/${name}`, (code) => code.replaceAll(chunk, `next-${chunk}`));
    edit('saved.html', (html) =>
      html.replace(chunk, `next-${chunk}`).replace('<head>', '<head><meta name="release" content="next">'),
    );
    edit('sw.js', (code) => code.replace(chunk, `next-${chunk}`).replaceAll('revision:"', 'revision:"next'));
    await devtools.send('Network.clearBrowserCache');
    await page.evaluate(async () => {
      const changed = new Promise((resolve) =>
        navigator.serviceWorker.addEventListener('controllerchange', resolve),
      );
      document.dispatchEvent(new Event('visibilitychange'));
      await changed;
    });

    await signInByMail(page, own, email);
    await expect(text(page, 'A new version is ready.')).toBeVisible();
    await button(page, 'Update').click();
    await expect(page.locator('meta[name=release]')).toHaveCount(1);
    await expect(text(page, 'Waiting for you')).toBeVisible();
    await page.close();
  } finally {
    await own.stop();
    fs.rmSync(folder, { recursive: true });
  }
});
