import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { inOneWrite, runOn } from './pool';

const MARK = '/* with next */';

/**
 * Ends a statement whose result nobody reads. In a transaction it then saves a round trip by going out with the
 * next statement, which still runs after it and fails if it does.
 */
export const withNext = sql.raw(MARK);

type Statement = [text: string, values: unknown[]];

/**
 * Lends each statement or transaction a connection of its own. `beforeQuery` is for the embedded engine, which
 * needs more looking after than a server does.
 */
export function ownConnections(pool: pg.Pool, beforeQuery?: (text: string) => Promise<void>): PostgresPool {
  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    const held: Statement[] = [];

    async function query(text: string, values: unknown[]) {
      if (beforeQuery) await beforeQuery(text);
      held.push([text, values]);
      if (client.pipeline && client.getTransactionStatus() === 'T' && text.endsWith(MARK))
        return { rows: [] };
      const send = () => held.splice(0).map((statement) => runOn(client, ...statement));
      const result = (await Promise.all(held.length > 1 ? inOneWrite(client, send) : send())).at(-1);
      // PostgreSQL answers the commit of a failed transaction with a rollback, and no error.
      if (text === 'commit' && result?.command === 'ROLLBACK') throw new Error('The commit was rolled back');
      return result;
    }

    return {
      query,
      release: (destroy?: boolean) => client.release(destroy),
    } as unknown as PostgresPoolClient;
  }
  return { connect, end: () => pool.end() };
}
