import { Migrator, sql, type Migration } from 'kysely';
import type { Db } from '../database/open';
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
};

const migrations = Object.fromEntries(
  Object.entries(SCRIPTS).map(([name, script]): [string, Migration] => [
    name,
    { up: async (db) => void (await sql.raw(script).execute(db)) },
  ]),
);

export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
