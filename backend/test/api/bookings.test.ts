import { slotGrid } from '@resident/contract/schemas';
import { addDays } from '@resident/contract/time';
import { beforeEach, expect, test } from 'vitest';
import { outcome, tally } from '../support/client';
import { addResource, at } from '../support/laundry';
import { useServer } from '../support/use-server';

const server = useServer();
const FRIDAY = '2027-01-15';
beforeEach(() => server.clock.set(at('2027-01-11', '09:00')));

async function laundry(settings?) {
  const house = await server.building();
  const [washer, anna, bo] = await Promise.all([
    addResource(house, settings),
    house.add('resident', '1A', { name: 'Anna' }),
    house.add('resident', '1B', { name: 'Bo' }),
  ]);
  const listed = async (person) => (await person.ok.get(`${house.path}/bookings`)).items;
  return { house, washer, anna, bo, listed };
}

test('a held slot shows as taken to a neighbour, who learns nothing more and cannot force it', async () => {
  const { washer, anna, bo } = await laundry();
  const { status, body } = await washer.book(anna, '2027-01-15T10:00:00+01:00');
  const times = { starts_at: '2027-01-15T09:00:00.000Z', ends_at: '2027-01-15T11:00:00.000Z' };
  expect(status).toBe(201);
  expect(body).toMatchObject({ ...times, user_id: anna.id, unit_id: anna.unitId, status: 'active' });

  expect((await washer.slots(anna, FRIDAY))[1]).toEqual({ ...times, state: 'mine', booking_id: body.id });
  expect((await washer.slots(bo, FRIDAY))[1]).toEqual({ ...times, state: 'taken' });
  const forced = await washer.book(bo, times.starts_at);
  expect([forced.status, forced.body]).toEqual([
    409,
    { code: 'slot_taken', message: 'This slot was just taken.' },
  ]);
  expect(outcome(await washer.book(bo, times.ends_at))).toBe('201');
});

test('the database itself refuses an overlap', async () => {
  const { washer, anna } = await laundry();
  const { body } = await washer.book(anna, at(FRIDAY, '10:00'));
  const { id, ...row } = await server.db
    .selectFrom('bookings')
    .selectAll()
    .where('id', '=', body.id)
    .executeTakeFirst();
  const insert = server.db.insertInto('bookings').values({ ...row, starts_at: at(FRIDAY, '11:59') });
  await expect(insert.execute()).rejects.toMatchObject({ code: '23P01' });
});

test('the grid is today and the 29 days after, in the published shape', async () => {
  const { house, washer, anna } = await laundry();
  await washer.book(anna, at(FRIDAY, '10:00'));
  await washer.close(house.administrator, at(FRIDAY, '12:00'), at(FRIDAY, '13:00'), 'A "quoted" \\ reason');
  for (const person of [anna, house.administrator]) {
    const grid = await washer.grid(person);
    expect(slotGrid.parse(grid)).toEqual(grid);
    expect(grid.days.map((day) => day.date)).toEqual(
      Array.from({ length: 30 }, (_, n) => addDays('2027-01-11', n)),
    );
  }
  expect((await washer.states(anna, '2027-01-11')).slice(0, 2)).toEqual(['past', 'free']);
  const lengthFrom = async (date) => (await washer.grid(anna, `?from=${date}`)).days.length;
  expect(await Promise.all(['2020-01-01', FRIDAY, '2027-02-10'].map(lengthFrom))).toEqual([30, 26, 0]);
  expect(outcome(await anna.get(`${washer.path}/slots?from=soon`))).toBe('400 invalid');
});

