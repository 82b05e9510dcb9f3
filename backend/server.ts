import { SECOND } from '@resident/contract/time';
import type { FastifyInstance } from 'fastify';
import { routesFor } from './api';
import { buildApp } from './app';
import { nightlyBackup } from './core/backup/nightly';
import { offerSnapshots } from './core/backup/snapshot';
import type { Config } from './core/config';
import type { Runtime } from './core/context';
import { maintainEmbedded } from './core/database/maintain';
import { openDatabase, type Database } from './core/database/open';
import { OperatorError, systemCode } from './core/errors';
import { FileStore } from './core/file-store';
import { createMailer } from './core/mail/mailer';
import { migrate } from './core/migrations';
import { startJobs } from './core/scheduler';
import { jobs } from './services/jobs';

export interface ServerOptions {
  config: Config;
  webFolder?: string;
  /** Offers the demo's sign-in shortcut. */
  demo?: boolean;
  /** Used in place of the one that `config` names. */
  database?: Database;
  clock?: () => Date;
  /** Tests turn this off and run jobs when they choose. */
  background?: boolean;
}

export interface Server {
  runtime: Runtime;
  app: FastifyInstance;
  /** Finishes what is under way, then closes the database. */
  stop(): Promise<void>;
}

const LONGEST_SHUTDOWN = 20 * SECOND;

/** Takes no new connections, and closes each open one as soon as its answer has gone. */
async function drain(app: FastifyInstance): Promise<void> {
  const closeIdle = setInterval(() => app.server.closeIdleConnections(), 50);
  const giveUp = setTimeout(() => app.server.closeAllConnections(), LONGEST_SHUTDOWN);
  await app.close();
  clearInterval(closeIdle);
  clearTimeout(giveUp);
}

async function listen(app: FastifyInstance, { host, port }: Config): Promise<void> {
  try {
    await app.listen({ host, port });
  } catch (error) {
    throw new OperatorError(
      systemCode(error) === 'EADDRINUSE'
        ? `Port ${port} is in use by another program. Stop that program, or set PORT.`
        : `Cannot listen on ${host}, port ${port} (${systemCode(error)}). Check HOST and PORT.`,
    );
  }
}

export async function startServer(options: ServerOptions): Promise<Server> {
  const { config, webFolder, demo = false, clock = () => new Date(), background = true } = options;
  const files = await FileStore.open(config.dataDir);
  const database = options.database ?? (await openDatabase(config));
  try {
    await migrate(database.db);
    const folder = database.embedded?.folder;
    await folder?.markMigrated();
    if (folder) offerSnapshots(folder.lock, database.db, config.dataDir);
    const { db, reader } = database;
    const runtime = { config, db, reader, files, mailer: createMailer(config), clock };
    const app = await buildApp(runtime, routesFor(demo), webFolder);
    await listen(app, config);
    const upkeep = [...(database.embedded ? [maintainEmbedded] : []), ...(folder ? [nightlyBackup] : [])];
    const stopJobs = startJobs(runtime, background ? [...jobs, ...upkeep] : []);
    return {
      runtime,
      app,
      async stop() {
        await drain(app);
        await stopJobs();
        await database.close();
      },
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
