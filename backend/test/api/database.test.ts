import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { useServer } from '../support/use-server';

const server = useServer();

test.each([
  ['2027-03-28 03:00+02', '2027-03-28T01:00:00.000Z'],
  ['2027-01-01 00:00:00.5Z', '2027-01-01T00:00:00.500Z'],
  ['2027-01-01 00:00:00.07Z', '2027-01-01T00:00:00.070Z'],
  ['2027-12-31 23:59:59.999999Z', '2027-12-31T23:59:59.999Z'],
  ['10000-01-01 00:00Z', '+010000-01-01T00:00:00.000Z'],
])('the instant %s is read as %s', async (given, instant) => {
  expect((await sql`select ${given}::timestamptz as instant`.execute(server.db)).rows).toEqual([{ instant }]);
});

test('long values pass both ways, also after a statement has failed', async () => {
  const text = 'Søgården '.repeat(300_000);
  const echo = (by) => sql`select ${text}::text as text, 1 / ${by}::int as one`.execute(server.db);
  await expect(echo(0)).rejects.toThrow('division by zero');
  expect((await echo(1)).rows[0].text === text).toBe(true);
});
