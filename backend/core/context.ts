import type { Locale } from '@resident/contract/locale';
import type { Permission, Role } from '@resident/contract/roles';
import type { Property, User } from '@resident/contract/schemas';
import type { Config } from './config';
import type { Db } from './database/open';
import type { FileStore } from './file-store';
import type { Mailer } from './mail/mailer';

/** What lives as long as the server. */
export interface Runtime {
  config: Config;
  db: Db;
  /** In place of `db` for reads. */
  reader: Db;
  files: FileStore;
  mailer: Mailer;
  /** The one clock that rules read. Tests set it. */
  clock: () => Date;
}

/** What a service works with. In a write, `db` is the request's transaction. */
export interface Context extends Omit<Runtime, 'clock' | 'reader'> {
  now: Date;
}

export interface Call extends Context {
  locale: Locale;
  ip: string;
  device: string;
}

export interface UserCall extends Call {
  user: User;
}

/** A call by an active member of `property`. Roles and units add up over their memberships. */
export interface MemberCall extends UserCall {
  property: Property;
  roles: Role[];
  unitIds: string[];
  can(permission: Permission): boolean;
}

export function contextOf(runtime: Runtime, db = runtime.db): Context {
  return { config: runtime.config, db, files: runtime.files, mailer: runtime.mailer, now: runtime.clock() };
}

/** Runs `work` in a transaction. For jobs and public routes; other writes are in one already. */
export const inTransaction = <C extends Context, Result>(context: C, work: (context: C) => Promise<Result>) =>
  context.db.transaction().execute((db) => work({ ...context, db }));

/** Background work. It may run in several processes at once, so it claims its rows before acting. */
export interface Job {
  name: string;
  everyMs: number;
  run(context: Context): Promise<unknown>;
}
