import { expect, test } from 'vitest';
import { tally } from '../support/client';
import { useServer } from '../support/use-server';

const server = useServer();

test('of several people with the set-up key, one creates the first property', async () => {
  const people = await Promise.all(Array.from({ length: 6 }, () => server.signIn()));
  const create = (person, setup_key) =>
    person.post('/properties', { name: 'Først', type: 'coop', setup_key });
  expect(tally([await create(people[0], 'guess'), await create(people[0])])).toEqual({ '403 forbidden': 2 });
  const answers = await Promise.all(people.map((person) => create(person, server.config.setupKey)));
  expect(tally(answers)).toEqual({ 201: 1, '403 forbidden': 5 });
  await server.db.deleteFrom('memberships').execute();
  await server.db.deleteFrom('properties').execute();
});

test('two administrators removing each other leave one', async () => {
  for (let round = 0; round < 10; round++) {
    const house = await server.building();
    const [first, second] = [house.administrator, await house.add('administrator')];
    const answers = await Promise.all([
      first.delete(`/members/${second.memberId}`),
      second.delete(`/members/${first.memberId}`),
    ]);
    expect(tally(answers)).toEqual({ 204: 1, '403 membership_removed': 1 });
  }
});