test('a start must be a slot, ahead and inside the window', async () => {
  const { washer, anna } = await laundry();
  server.clock.set(at('2027-01-11', '10:00'));
  const problem = async (start) => (await washer.book(anna, start)).body.fields?.starts_at;
  for (const time of ['06:00', '09:00', '22:00']) expect(await problem(at(FRIDAY, time))).toMatch(/No slot/);
  expect(await problem('2027-01-15T09:00:00.001Z')).toMatch(/No slot/);
  expect(await problem(at('2027-01-11', '10:00'))).toMatch(/already started/);
  expect(await problem(at('2027-02-10', '08:00'))).toMatch(/30 days/);
  for (const start of ['2027-01-15T10:00:00', '9999-01-01T00:00:00Z', '', 7, null]) {
    expect(outcome(await washer.book(anna, start))).toBe('400 invalid');
  }
  expect(outcome(await washer.book(anna, at('2027-02-09', '20:00')))).toBe('201');
});

test('the limit is per unit and resource, and counts only bookings that are active and have not started', async () => {
  const { house, washer, anna, bo, listed } = await laundry();
  const flatmate = await house.add('resident', '1A');
  const first = await washer.book(anna, at('2027-01-11', '10:00'));
  const second = await washer.book(flatmate, at(FRIDAY, '10:00'));
  const third = await washer.book(anna, at(FRIDAY, '12:00'));
  expect(outcome(third)).toBe('409 limit');
  expect(third.body.message).toMatch(/limit.*\(2\)/);
  expect((await washer.grid(anna)).quota).toEqual([{ unit_id: anna.unitId, used: 2 }]);
  expect((await washer.slots(anna, FRIDAY))[1].state).toBe('taken');
  expect((await listed(anna)).map(({ id }) => id)).toEqual([first.body.id]);
  expect(outcome(await anna.delete(`/bookings/${second.body.id}`))).toBe('403 forbidden');

  expect(outcome(await washer.book(bo, at(FRIDAY, '20:00')))).toBe('201');
  expect(outcome(await (await addResource(house)).book(anna, at(FRIDAY, '10:00')))).toBe('201');
  await flatmate.ok.delete(`/bookings/${second.body.id}`);
  expect(outcome(await washer.book(anna, at(FRIDAY, '12:00')))).toBe('201');
  server.clock.set(at('2027-01-11', '10:00'));
  expect((await washer.grid(anna)).quota[0].used).toBe(1);
  expect(outcome(await washer.book(anna, at(FRIDAY, '14:00')))).toBe('201');
});

test('someone with two units picks one, and someone with none cannot book', async () => {
  const { house, washer, anna, bo } = await laundry();
  const { unitId } = await house.add('resident', '2A', { person: anna });
  const start = at(FRIDAY, '10:00');
  expect((await washer.book(anna, start)).body.fields.unit_id).toMatch(/Choose the unit/);
  expect((await washer.book(await house.add('caretaker'), start)).body.fields.unit_id).toMatch(
    /you have none/,
  );
  expect(outcome(await washer.book(anna, start, { unit_id: bo.unitId }))).toBe('403 forbidden');
  expect((await washer.book(anna, start, { unit_id: unitId })).body.unit_id).toBe(unitId);
});

test('cancelling works up to the cut-off it was booked under, and not a moment later', async () => {
  const { house, washer, anna, listed } = await laundry();
  const { body: early } = await washer.book(anna, at(FRIDAY, '10:00'));
  const { body: late } = await washer.book(anna, at(FRIDAY, '12:00'));
  expect(early.cancel_until).toBe(at('2027-01-14', '10:00'));
  await house.administrator.ok.patch(washer.path, { cancel_cutoff_hours: 0 });

  server.clock.set(late.cancel_until);
  expect(outcome(await anna.delete(`/bookings/${late.id}`))).toBe('204');
  server.clock.set(Date.parse(early.cancel_until) + 1);
  expect(outcome(await anna.delete(`/bookings/${early.id}`))).toBe('409 cutoff');
  server.clock.set(at(FRIDAY, '07:00'));
  expect(outcome(await anna.delete(`/bookings/${late.id}`))).toBe('204');
  expect(await listed(anna)).toEqual([early]);
  expect((await washer.states(anna, FRIDAY)).slice(0, 3)).toEqual(['free', 'mine', 'free']);
});

