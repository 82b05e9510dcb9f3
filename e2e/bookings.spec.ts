import fs from 'node:fs/promises';
import { addResource, at } from '../backend/test/support/laundry';
import { button, DESKTOP, expect, tab, test as base, text } from './support/fixtures';
import { friday, MONDAY, openAt } from './support/bookings';

const test = base.extend({
  async laundry({ server, open }, provide) {
    server.clock.set(MONDAY);
    const house = await server.building();
    const washer = await addResource(house, { house_rules: 'Empty the lint filter.' });
    const [anna, bo] = [await house.add('resident', '1A'), await house.add('resident', '1B')];
    const visit = (person, screen, options?) =>
      openAt(server, open, person, `/p/${house.id}/${screen}`, options);
    await provide({ house, washer, anna, bo, visit });
  },
});

const dialog = (page) => page.getByRole('dialog');

test('three taps from Home book the last-used resource, on Copenhagen time in New York', async ({
  laundry,
}) => {
  const { house, anna, visit } = laundry;
  const dryer = await addResource(house, { name: 'Dryer', open_to: '10:00', slot_minutes: 60 });
  const page = await visit(anna, 'bookings', { timezoneId: 'America/New_York' });
  await page.getByRole('radio', { name: 'Dryer' }).click();
  await button(page, 'Tuesday 12 January, 08:00–09:00, Free').click();
  await button(dialog(page), 'Book').click();
  await expect(button(page, 'Tuesday 12 January, 08:00–09:00, Yours')).toBeVisible();
  await page.waitForFunction(() => localStorage['saved-lists']?.includes('last resource'));

  await page.goto(`/p/${house.id}/home`);
  await expect(text(page, 'Tomorrow, 08:00–09:00')).toBeVisible();
  await page.evaluate(() =>
    addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true),
  );
  await tab(page, 'Bookings').click();
  await expect(button(page, 'Tuesday 12 January, 09:00–10:00, Free')).toBeInViewport();
  await button(page, 'Tuesday 12 January, 09:00–10:00, Free').click();
  await expect(dialog(page)).toContainText('It starts in under 24 hours');
  await button(dialog(page), 'Book').click();
  await expect(text(page, 'Booked: Dryer')).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBe(3);
  expect((await dryer.bookings()).map((booking) => booking.starts_at)).toEqual([
    '2027-01-12T07:00:00.000Z',
    '2027-01-12T08:00:00.000Z',
  ]);
});

test('the browser’s Back takes the confirm dialog with it', async ({ laundry }) => {
  const page = await laundry.visit(laundry.anna, 'home');
  await tab(page, 'Bookings').click();
  await button(page, /, Free$/)
    .first()
    .click();
  await expect(dialog(page)).toBeVisible();
  await page.goBack();
  await expect(text(page, 'Coming up')).toBeVisible();
  await expect(dialog(page)).toHaveCount(0);
});

test('Acceptance check 2: Double booking', async ({ laundry }) => {
  const { washer, anna, bo, visit } = laundry;
  const pages = await Promise.all([visit(anna, 'bookings'), visit(bo, 'bookings')]);
  for (const page of pages) {
    await button(page, /^Friday 15 January, 7 free/).click();
    await button(page, 'Friday 15 January, 10:00–12:00, Free').click();
    await expect(dialog(page)).toContainText('Can be cancelled until Thursday 14 January, 10:00');
    await expect(dialog(page)).toContainText('Empty the lint filter.');
  }
  const [first, second] = pages;
  await button(dialog(first), 'Book').click();
  await expect(button(first, 'Friday 15 January, 10:00–12:00, Yours')).toBeVisible();

  await button(dialog(second), 'Book').click();
  await expect(second.getByRole('alert')).toHaveText('This slot was just taken.');
  await button(dialog(second), 'Close').click();
  await button(second, 'Friday 15 January, 10:00–12:00, Taken').click();
  await expect(dialog(second)).toContainText('Someone has already booked this time.');
  expect(await washer.bookings()).toMatchObject([
    { user_id: anna.id, starts_at: '2027-01-15T09:00:00.000Z' },
  ]);
});

test('Acceptance check 3: Booking limit', async ({ laundry }) => {
  const { washer, anna, visit } = laundry;
  for (const time of ['10:00', '12:00']) await washer.book(anna, friday(time));
  const page = await visit(anna, 'bookings');
  await expect(text(page, '2 of 2 used')).toBeVisible();
  await button(page, 'Monday 11 January, 20:00–22:00, Free').click();
  await expect(page.getByRole('alert')).toContainText('reached its limit of future bookings here (2)');
  expect(await washer.bookings()).toHaveLength(2);

  await button(page, 'See my bookings').click();
  await button(page.getByRole('group', { name: /10:00–12:00/ }), 'Cancel').click();
  await button(dialog(page), 'Cancel booking').click();
  await expect(page.getByRole('tab', { name: 'My bookings (1)' })).toBeVisible();
  expect(await washer.bookings()).toMatchObject([{ starts_at: friday('12:00') }]);
});

