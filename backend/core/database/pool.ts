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

/** Given as text and named afterwards, since the driver makes a slow copy of any query given as an object. */
export const runOn = (client: pg.ClientBase, text: string, values: unknown[]): Promise<pg.QueryResult> =>
  new Promise((resolve, reject) => {
    const query = new pg.Query(text, values, (error, result) => (error ? reject(error) : resolve(result)));
    client.query(Object.assign(query, { name: nameOf(text, values.length) }));
  });

export function createPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ ...config, types, onConnect: (client) => client.query("set time zone 'UTC'") });
  // A dropped connection fails the query that uses it; unheard, these events would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

/** What `send` gives to the connection leaves in one system call. */
export function inOneWrite<Result>(client: pg.Client, send: () => Result): Result {
  client.connection.stream.cork();
  try {
    return send();
  } finally {
    client.connection.stream.uncork();
  }
}
