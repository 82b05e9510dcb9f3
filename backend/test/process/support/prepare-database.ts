import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { embeddedFolder } from '../../../core/database/open';
import { SHORT_LIVED, spawnServer } from '../../support/process';

/** Has the built command make an embedded database once, for tests to copy. */
export default async function setup(project) {
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'resident-prepared-'));
  await (await spawnServer({ DATA_DIR: dataDir }, SHORT_LIVED)).stop();
  project.provide('preparedDatabase', embeddedFolder(dataDir));
  return () => fs.rmSync(dataDir, { recursive: true, force: true });
}
