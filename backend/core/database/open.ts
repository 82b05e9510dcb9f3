import path from 'node:path';
import { setImmediate as yieldToLoop } from 'node:timers/promises';
import { Kysely, PostgresDialect, sql, type PostgresPool } from 'kysely';
import type { Storage } from '../config';
import { requireRoom, RESERVE } from '../disk';
import { OperatorError } from '../errors';
import type { Tables } from '../tables';
import type { Embedded } from './embedded';
import { EngineSocket } from './engine-socket';
import { ownConnections } from './own-connections';
import { createPool } from './pool';
import { sharedConnections } from './shared-connections';

export type Db = Kysely<Tables>;

export interface Database {
  db: Db;
  /** The same database, quicker for many reads at once. It keeps no session from one statement to the next. */
  reader: Db;
  /** Present unless the database is a PostgreSQL server. */
  embedded?: Embedded;
  close(): Promise<void>;
}

const OLDEST_POSTGRES = 15;

const kyselyOn = (pool: PostgresPool): Db => new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

export async function openPostgres(url: string): Promise<Database> {
  const pool = createPool({
    connectionString: url,
    max: 10,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    pipeline: true,
  });
  const db = kyselyOn(ownConnections(pool));
  try {
    const { rows } = await sql<{ major: number; encoding: string }>`
      select current_setting('server_version_num')::int / 10000 as major,
        current_setting('server_encoding') as encoding`.execute(db);
    if ((rows[0]?.major ?? 0) < OLDEST_POSTGRES)
      throw new Error(`version ${OLDEST_POSTGRES} or newer is needed`);
    if (rows[0]?.encoding !== 'UTF8') throw new Error('it must be created with the encoding UTF8');
  } catch (error) {
    await db.destroy();
    throw new OperatorError(
      `Cannot use the database at DATABASE_URL: ${(error as Error).message || 'no answer'}.`,
    );
  }
  return { db, reader: kyselyOn(sharedConnections(pool)), close: () => db.destroy() };
}

/** One connection, so using the outer handle inside a transaction waits forever. */
export async function openEmbeddedDatabase(folder?: string): Promise<Database> {
  const { openEmbedded } = await import('./embedded');
  const embedded = await openEmbedded(folder);
  const beforeQuery = async (text: string): Promise<void> => {
    // Queries run on the event loop, and would starve it.
    await yieldToLoop();
    // The engine does not survive running out of room for its log, so it is never let get that far.
    if (folder && /^(begin|vacuum)/.test(text)) requireRoom(folder, RESERVE.database);
  };
  const pool = createPool({
    stream: () => new EngineSocket(embedded.engine),
    user: 'postgres',
    ssl: false,
    max: 1,
    idleTimeoutMillis: 0,
  });
  const db = kyselyOn(ownConnections(pool, beforeQuery));
  return {
    db,
    reader: db,
    embedded,
    async close() {
      await db.destroy();
      await embedded.close();
    },
  };
}

export const embeddedFolder = (dataDir: string): string => path.join(dataDir, 'database');

export const openDatabase = ({ databaseUrl, dataDir }: Storage): Promise<Database> =>
  databaseUrl ? openPostgres(databaseUrl) : openEmbeddedDatabase(embeddedFolder(dataDir));
