import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { ownConnections } from './own-connections';
import { inOneWrite, runOn } from './pool';

/** Bounds how many statements can be held up behind a slow one. */
const MOST_TOGETHER = 8;

type Statement = (connection: pg.PoolClient | Error) => Promise<void> | void;

/**
 * Statements asked for in one turn of the event loop go down one connection in one write, since on a busy server
 * the system calls cost more than the statements. Each still has its own snapshot and fails by itself, and a
 * transaction gets a connection of its own. The pool must be in pipeline mode.
 */
export function sharedConnections(pool: pg.Pool): PostgresPool {
  const waiting: Statement[] = [];

  async function sendTogether(statements: Statement[]): Promise<void> {
    const client = await pool.connect().catch((error: Error) => error);
    if (client instanceof Error) return statements.forEach((fail) => fail(client));
    await Promise.all(inOneWrite(client, () => statements.map((send) => send(client))));
    client.release();
  }

  function sendWaiting(): void {
    while (waiting.length > 0) void sendTogether(waiting.splice(0, MOST_TOGETHER));
  }

  const share = (text: string, values: unknown[]) =>
    new Promise((resolve, reject) => {
      if (waiting.length === 0) setImmediate(sendWaiting);
      waiting.push((client) =>
        client instanceof Error ? reject(client) : runOn(client, text, values).then(resolve, reject),
      );
    });

  async function connect(): Promise<PostgresPoolClient> {
    let own: PostgresPoolClient | undefined;
    async function query(text: string, values: unknown[]) {
      if (/^(begin|start transaction)/.test(text)) own ??= await ownConnections(pool).connect();
      return own ? own.query(text, values) : share(text, values);
    }
    return { query, release: (destroy?: boolean) => own?.release(destroy) } as unknown as PostgresPoolClient;
  }
  return { connect, end: async () => undefined };
}
