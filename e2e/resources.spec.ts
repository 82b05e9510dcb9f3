import { addResource } from '../backend/test/support/laundry';
import { friday, MONDAY, openAt } from './support/bookings';
import { button, DESKTOP, expect, field, tab, test, text } from './support/fixtures';

test.beforeEach(({ server }) => server.clock.set(MONDAY));

test('the administrator adds a resource from a preset, with a preview of its slots', async ({
  server,
  open,
}) => {
  const house = await server.building();
  const page = await openAt(server, open, house.administrator, `/p/${house.id}/bookings`);
  await button(page, 'Add a resource').click();
  await button(page, 'Party room').click();
  await expect(text(page, '1 slot a day, of 24 hours')).toBeVisible();
  await field(page, 'Opens').fill('18');
  await field(page, 'Closes').fill('2');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('does not fit');

  await field(page, 'Slot length in minutes').fill('120');
  for (const range of ['18–20', '20–22', '22–24', '00–02']) await expect(text(page, range)).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, 'Open 18:00–02:00, 2 hours at a time.')).toBeVisible();
  await button(page, 'Manage').click();
  await button(page, 'Add a resource').click();
  await expect(field(page, 'Name')).toHaveValue('');
});

test('an edit says how many bookings it leaves off the grid, and can switch the resource off', async ({
  server,
  open,
}) => {
  const house = await server.building();
  const washer = await addResource(house);
  await washer.book(await house.add('resident', '1A'), friday('10:00'));
  const page = await openAt(server, open, house.administrator, `/p/${house.id}/resources/${washer.id}`);
  await button(page, 'Edit').click();
  await field(page, 'Slot length in minutes').fill('90');
  await expect(text(page, '1 booking does not match these slots')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Can be booked' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Booking is switched off for now.')).toBeVisible();
  await expect(text(page, 'Friday 15 January, 10:00–12:00')).toBeVisible();
});

test('the caretaker closes a period, and the resident sees why', async ({ server, open }) => {
  const house = await server.building();
  const washer = await addResource(house);
  const anna = await house.add('resident', '1A', { name: 'Anna' });
  await washer.book(anna, friday('10:00'));
  const staff = await openAt(server, open, await house.add('caretaker'), `/p/${house.id}/bookings`);
  await button(staff, 'Manage').click();
  await button(staff, /^Washer/).click();
  await expect(text(staff, '1A · Anna')).toBeVisible();
  await button(staff, 'Close for a period').click();
  await field(staff, 'Reason').fill('New pump');
  await field(staff, 'Closed from').fill('15-01-2027');
  await field(staff, 'Opens again').fill('16-01-2027');
  await expect(text(staff, '1 booking in this period will be cancelled')).toBeVisible();
  await button(staff, 'Close it').click();
  await expect(text(staff, 'Nobody has a coming booking.')).toBeVisible();

  const page = await openAt(server, open, anna, `/p/${house.id}/home`);
  await expect(text(page, 'Reason: New pump')).toBeVisible();
  await button(page, 'Got it').click();
  await expect(text(page, 'Reason: New pump')).toHaveCount(0);
  await tab(page, 'Bookings').click();
  await button(page, 'Friday 15 January, Closed').click();
  await button(page, 'Friday 15 January, 10:00–12:00, Closed').click();
  await expect(page.getByRole('dialog')).toContainText('New pump');

  await button(staff, 'Reopen').click();
  await button(staff.getByRole('dialog'), 'Reopen').click();
  await expect(text(staff, 'New pump')).toHaveCount(0);
});

test('the administrator books for a unit, and cancels with a reason', async ({ server, open }) => {
  const house = await server.building();
  await addResource(house);
  const anna = await house.add('resident', '1A');
  const page = await openAt(server, open, house.administrator, `/p/${house.id}/bookings`, {
    viewport: DESKTOP,
  });
  await button(page, 'Friday 15 January, 10:00–12:00, Free').click();
  await button(page, 'Book').click();
  await expect(page.getByRole('alert')).toHaveText('Choose the unit that the booking is for.');
  await button(page, /^For the unit/).click();
  await page.getByRole('radio', { name: '1A' }).click();
  await button(page, 'Book').click();

  await button(page, 'Friday 15 January, 10:00–12:00, Taken, 1A').click();
  await button(page, 'Cancel booking').click();
  await button(page, 'Cancel booking').click();
  await expect(page.getByRole('alert')).toHaveText('Fill in this field.');
  await field(page, 'Reason').fill('Wrong flat');
  await button(page, 'Cancel booking').click();
  await expect(button(page, 'Friday 15 January, 10:00–12:00, Free')).toBeVisible();
  const resident = await openAt(server, open, anna, `/p/${house.id}/bookings/mine`);
  await expect(text(resident, 'Reason: Wrong flat')).toBeVisible();
});
