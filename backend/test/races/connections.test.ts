import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { withNext } from '../../core/database/own-connections';
import { useServer } from '../support/use-server';

const server = useServer();

test('statements that share a connection each get their own answer, and one fails alone', async () => {
  const divide = (by) => sql`select 600 / ${by}::int as part`.execute(server.runtime.reader);
  const divisors = Array.from({ length: 30 }, (_, index) => index % 7);
  const answers = await Promise.allSettled(divisors.map(divide));
  expect(answers.map(({ value, reason }) => value?.rows[0].part ?? reason.message)).toEqual(
    divisors.map((by) => (by === 0 ? 'division by zero' : 600 / by)),
  );
});

const transactionId = async (db) => (await sql`select txid_current() as id`.execute(db)).rows[0].id;

test('no other read is drawn into a read’s transaction', async () => {
  const { reader } = server.runtime;
  const [first, other, second] = await reader
    .transaction()
    .execute((inner) => Promise.all([inner, reader, inner].map(transactionId)));
  expect(second).toBe(first);
  expect(other).not.toBe(first);
});

test('a statement that waits for the next one runs before it, and its failure undoes the transaction', async () => {
  const { id } = await server.signIn({ name: 'Before' });
  const rename = (db, name) =>
    sql`update users set display_name = ${name} where id = ${id} ${withNext}`.execute(db);
  const name = async (db) =>
    (await sql`select display_name from users where id = ${id}`.execute(db)).rows[0].display_name;

  const failing = server.db.transaction().execute(async (db) => {
    await rename(db, 'During');
    expect(await name(db)).toBe('During');
    await rename(db, null);
  });
  await expect(failing).rejects.toThrow('not-null');
  expect(await name(server.db)).toBe('Before');

  await rename(server.db, 'After');
  expect(await name(server.db)).toBe('After');
});
