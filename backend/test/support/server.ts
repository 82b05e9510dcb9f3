import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { freePort } from '../../../scripts/lib/free-port.mjs';
import { readConfig } from '../../core/config';
import { contextOf } from '../../core/context';
import { deliverMail } from '../../core/mail/deliver';
import { startServer } from '../../server';
import { startSession } from '../../services/auth/sessions';
import { jobs } from '../../services/jobs';
import { createBuilding } from './building';
import { clientFor } from './client';
import { borrowEmbeddedDatabase } from './embedded';
import { lastCode, readOutbox } from './outbox';

/**
 * The real server on a free port, on `databaseUrl` or in memory. Its clock is the real one until it is set,
 * and background jobs run only when asked.
 */
export async function startTestServer({ databaseUrl, env, webFolder } = {}) {
  const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'resident-test-'));
  const config = readConfig({
    PORT: String(await freePort()),
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl,
    RATE_LIMIT: '0',
    ...env,
  });
  let fixed;
  const now = () => new Date(fixed ?? Date.now());
  const database = databaseUrl ? undefined : await borrowEmbeddedDatabase();
  const { runtime, stop } = await startServer({ config, database, webFolder, clock: now, background: false });
  const { db } = runtime;
  const url = `http://127.0.0.1:${config.port}`;

  /** A new person, signed in without the mail round. Their token outlives any move of the clock. */
  async function signIn({
    name = 'Test Person',
    locale = 'en',
    email = `${randomBytes(5).toString('hex')}@example.dk`,
  } = {}) {
    const { id } = await db
      .insertInto('users')
      .values({ email, display_name: name, locale, created_at: now() })
      .returning('id')
      .executeTakeFirstOrThrow();
    const { token } = await startSession(contextOf(runtime), id);
    for (const table of ['session_tokens', 'sign_ins']) {
      await db
        .updateTable(table)
        .set({ expires_at: '2199-01-01T00:00:00Z' })
        .where('user_id', '=', id)
        .execute();
    }
    return { ...clientFor(url, token), id, email, name };
  }

  let founder;
  /** A new property with an administrator of its own. The set-up key works once, so a founder vouches for them. */
  async function building(values = {}) {
    founder ??= signIn().then((person) => createBuilding(signIn, person, { setup_key: config.setupKey }));
    const first = await founder;
    const administrator = await first.add('administrator', undefined, { name: 'Anne Kjær' });
    const created = await createBuilding(signIn, administrator, values);
    await first.administrator.ok.delete(`/members/${administrator.memberId}`);
    const [own] = (await administrator.ok.get('/me')).memberships;
    administrator.memberId = own.id;
    return created;
  }

  return {
    url,
    config,
    runtime,
    db,
    anonymous: clientFor(url),
    signIn,
    building,
    clock: {
      now,
      /** Stops the clock at a moment; with none, lets it run again. */
      set: (moment?) => void (fixed = moment && new Date(moment).getTime()),
      advance: (ms) => void (fixed = now().getTime() + ms),
    },
    async runJobs() {
      for (const job of jobs) await job.run(contextOf(runtime));
    },
    /** Delivers what is queued, and gives all mail to an address so far. */
    async mailTo(email) {
      await deliverMail.run(contextOf(runtime));
      return readOutbox(dataDir, email);
    },
    lastCode: (email) => lastCode(dataDir, email),
    async stop() {
      await stop();
      await fs.rm(dataDir, { recursive: true, force: true });
    },
  };
}
