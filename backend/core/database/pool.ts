import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

const { INT8, NUMERIC, DATE, TIME, TIMESTAMPTZ } = pg.types.builtins;
const parseInstant = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;

/** Rows come back as the API shows them: instants in ISO 8601, `YYYY-MM-DD`, `HH:MM`, sums as numbers. */
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(DATE, String);
types.setTypeParser(TIME, (text) => text.slice(0, 5));
types.setTypeParser(TIMESTAMPTZ, (text) => parseInstant(text).toISOString());

const MOST_PREPARED = 600;
const MOST_PARAMETERS_PREPARED = 24;
const statementNames = new Map<string, string>();

/** A named statement is parsed and planned once per connection. Bulk statements vary too much to keep. */
function nameOf(text: string, parameters: number): string | undefined {
  if (parameters === 0 || parameters > MOST_PARAMETERS_PREPARED) return undefined;
  if (!statementNames.has(text) && statementNames.size < MOST_PREPARED) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** `beforeQuery` is for the embedded engine, which needs more looking after than a server does. */
export function createPool(
  config: pg.PoolConfig,
  beforeQuery?: (text: string) => Promise<void>,
): PostgresPool {
  const pool = new pg.Pool({ ...config, types });
  // A dropped connection fails the query that uses it; unheard, these events would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  const wrappers = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  const wrap = (client: pg.PoolClient) =>
    ({
      async query(text: string, values: unknown[]) {
        await beforeQuery?.(text);
        const result = await client.query({ name: nameOf(text, values.length), text, values });
        // PostgreSQL answers the commit of a failed transaction with a rollback, and no error.
        if (text === 'commit' && result.command === 'ROLLBACK') throw new Error('The commit was rolled back');
        return result;
      },
      release: (destroy?: boolean) => client.release(destroy),
    }) as unknown as PostgresPoolClient;

  return {
    async connect() {
      const client = await pool.connect();
      const wrapper = wrappers.get(client) ?? wrap(client);
      wrappers.set(client, wrapper);
      return wrapper;
    },
    end: () => pool.end(),
  };
}
