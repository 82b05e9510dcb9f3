import { DAY, HOUR } from '@resident/contract/time';
import { expect, test } from 'vitest';
import { tally } from '../support/client';
import { useServer } from '../support/use-server';

const server = useServer();

async function createEvent({ administrator, path }, capacity?) {
  const start = Date.now() + DAY;
  const times = { starts_at: new Date(start), ends_at: new Date(start + HOUR) };
  return `/events/${(await administrator.ok.post(`${path}/events`, { title: 'Fest', capacity, ...times })).id}`;
}

test('of 30 who join at once, exactly as many get in as there are places', async () => {
  const house = await server.building();
  const people = await Promise.all(Array.from({ length: 30 }, () => house.add('resident', '1A')));
  for (const capacity of [1, 1, 1, 2, 7, 29]) {
    const event = await createEvent(house, capacity);
    const answers = await Promise.all(people.map((person) => person.post(`${event}/join`)));
    expect(tally(answers)).toEqual({ 200: capacity, '409 event_full': 30 - capacity });
    const admitted = people.filter((_, n) => answers[n].status === 200).map(({ id }) => id);
    const { attendees } = await house.administrator.ok.get(event);
    expect(attendees.map(({ user_id }) => user_id).sort()).toEqual(admitted.sort());
  }
});

test('one person joining many times at once takes one place', async () => {
  const house = await server.building();
  const event = await createEvent(house, 1);
  const answers = await Promise.all(
    Array.from({ length: 10 }, () => house.administrator.post(`${event}/join`)),
  );
  expect(tally(answers)).toEqual({ 200: 10 });
  expect((await house.administrator.ok.get(event)).attendee_count).toBe(1);
});

test('someone removed while joining holds no place', async () => {
  const house = await server.building();
  const event = await createEvent(house);
  for (let round = 0; round < 10; round++) {
    const person = await house.add('resident', '1A');
    await Promise.all([
      person.post(`${event}/join`),
      house.administrator.ok.delete(`/members/${person.memberId}`),
    ]);
  }
  expect((await house.administrator.ok.get(event)).attendees).toEqual([]);
});
