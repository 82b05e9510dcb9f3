import { addDays, dateOf, DAY, HOUR, instantAt } from '@resident/contract/time';
import { typedDate } from '@resident/contract/typed-time';
import { addResource } from '../backend/test/support/laundry';
import { button, DESKTOP, expect, field, test, text } from './support/fixtures';

const createEvent = (house, values?) =>
  house.administrator.ok.post(`${house.path}/events`, {
    title: 'Whist',
    starts_at: new Date(Date.now() + DAY),
    ends_at: new Date(Date.now() + DAY + HOUR),
    ...values,
  });

test('Acceptance check 5: Event capacity', async ({ server, open }) => {
  const house = await server.building();
  const [sara, ole] = [
    await house.add('resident', '1A', { name: 'Sara Lund' }),
    await house.add('resident', '1B', { name: 'Ole Vik' }),
  ];
  const { id } = await createEvent(house, { capacity: 1 });
  await sara.ok.post(`/events/${id}/join`);

  const page = await open(ole, `/p/${house.id}/home`);
  await button(page, /Whist/).click();
  await button(page, 'Join').click();
  await expect(page.getByRole('alert')).toHaveText('Event is full.');
  await expect(text(page, /^1 of 1 going$/)).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText(['Sara Lund']);
  expect((await ole.ok.get(`/events/${id}`)).attendee_count).toBe(1);

  await sara.ok.delete(`/events/${id}/join`);
  await button(page, 'Join').click();
  await expect(page.getByRole('listitem')).toHaveText(['Ole Vik (you)']);
  await button(page, 'Leave').click();
  await expect(text(page, 'Nobody has joined.')).toBeVisible();
});

test('an event is typed in Copenhagen time on any device, and linked to a booking', async ({
  server,
  open,
}) => {
  const house = await server.building();
  const sara = await house.add('resident', '1A');
  const day = addDays(dateOf(Date.now()), 3);
  const at = (hour) => instantAt(day, hour * 60).toISOString();
  const room = await addResource(house, { name: 'Festlokale' });
  const { body: booking } = await room.book(sara, at(18));

  const page = await open(sara, `/p/${house.id}/events`, { timezoneId: 'America/New_York' });
  await expect(text(page, 'No upcoming events')).toBeVisible();
  await button(page, 'Create event').click();
  await field(page, 'Date').fill(typedDate(day));
  await button(page, 'Create event').click();
  await expect(text(page, 'Fill in this field.')).toHaveCount(3);

  await field(page, 'Title').fill('Fællesspisning');
  await field(page, 'Starts').fill('18');
  await field(page, 'Ends').fill('17.30');
  await button(page, /^Linked booking/).click();
  await page.getByRole('radio', { name: /Festlokale/ }).click();
  await button(page, 'Create event').click();
  await expect(text(page, 'The end must be after the start.')).toBeVisible();
  await field(page, 'Ends').fill('24');
  await button(page, 'Create event').click();

  await expect(text(page, 'Booked: Festlokale')).toBeVisible();
  await expect(text(page, /18:00–24:00/)).toBeVisible();
  expect((await sara.ok.get(`${house.path}/events`)).items).toMatchObject([
    { starts_at: at(18), ends_at: at(24), capacity: null, booking_id: booking.id },
  ]);
  await button(page, 'Back').click();
  await expect(button(page, /Fællesspisning/)).toBeVisible();
});

test('a cancelled event is tagged, keeps its attendees, and cannot be joined', async ({ server, open }) => {
  const house = await server.building();
  const { id } = await createEvent(house);
  await (await house.add('resident', '1A', { name: 'Sara Lund' })).ok.post(`/events/${id}/join`);

  const page = await open(house.administrator, `/p/${house.id}/events/${id}`, { viewport: DESKTOP });
  await button(page, 'Cancel event').click();
  await button(page.getByRole('dialog'), 'Cancel event').click();
  await expect(button(page, /Whist.*Cancelled/s)).toBeVisible();
  await expect(text(page, 'Sara Lund')).toBeVisible();
  await expect(button(page, 'Join')).toHaveCount(0);
});
