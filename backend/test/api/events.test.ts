import { PAGE_SIZE } from '@resident/contract/limits';
import { DAY, HOUR } from '@resident/contract/time';
import { beforeEach, expect, test } from 'vitest';
import { outcome } from '../support/client';
import { addResource } from '../support/laundry';
import { useServer } from '../support/use-server';

const server = useServer();
const NOW = Date.parse('2027-01-12T07:00:00Z');
const inHours = (hours) => new Date(NOW + hours * HOUR).toISOString();
const span = (from, to = from + 2) => ({ starts_at: inHours(from), ends_at: inHours(to) });

let house, sara, ole;
beforeEach(async () => {
  server.clock.set(NOW);
  house = await server.building();
  sara = await house.add('resident', '1A', { name: 'Sara Lund' });
  ole = await house.add('resident', '1B', { name: 'Ole Vik' });
});

const submit = (values) =>
  sara.post(`${house.path}/events`, { title: 'Fællesspisning', ...span(24), ...values });
const create = async (values?) => `/events/${(await submit(values)).body.id}`;
const names = async (event) => (await sara.ok.get(event)).attendees.map((person) => person.display_name);

test('title, start and end are enough, and nobody attends at first', async () => {
  const { status, body } = await submit({ starts_at: '2027-01-13T08:00:00+01:00' });
  expect(status).toBe(201);
  expect(await ole.ok.get(`/events/${body.id}`)).toMatchObject({
    ...span(24),
    creator_id: sara.id,
    creator_name: 'Sara Lund',
    description: '',
    place: '',
    capacity: null,
    booking_id: null,
    cancelled: false,
    attendees: [],
    can_cancel: false,
  });
});

test('bad input is refused beside its field', async () => {
  for (const [field, values] of [
    ['title', { title: ' \n' }],
    ['description', { description: 'x'.repeat(5001) }],
    ['starts_at', { starts_at: 'i morgen' }],
    ['ends_at', span(24, 24)],
    ['ends_at', span(24, 23)],
    ['ends_at', span(24, 25 + 90 * 24)],
    ['capacity', { capacity: 0 }],
    ['capacity', { capacity: 2 ** 31 }],
    ['booking_id', { booking_id: house.id }],
  ]) {
    const { status, body } = await submit(values);
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  }
  expect((await sara.ok.get(`${house.path}/events`)).items).toEqual([]);
});

test('a full event refuses the next person until someone leaves; joining twice is joining once', async () => {
  const event = await create({ capacity: 1 });
  await sara.ok.post(`${event}/join`);
  expect(await sara.ok.post(`${event}/join`)).toMatchObject({ joined: true, attendee_count: 1 });
  const { status, body } = await ole.post(`${event}/join`);
  expect([status, body]).toEqual([409, { code: 'event_full', message: 'Event is full.' }]);
  expect(await ole.ok.delete(`${event}/join`)).toMatchObject({ joined: false, attendee_count: 1 });

  await sara.ok.delete(`${event}/join`);
  await ole.ok.post(`${event}/join`);
  expect(await names(event)).toEqual(['Ole Vik']);
});

test('joining and leaving end at the start, and cancelling at the end', async () => {
  const event = await create();
  server.clock.set(NOW + DAY - 1);
  await ole.ok.post(`${event}/join`);
  server.clock.advance(1);
  expect(outcome(await sara.post(`${event}/join`))).toBe('409 event_closed');
  expect(outcome(await ole.delete(`${event}/join`))).toBe('409 event_closed');
  expect(await sara.ok.get(event)).toMatchObject({ phase: 'ongoing', can_cancel: true });
  server.clock.advance(2 * HOUR);
  expect(outcome(await sara.post(`${event}/join`))).toBe('409 event_closed');
  expect(outcome(await sara.post(`${event}/cancel`))).toBe('409 event_closed');
  expect(await sara.ok.get(event)).toMatchObject({ phase: 'over', can_cancel: false, attendee_count: 1 });
});

