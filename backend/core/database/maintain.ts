import { MINUTE } from '@resident/contract/time';
import { sql } from 'kysely';
import type { Job } from '../context';

/** The embedded engine has no background workers, so it never vacuums or checkpoints by itself. */
export const maintainEmbedded: Job = {
  name: 'maintain the embedded database',
  everyMs: 15 * MINUTE,
  async run({ db }) {
    // Table by table, so that requests get their turn in between.
    for (const { name } of await db.introspection.getTables()) {
      await sql`vacuum analyze ${sql.table(name)}`.execute(db);
    }
    await sql`checkpoint`.execute(db);
  },
};
