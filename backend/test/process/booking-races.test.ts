import { addDays, dateOf } from '@resident/contract/time';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';
import { clientFor, outcome, tally } from '../support/client';
import { createDatabase } from '../support/database';
import { addResource, at } from '../support/laundry';
import { spawnServer } from '../support/process';
import { startTestServer } from '../support/server';

let setUp;
let processes;

beforeAll(async () => {
  const databaseUrl = await createDatabase(inject('clusterUrl'));
  setUp = await startTestServer({ databaseUrl });
  const env = { DATABASE_URL: databaseUrl, DATA_DIR: setUp.config.dataDir };
  processes = await Promise.all([spawnServer(env), spawnServer(env)]);
});
afterAll(async () => {
  await Promise.all(processes.map((server) => server.stop()));
  await setUp.stop();
});

/** The same person, calling one of the two processes. */
const via = (index, person) => clientFor(processes[index % 2].url, person.token);
const inDays = (days, time) => at(addDays(dateOf(Date.now()), days), time);
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

test('30 rounds of 200 requests for one slot give one winner each', { timeout: 180_000 }, async () => {
  const house = await setUp.building();
  const washer = await addResource(house, { max_future_bookings: 100 });
  const people = await times(25, (index) => house.add('resident', `${index}`));
  for (let round = 0; round < 30; round++) {
    const start = inDays(2 + (round % 15), round < 15 ? '10:00' : '14:00');
    const answers = await times(200, (index) => washer.book(via(index, people[index % 25]), start));
    expect(tally(answers)).toEqual({ 201: 1, '409 slot_taken': 199 });
  }
  expect(await washer.bookings()).toHaveLength(30);
  expect(outcome(await washer.book(people[0], inDays(2, '12:00')))).toBe('201');
});

test('flatmates racing never pass the limit', async () => {
  const house = await setUp.building();
  const flatmates = await times(2, () => house.add('resident', '1A'));
  for (let round = 0; round < 15; round++) {
    const washer = await addResource(house);
    setUp.clock.set(inDays(-3, '09:00'));
    expect(outcome(await washer.book(flatmates[0], inDays(-2, '10:00')))).toBe('201');
    setUp.clock.set();
    await flatmates[0].ok.delete(
      `/bookings/${(await washer.book(flatmates[0], inDays(3, '10:00'))).body.id}`,
    );
    await washer.book(flatmates[1], inDays(4, '10:00'));

    const answers = await times(6, (index) =>
      washer.book(via(index, flatmates[index % 2]), inDays(5 + index, '10:00')),
    );
    expect(tally(answers)).toEqual({ 201: 1, '409 limit': 5 });
  }
});

test('a double tap that reaches both processes books once', async () => {
  const house = await setUp.building();
  const washer = await addResource(house, { max_future_bookings: 100 });
  const anna = await house.add('resident', '1A');
  for (let round = 0; round < 15; round++) {
    const key = { 'idempotency-key': `tap ${round}` };
    const answers = await times(4, (index) =>
      washer.book(via(index, anna), inDays(2 + round, '10:00'), {}, key),
    );
    expect(tally(answers)).toEqual({ 201: 4 });
    expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
  }
  expect(await washer.bookings()).toHaveLength(15);
});

/** Books ten days through both processes, with `interrupt` sent in the middle. */
async function bookAround(washer, person, interrupt) {
  const answers = await times(11, (index) =>
    index === 5 ? interrupt() : washer.book(via(index, person), inDays(2 + index, '10:00')),
  );
  return { interruption: outcome(answers.splice(5, 1)[0]), outcomes: answers.map(outcome) };
}

test('bookings racing a closure leave nothing active inside it', async () => {
  const house = await setUp.building();
  const anna = await house.add('resident', '1A');
  for (let round = 0; round < 15; round++) {
    const washer = await addResource(house, { max_future_bookings: 100 });
    const close = () =>
      washer.close(via(round, house.administrator), inDays(1, '00:00'), inDays(20, '00:00'));
    const { interruption, outcomes } = await bookAround(washer, anna, close);
    expect(interruption).toBe('201');
    for (const result of outcomes) expect(['201', '409 resource_closed']).toContain(result);
    expect(await washer.bookings()).toEqual([]);
  }
});

test('bookings racing a removal leave nothing active for the leaver', async () => {
  const house = await setUp.building();
  const washer = await addResource(house, { max_future_bookings: 100 });
  for (let round = 0; round < 15; round++) {
    const leaver = await house.add('resident', '1A');
    const remove = () => via(round, house.administrator).delete(`/members/${leaver.memberId}`);
    const { interruption, outcomes } = await bookAround(washer, leaver, remove);
    expect(interruption).toBe('204');
    for (const result of outcomes) expect(['201', '403 membership_removed']).toContain(result);
    expect(await washer.bookings()).toEqual([]);
  }
});
