import { HOUR } from '@resident/contract/time';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { MAX_RESOURCES } from '../../services/resources/save-resource';
import { outcome, tally } from '../support/client';
import { addResource, at, WASHER } from '../support/laundry';
import { useServer } from '../support/use-server';

const server = useServer();
const DAY = '2027-03-25';
beforeEach(() => server.clock.set(at('2027-03-20', '09:00')));

async function withResident(settings?) {
  const house = await server.building();
  return { house, room: await addResource(house, settings), anna: await house.add('resident', '1A') };
}

test('only the administrator adds and edits resources, which are listed in the order added', async () => {
  const house = await server.building();
  const { administrator, path } = house;
  const steps = async () => (await administrator.ok.get(`${path}/home`)).setup_steps;
  expect(await steps()).toContain('resources');
  const washer = await administrator.ok.post(`${path}/resources`, WASHER);
  expect(washer).toEqual({
    ...WASHER,
    id: washer.id,
    property_id: house.id,
    active: true,
    house_rules: null,
  });
  expect(await steps()).not.toContain('resources');
  await addResource(house, { name: 'Dryer' });
  const edited = await administrator.ok.patch(`/resources/${washer.id}`, {
    house_rules: ' Wipe it.\r\nThanks ',
  });
  expect(edited).toEqual({ ...washer, house_rules: 'Wipe it.\nThanks' });
  expect(await administrator.ok.patch(`/resources/${washer.id}`, {})).toEqual(edited);

  for (const role of ['resident', 'board', 'caretaker']) {
    const person = await house.add(role);
    expect((await person.ok.get(`${path}/resources`)).items.map(({ name }) => name)).toEqual([
      'Washer',
      'Dryer',
    ]);
    const answers = [
      await person.post(`${path}/resources`, WASHER),
      await person.patch(`/resources/${washer.id}`, {}),
    ];
    expect(tally(answers)).toEqual({ '403 forbidden': 2 });
  }
});

test('unusable settings are refused beside their field, on adding and on editing', async () => {
  const { house, room } = await withResident();
  for (const [change, field] of [
    [{ name: ' ' }, 'name'],
    [{ slot_minutes: 14 }, 'slot_minutes'],
    [{ slot_minutes: 1441 }, 'slot_minutes'],
    [{ slot_minutes: 90.5 }, 'slot_minutes'],
    [{ open_to: '09:59' }, 'slot_minutes'],
    [{ open_from: '25:00' }, 'open_from'],
    [{ max_future_bookings: 0 }, 'max_future_bookings'],
    [{ cancel_cutoff_hours: 2 ** 31 }, 'cancel_cutoff_hours'],
  ]) {
    const added = await house.administrator.post(`${house.path}/resources`, { ...WASHER, ...change });
    const edited = await house.administrator.patch(room.path, change);
    for (const { body } of [added, edited]) expect(Object.keys(body.fields)).toEqual([field]);
  }
});

test('a property has room for a stated number of resources', async () => {
  const house = await server.building();
  const rows = Array(MAX_RESOURCES).fill({ ...WASHER, property_id: house.id });
  await server.db.insertInto('resources').values(rows).execute();
  const { body } = await house.administrator.post(`${house.path}/resources`, WASHER);
  expect(body.message).toBe('There is room for at most 200.');
});

test('a new slot length keeps the booking and takes the slots it overlaps', async () => {
  const { house, room, anna } = await withResident();
  const { body: booking } = await room.book(anna, at(DAY, '10:00'));
  await house.administrator.ok.patch(room.path, { slot_minutes: 90 });
  expect((await anna.ok.get(`${house.path}/bookings`)).items).toEqual([booking]);
  expect((await room.states(anna, DAY)).slice(0, 4)).toEqual(['free', 'taken', 'taken', 'free']);
  const { body } = await room.book(anna, at(DAY, '11:00'));
  expect([body.code, body.params]).toEqual(['slot_taken', undefined]);
});

test('a resource that is switched off keeps its bookings and takes no more', async () => {
  const { house, room, anna } = await withResident();
  const { body } = await room.book(anna, at(DAY, '10:00'));
  await house.administrator.ok.patch(room.path, { active: false });
  expect((await anna.ok.get(`${house.path}/resources`)).items).toEqual([]);
  expect((await house.administrator.ok.get(`${house.path}/resources`)).items).toHaveLength(1);
  expect((await room.states(anna, DAY)).slice(0, 2)).toEqual(['closed', 'mine']);
  expect(outcome(await room.book(anna, at(DAY, '12:00')))).toBe('409 resource_closed');
  expect(outcome(await anna.delete(`/bookings/${body.id}`))).toBe('204');
});

test('a whole-day booking over the clock change lasts 23 hours and leaves the next day free', async () => {
  const { room, anna } = await withResident({ open_from: '10:00', open_to: '10:00', slot_minutes: 1440 });
  const { body } = await room.book(anna, '2027-03-27T09:00:00Z');
  expect(body.ends_at).toBe('2027-03-28T08:00:00.000Z');
  expect(await room.states(anna, '2027-03-28')).toEqual(['free']);
});

test('a night’s slots belong to the day it opened on, also after midnight and at the window’s end', async () => {
  const { room, anna } = await withResident({ open_from: '18:00', open_to: '04:00', max_future_bookings: 9 });
  expect(outcome(await room.book(anna, at('2027-04-19', '02:00')))).toBe('201');
  expect(outcome(await room.book(anna, at('2027-04-19', '18:00')))).toBe('400 invalid');

  server.clock.set(at('2027-03-21', '01:00'));
  expect(await room.states(anna, '2027-03-20')).toEqual(['past', 'past', 'past', 'past', 'free']);
  expect(outcome(await room.book(anna, at('2027-03-21', '02:00')))).toBe('201');
  server.clock.advance(HOUR);
  expect((await room.grid(anna)).days[0].date).toBe('2027-03-21');
});

test('every slot offered around a clock change can be booked', async () => {
  const house = await server.building();
  const anna = await house.add('resident', '1A');
  const settings = fc.record({
    open_from: fc.constantFrom('00:00', '01:45', '02:00', '02:30', '18:00', '22:10'),
    open_to: fc.constantFrom('00:00', '02:15', '03:00', '06:00'),
    slot_minutes: fc.integer({ min: 130, max: 480 }),
  });
  const change = fc.constantFrom(['2027-03-27', '2027-03-28'], ['2027-10-30', '2027-10-31']);
  const property = fc.asyncProperty(settings, change, async (hours, dates) => {
    server.clock.set(at(dates[0], '21:00'));
    const room = await addResource(house, { ...hours, max_future_bookings: 100 }).catch(() => fc.pre(false));
    const offered = async () =>
      (await room.grid(anna)).days
        .filter((day) => dates.includes(day.date))
        .flatMap((day) => day.slots.filter((slot) => slot.state === 'free'));
    for (const { starts_at, ends_at } of await offered()) {
      expect((await room.book(anna, starts_at)).body).toMatchObject({ starts_at, ends_at, status: 'active' });
    }
    expect(await offered()).toEqual([]);
  });
  await fc.assert(property, { seed: 2027, numRuns: 16 });
});