test('a booking off the changed slots stays one’s own, on the day that a reload keeps', async ({
  laundry,
}) => {
  const { house, washer, anna, visit } = laundry;
  await washer.book(anna, friday('10:00'));
  const page = await visit(anna, 'bookings');
  await button(page, /^Friday 15 January, 6 free/).click();
  await house.administrator.ok.patch(washer.path, { slot_minutes: 90 });
  await page.reload();
  await expect(button(page, 'Friday 15 January, 08:00–09:30, Free')).toBeVisible();
  await expect(button(page, 'Friday 15 January, 10:00–12:00, Yours')).toHaveCount(1);
  await expect(button(page, /, Taken$/)).toHaveCount(0);

  // The limit is reached elsewhere while the dialog is open, so the server refuses.
  await button(page, 'Friday 15 January, 08:00–09:30, Free').click();
  await washer.book(anna, friday('14:00'));
  await button(dialog(page), 'Book').click();
  await expect(page.getByRole('alert')).toContainText('reached its limit of future bookings here (2)');
  await expect(button(dialog(page), 'Book')).toHaveCount(0);
});

test('Acceptance check 4: Cancel cut-off', async ({ laundry }) => {
  const { washer, anna, visit } = laundry;
  await washer.book(anna, at('2027-01-11', '14:00'));
  const page = await visit(anna, 'bookings/mine');
  await button(page, 'Cancel').click();
  await expect(page.getByRole('alert')).toContainText('It is too late to cancel');
  await button(dialog(page), 'Close').click();
  await expect(text(page, 'Today, 14:00–16:00')).toBeVisible();
  expect(await washer.bookings()).toMatchObject([{ status: 'active' }]);
});

test('a booking goes to the calendar, and repeats next week', async ({ laundry }) => {
  const { washer, anna, visit } = laundry;
  await washer.book(anna, friday('10:00'));
  const page = await visit(anna, 'bookings/mine');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Add to calendar').click(),
  ]);
  expect(await fs.readFile(await download.path(), 'utf8')).toContain('DTSTART:20270115T090000Z');
  await button(page, 'Same time next week').click();
  await button(dialog(page), 'Book').click();
  await expect(button(page, 'Friday 22 January, 10:00–12:00, Yours')).toBeVisible();
  await expect(dialog(page)).toHaveCount(0);
});

const loseNextAnswer = (page) =>
  page.route('**/api/bookings', (route) => route.fetch().then(() => route.abort()), { times: 1 });

test('a booking whose answer was lost is confirmed once the connection is back', async ({ laundry }) => {
  const page = await laundry.visit(laundry.anna, 'bookings', { viewport: DESKTOP });
  await loseNextAnswer(page);
  await button(page, 'Friday 15 January, 10:00–12:00, Free').click();
  await button(dialog(page), 'Book').click();
  await expect(text(page, 'Booked: Washer, Friday 15 January, 10:00–12:00')).toBeVisible();
  await expect(dialog(page)).toHaveCount(0);
});

test('a lost answer, or the same booking from another device, ends as the user’s own', async ({
  laundry,
}) => {
  const { washer, anna, visit } = laundry;
  const page = await visit(anna, 'bookings', { viewport: DESKTOP });
  await loseNextAnswer(page);
  await button(page, 'Friday 15 January, 10:00–12:00, Free').click();
  await page.route('**/slots', (route) => route.abort());
  await button(dialog(page), 'Book').click();
  await button(dialog(page), 'Try again').click();
  await expect(dialog(page)).toHaveCount(0);
  await page.unroute('**/slots');
  await expect(button(page, 'Friday 15 January, 10:00–12:00, Yours')).toBeVisible();

  await button(page, 'Friday 15 January, 12:00–14:00, Free').click();
  await washer.book(anna, friday('12:00'));
  await button(dialog(page), 'Book').click();
  await expect(text(page, 'Booked: Washer, Friday 15 January, 12:00–14:00')).toBeVisible();
  expect(await washer.bookings()).toHaveLength(2);
});

test('days change without a request; the grid refreshes by itself, and offline shows nothing as free', async ({
  laundry,
}) => {
  const { washer, anna, bo, visit } = laundry;
  const page = await visit(anna, 'bookings');
  await button(page, 'Next week').waitFor();
  const requests = [];
  page.on('request', (request) => request.url().includes('/slots') && requests.push(request));
  await button(page, 'Next week').click();
  await button(page, 'Show the month').click();
  await button(page, /^Friday 29 January/).click();
  await expect(button(page, 'Friday 29 January, 08:00–10:00, Free')).toBeVisible();
  expect(requests).toEqual([]);

  await washer.book(bo, at('2027-01-29', '08:00'));
  await page.clock.fastForward(21_000);
  await expect(button(page, 'Friday 29 January, 08:00–10:00, Taken')).toBeVisible();

  await page.context().setOffline(true);
  await page.clock.fastForward(21_000);
  await expect(text(page, 'Offline – showing saved data')).toBeVisible();
  await expect(button(page, 'Friday 29 January, 10:00–12:00, Unknown')).toBeDisabled();
  await expect(button(page, /free$/i)).toHaveCount(0);
});

test('the party room is picked from the month, by someone with two units', async ({ laundry }) => {
  const { house, anna, visit } = laundry;
  const room = await addResource(house, {
    name: 'Party room',
    open_from: '12:00',
    open_to: '12:00',
    slot_minutes: 1440,
  });
  const { unitId } = await house.add('resident', '2A', { person: anna });
  const page = await visit(anna, `bookings?resource=${room.id}`);
  await button(page, 'Next month').click();
  await button(page, 'Saturday 6 February, 12:00 – Sunday 7 February, 12:00, Free').click();
  await page.getByRole('radio', { name: '2A' }).click();
  await button(dialog(page), 'Book').click();
  await expect(text(page, '2A: 1 of 2 used')).toBeVisible();
  expect(await room.bookings()).toMatchObject([{ unit_id: unitId, starts_at: at('2027-02-06', '12:00') }]);
});
