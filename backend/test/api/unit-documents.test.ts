import { expect, test } from 'vitest';
import { outcome } from '../support/client';
import { addDocument } from '../support/documents';
import { useServer } from '../support/use-server';

const server = useServer();
const EVERY_WAY = ['list', 'mine', 'search', 'id', 'file'];

/** The ways in which a person can get at a document. */
async function ways(person, { id, property_id, file_path, title }) {
  const listed = async (query) =>
    (await person.get(`/properties/${property_id}/documents?${query}`)).body.items?.some(
      (item) => item.id === id,
    );
  const found = {
    list: await listed(''),
    mine: await listed('scope=mine'),
    search: await listed(`search=${title}`),
    id: (await person.get(`/documents/${id}`)).status === 200,
    file: (await person.get(`/files/${file_path}`)).status === 200,
  };
  return EVERY_WAY.filter((way) => found[way]);
}

async function occupiedUnit() {
  const house = await server.building();
  const resident = await house.add('resident', '2B');
  const lease = await addDocument(house, { title: 'Lejekontrakt', unit_id: resident.unitId });
  const invite = (values) =>
    house.administrator.post(`${house.path}/members`, {
      email: 'ny@example.dk',
      role: 'resident',
      unit_id: resident.unitId,
      ...values,
    });
  return { house, administrator: house.administrator, resident, lease, invite };
}

test('a unit’s document reaches its household and staff, and nobody else', async () => {
  const { house, administrator, resident, lease } = await occupiedUnit();
  const ownerOfTwo = await house.add('resident', '2B', { person: await house.add('resident', '3A') });
  for (const person of [resident, ownerOfTwo, administrator, await house.add('caretaker')])
    expect(await ways(person, lease)).toEqual(EVERY_WAY);

  const neighbour = await house.add('resident', '2A');
  const outsider = (await server.building()).administrator;
  for (const person of [neighbour, await house.add('board', '1A'), await house.add('resident'), outsider])
    expect(await ways(person, lease)).toEqual([]);
  expect(outcome(await neighbour.get(`/documents/${lease.id}`))).toBe('404 not_found');
});

test.each(
  Object.entries({
    'being removed': ({ administrator, resident }) =>
      administrator.ok.delete(`/members/${resident.memberId}`),
    'moving to another unit': async ({ house, administrator, resident }) =>
      administrator.ok.patch(`/members/${resident.memberId}`, { unit_id: await house.unit('4A') }),
    'giving up the unit': ({ administrator, resident }) =>
      administrator.ok.patch(`/members/${resident.memberId}`, { unit_id: null }),
    'deleting the account': ({ resident }) => resident.ok.delete('/me'),
    'an invitation that takes over': ({ invite }) => invite({ takes_over: true }),
    'a neighbour who takes over': async ({ house, administrator, resident }) => {
      const { memberId } = await house.add('resident', '1A');
      await administrator.ok.patch(`/members/${memberId}`, { unit_id: resident.unitId, takes_over: true });
    },
  }),
)('after the last member leaves by %s, it is staff-only until shared again', async (_route, leave) => {
  const scene = await occupiedUnit();
  const { house, administrator, resident, lease } = scene;
  await leave(scene);
  const newcomer = await house.add('resident', '2B');
  expect(await ways(resident, lease)).toEqual([]);
  expect(await ways(newcomer, lease)).toEqual([]);
  expect(await ways(administrator, lease)).toEqual(EVERY_WAY);
  expect((await administrator.ok.get(`/documents/${lease.id}`)).staff_only).toBe(true);

  await administrator.ok.post(`/documents/${lease.id}/share`);
  expect(await ways(newcomer, lease)).toEqual(EVERY_WAY);
  expect(await ways(resident, lease)).toEqual([]);
});

test('it stays shared while someone of the household remains, or only a role changes', async () => {
  const { house, administrator, resident, lease } = await occupiedUnit();
  const flatmate = await house.add('resident', '2B');
  await administrator.ok.delete(`/members/${resident.memberId}`);
  await administrator.ok.patch(`/members/${flatmate.memberId}`, { role: 'board' });
  expect(await ways(flatmate, lease)).toEqual(EVERY_WAY);
  expect(await ways(resident, lease)).toEqual([]);
});

test('what staff file for an empty unit is there for the household that moves in', async () => {
  const { house, administrator, resident } = await occupiedUnit();
  await administrator.ok.delete(`/members/${resident.memberId}`);
  const next = await addDocument(house, { unit_id: resident.unitId });
  expect(await ways(await house.add('resident', '2B'), next)).toEqual(EVERY_WAY);
});

test('moving someone into a unit with members and documents asks: join or take over?', async () => {
  const { house, administrator, resident, lease, invite } = await occupiedUnit();
  const neighbour = await house.add('resident', '2A');
  expect(outcome(await invite())).toBe('409 household_choice');
  expect(
    outcome(await administrator.patch(`/members/${neighbour.memberId}`, { unit_id: resident.unitId })),
  ).toBe('409 household_choice');
  expect(outcome(await invite({ unit_id: neighbour.unitId }))).toBe('201');
  expect(outcome(await invite({ email: resident.email, role: 'board' }))).toBe('201');
  expect(outcome(await invite({ takes_over: false }))).toBe('201');
  expect(await ways(resident, lease)).toEqual(EVERY_WAY);
});
