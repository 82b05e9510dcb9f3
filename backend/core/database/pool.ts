import { sql } from 'kysely';
import pg from 'pg';

const { INT8, NUMERIC, DATE, TIME, TIMESTAMPTZ } = pg.types.builtins;
const parseInstant = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;

const IN_UTC = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)(?:\.(\d{1,3})\d*)?\+00$/;

/** Connections are set to UTC, so all but years beyond 9999 need only be rearranged, at a tenth of the cost. */
function isoInstant(text: string): string {
  const parts = IN_UTC.exec(text);
  if (!parts) return parseInstant(text).toISOString();
  return `${parts[1]}T${parts[2]}.${(parts[3] ?? '').padEnd(3, '0')}Z`;
}

/** Rows come back as the API shows them: instants in ISO 8601, `YYYY-MM-DD`, `HH:MM`, sums as numbers. */
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(DATE, String);
types.setTypeParser(TIME, (text) => text.slice(0, 5));
types.setTypeParser(TIMESTAMPTZ, isoInstant);

const MOST_PREPARED = 600;
const MOST_PARAMETERS_PREPARED = 24;
const statementNames = new Map<string, string>();

const UNPREPARED = '/* plan each time */';

/** Goes anywhere in a statement whose best plan depends on its values. */
export const planEachTime = sql.raw(UNPREPARED);

/** A named statement is parsed and planned once per connection. Bulk statements vary too much to keep. */
function nameOf(text: string, parameters: number): string | undefined {
  if (parameters === 0 || parameters > MOST_PARAMETERS_PREPARED) return undefined;
  if (!statementNames.has(text) && statementNames.size < MOST_PREPARED && !text.includes(UNPREPARED)) {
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

/** The default cost of a random read is a spinning disk's, and has the planner scan whole tables to find five rows. */
const SETTINGS = "set time zone 'UTC'; set random_page_cost = 1.1";

export function createPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ ...config, types, onConnect: (client) => client.query(SETTINGS) });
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
