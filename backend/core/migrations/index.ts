import { Migrator, sql, type Migration } from 'kysely';
import type { Db } from '../database/open';
import { OperatorError } from '../errors';
import people from './0001-people';
import files from './0002-files';
import bookings from './0003-bookings';
import invoices from './0004-invoices';
import documents from './0005-documents';
import signatures from './0006-signatures';
import posts from './0007-posts';
import events from './0008-events';
import contact from './0009-contact';
import accounts from './0010-accounts';
import searchAndChecks from './0011-search-and-checks';

/** A released script never changes; add a new one. */
const SCRIPTS: Record<string, string> = {
  '0001-people': people,
  '0002-files': files,
  '0003-bookings': bookings,
  '0004-invoices': invoices,
  '0005-documents': documents,
  '0006-signatures': signatures,
  '0007-posts': posts,
  '0008-events': events,
  '0009-contact': contact,
  '0010-accounts': accounts,
  '0011-search-and-checks': searchAndChecks,
};

const migrations = Object.fromEntries(
  Object.entries(SCRIPTS).map(([name, script]): [string, Migration] => [
    name,
    { up: async (db) => void (await sql.raw(script).execute(db)) },
  ]),
);

/** The layout of the data folder and of backups. The tables within are told by their last migration. */
export const DATA_FORMAT = 1;
export const NEWEST_SCHEMA = Object.keys(SCRIPTS).at(-1) as string;

export function refuseNewerData(what: string, { format = DATA_FORMAT, schema = NEWEST_SCHEMA }): void {
  if (format <= DATA_FORMAT && Object.hasOwn(SCRIPTS, schema)) return;
  throw new OperatorError(
    `${what} was written by a newer release, and has been left as it is. Install the newest release to open it.`,
  );
}

/** The last migration that has run, if any has. */
export async function schemaOf(db: Db): Promise<string | undefined> {
  const table = await sql`select where to_regclass('kysely_migration') is not null`.execute(db);
  if (table.rows.length === 0) return undefined;
  const { rows } = await sql<{ name: string | null }>`select max(name) as name from kysely_migration`.execute(
    db,
  );
  return rows[0]?.name ?? undefined;
}

/** All pending scripts run in one transaction, under a lock that other processes wait for. */
export async function migrate(db: Db, target = NEWEST_SCHEMA): Promise<void> {
  const schema = await schemaOf(db);
  refuseNewerData('The database', { schema });
  if (schema === target) return;
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateTo(target);
  if (error) throw error;
}