test('the creator or staff cancels, and the attendance is kept', async () => {
  const board = await house.add('board', '2A');
  for (const canceller of [sara, house.administrator, await house.add('caretaker')]) {
    const event = await create();
    await ole.ok.post(`${event}/join`);
    expect(outcome(await board.post(`${event}/cancel`))).toBe('403 forbidden');
    expect(await canceller.ok.post(`${event}/cancel`)).toMatchObject({ cancelled: true, can_cancel: false });
    expect(outcome(await board.post(`${event}/join`))).toBe('409 event_closed');
    expect(outcome(await ole.delete(`${event}/join`))).toBe('409 event_closed');
    expect(await names(event)).toEqual(['Ole Vik']);
  }
});

test('the list holds what has not ended, and Home the first of those that is not cancelled', async () => {
  const next = async () => (await ole.ok.get(`${house.path}/home`)).next_event;
  expect(await next()).toBe(null);
  await create({ title: 'Senere', ...span(48) });
  await create({ title: 'Forbi', ...span(-2, 0) });
  await sara.ok.post(`${await create({ title: 'Aflyst', ...span(5) })}/cancel`);
  await create({ title: 'I gang', ...span(1 - 90 * 24, 1) });
  const { items } = await ole.ok.get(`${house.path}/events`);
  expect(items.map((event) => event.title)).toEqual(['I gang', 'Aflyst', 'Senere']);
  expect((await next()).title).toBe('I gang');
  server.clock.advance(HOUR);
  expect((await next()).title).toBe('Senere');
});

test('pages neither skip nor repeat events that start together', async () => {
  await Promise.all(Array.from({ length: PAGE_SIZE + 3 }, () => create()));
  const first = await ole.ok.get(`${house.path}/events`);
  const second = await ole.ok.get(`${house.path}/events?cursor=${first.next_cursor}`);
  expect([first.items.length, second.items.length, second.next_cursor]).toEqual([PAGE_SIZE, 3, null]);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(PAGE_SIZE + 3);
  expect(outcome(await ole.get(`${house.path}/events?cursor=abc`))).toBe('400 invalid');
});

test('moving away frees future places here, and leaves records and other properties alone', async () => {
  const other = await server.building();
  await other.add('resident', '1A', { person: ole });
  const elsewhere = `/events/${(await ole.ok.post(`${other.path}/events`, { title: 'Fest', ...span(48) })).id}`;
  const [past, future, cancelled] = [await create(span(1)), await create(), await create()];
  for (const event of [past, future, cancelled, elsewhere]) await ole.ok.post(`${event}/join`);
  await sara.ok.post(`${cancelled}/cancel`);
  server.clock.advance(4 * HOUR);

  const seat = await house.add('board', '1B', { person: ole });
  await house.administrator.ok.delete(`/members/${seat.memberId}`);
  expect(await names(future)).toEqual(['Ole Vik']);
  await house.administrator.ok.delete(`/members/${ole.memberId}`);
  expect([await names(past), await names(future), await names(cancelled)]).toEqual([[null], [], [null]]);
  expect((await ole.ok.get(elsewhere)).joined).toBe(true);
  expect(outcome(await ole.post(`${future}/join`))).toBe('403 membership_removed');
  expect(outcome(await sara.post(`${elsewhere}/join`))).toBe('404 not_found');
});

test('only the creator’s own active booking in this property can be linked', async () => {
  async function book(place, person, hours) {
    const room = await addResource(place, { name: 'Festlokale', cancel_cutoff_hours: 0 });
    return (await room.book(person, inHours(hours))).body.id;
  }
  const other = await server.building();
  await other.add('resident', '1A', { person: sara });
  const own = await book(house, sara, 24);
  const event = await create({ booking_id: own });
  expect((await ole.ok.get(event)).booking).toEqual({
    resource_name: 'Festlokale',
    status: 'active',
    ...span(24),
  });

  await sara.ok.delete(`/bookings/${own}`);
  expect(await ole.ok.get(event)).toMatchObject({ cancelled: false, booking: { status: 'cancelled' } });
  for (const booking_id of [own, await book(house, ole, 24), await book(other, sara, 24)]) {
    expect(Object.keys((await submit({ booking_id })).body.fields)).toEqual(['booking_id']);
  }
});