test('a retry gets the winner their own booking', async () => {
  const { washer, anna, listed } = await laundry({ max_future_bookings: 1 });
  const send = (key?) => washer.book(anna, at(FRIDAY, '10:00'), {}, key && { 'idempotency-key': key });
  const taps = await Promise.all([send('tap'), send('tap'), send('tap')]);
  const retry = await send('tap');
  expect(tally([...taps, retry])).toEqual({ 201: 4 });
  for (const tap of taps) expect(tap.body).toEqual(retry.body);
  for (const answer of [await send(), await send('another')]) {
    expect(answer.body).toMatchObject({ code: 'slot_taken', params: { own_booking_id: retry.body.id } });
  }
  expect(await listed(anna)).toEqual([retry.body]);
});

test('Home and My bookings keep a booking until it ends', async () => {
  const { house, washer, anna, listed } = await laundry();
  const next = async () => (await anna.ok.get(`${house.path}/home`)).next_booking;
  expect(await next()).toBeNull();
  const { body: later } = await washer.book(anna, at(FRIDAY, '14:00'));
  const { body: sooner } = await washer.book(anna, at(FRIDAY, '10:00'));
  server.clock.set(at(FRIDAY, '11:59'));
  expect([await next(), await listed(anna)]).toEqual([sooner, [sooner, later]]);
  expect((await washer.states(anna, FRIDAY)).slice(0, 3)).toEqual(['past', 'mine', 'free']);
  server.clock.set(at(FRIDAY, '12:00'));
  expect([await next(), await listed(anna)]).toEqual([later, [later]]);
});

test('My bookings comes in pages', async () => {
  const { house, washer, anna } = await laundry({ slot_minutes: 15, max_future_bookings: 60 });
  const starts = (await washer.slots(anna, FRIDAY)).map((slot) => slot.starts_at);
  await Promise.all(starts.map((start) => washer.book(anna, start)));
  const first = await anna.ok.get(`${house.path}/bookings`);
  const second = await anna.ok.get(`${house.path}/bookings?cursor=${first.next_cursor}`);
  expect([...first.items, ...second.items].map((booking) => booking.starts_at)).toEqual(starts);
  expect([first.items.length, second.next_cursor]).toEqual([50, null]);
});

test('the calendar entry has the right instants, and a name stays text', async () => {
  const { washer, anna, bo } = await laundry({ name: 'Tørrerum; kælder, 1/2' });
  const { body } = await washer.book(anna, at(FRIDAY, '10:00'));
  const { bytes, headers } = await anna.get(`/bookings/${body.id}/calendar.ics`);
  expect(headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  expect(bytes.toString().split('\r\n')).toEqual(
    expect.arrayContaining([
      `UID:${body.id}`,
      'DTSTART:20270115T090000Z',
      'DTEND:20270115T110000Z',
      'SUMMARY:Tørrerum\\; kælder\\, 1/2',
    ]),
  );
  expect(outcome(await bo.get(`/bookings/${body.id}/calendar.ics`))).toBe('403 forbidden');
});

test('another property’s resources, bookings and units do not exist', async () => {
  const [here, there] = [await laundry(), await laundry()];
  const start = at(FRIDAY, '10:00');
  const { body } = await here.washer.book(here.anna, start);
  const outsider = there.house.administrator;
  const answers = await Promise.all([
    outsider.get(`${here.washer.path}/slots`),
    outsider.delete(`/bookings/${body.id}`),
    outsider.post(`/bookings/${body.id}/revoke`, { reason: 'No' }),
    here.washer.book(there.anna, at(FRIDAY, '12:00')),
    there.washer.book(outsider, start, { unit_id: here.anna.unitId }),
  ]);
  expect(tally(answers)).toEqual({ '404 not_found': 5 });
});
