import { setFlagsFromString } from 'node:v8';
import { sql } from 'kysely';
import { openEmbeddedDatabase } from '../../core/database/open';

// Only the engine's very busiest functions repay being optimised within a test run.
setFlagsFromString('--wasm-tiering-budget=1000000000');

const idle = [];

/** An empty database in memory. An engine takes seconds to start, so a closed one is emptied and lent again. */
export async function borrowEmbeddedDatabase() {
  const database = idle.pop() ?? (await openEmbeddedDatabase());
  return {
    ...database,
    async close() {
      await sql`drop schema public cascade; create schema public`.execute(database.db);
      idle.push(database);
    },
  };
}
