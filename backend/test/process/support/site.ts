import { createHash, randomBytes } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { inject, onTestFinished } from 'vitest';
import { freePort } from '../../../../scripts/lib/free-port.mjs';
import { embeddedFolder } from '../../../core/database/open';
import { createBuilding } from '../../support/building';
import { clientFor } from '../../support/client';
import { createDatabase } from '../../support/database';
import { lastCode } from '../../support/outbox';
import { runCommand, SHORT_LIVED, spawnServer } from '../../support/process';

export const ENGINES = ['embedded', 'postgres'];

export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

export function tempFolder() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'resident-process-'));
  onTestFinished(() => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Each file under a folder, with its hash. */
export const contentsOf = (folder) =>
  Object.fromEntries(
    fs
      .readdirSync(folder, { recursive: true })
      .filter((name) => fs.statSync(path.join(folder, name)).isFile())
      .map((name) => [name, sha256(fs.readFileSync(path.join(folder, name)))]),
  );

/** An installation for one test: its settings, and the built command run with them. */
export async function createSite(engine = 'embedded', settings = {}) {
  const env = {
    PORT: String(await freePort()),
    DATA_DIR: path.join(tempFolder(), 'data'),
    SETUP_KEY: 'key',
    ...(engine === 'postgres' && { DATABASE_URL: await createDatabase(inject('clusterUrl')) }),
    ...settings,
  };
  const url = `http://127.0.0.1:${env.PORT}`;
  const anonymous = clientFor(url);

  async function signIn({ email = `${randomBytes(5).toString('hex')}@example.dk`, codeFor } = {}) {
    await anonymous.ok.post('/auth/code', { email });
    const code = codeFor ? codeFor(email) : await lastCode(env.DATA_DIR, email);
    const { token } = await anonymous.ok.post('/auth/sign-in', { email, code });
    const client = clientFor(url, token);
    const { user } = await client.ok.patch('/me', { display_name: 'Søren Ærø' });
    return { ...client, id: user.id, email };
  }

  return {
    env,
    url,
    dataDir: env.DATA_DIR,
    anonymous,
    signIn,
    /** A site with no data folder yet starts on a copy of the prepared database. */
    async start(more = {}) {
      if (!env.DATABASE_URL && !fs.existsSync(env.DATA_DIR))
        fs.cpSync(inject('preparedDatabase'), embeddedFolder(env.DATA_DIR), { recursive: true });
      const server = await spawnServer({ ...env, ...more }, SHORT_LIVED);
      onTestFinished(() => server.stop('SIGKILL'));
      return server;
    },
    /** Runs a command to its end. */
    async run(args, more = {}) {
      const command = runCommand(args, { ...env, ...more }, SHORT_LIVED);
      onTestFinished(() => void command.child.kill('SIGKILL'));
      return { code: await command.exited, output: command.output() };
    },
    /** The first property, set up as a user would. */
    async setUp(profile = {}) {
      const next = () => signIn(profile);
      return createBuilding(next, await next(), { setup_key: env.SETUP_KEY });
    },
  };
}
