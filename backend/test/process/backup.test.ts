import fs from 'node:fs';
import path from 'node:path';
import { DAY } from '@resident/contract/time';
import { sql } from 'kysely';
import * as tar from 'tar';
import { expect, inject, onTestFinished, test } from 'vitest';
import { nightlyBackup } from '../../core/backup/nightly';
import { readStorage } from '../../core/config';
import { contextOf } from '../../core/context';
import { openDatabase, openPostgres } from '../../core/database/open';
import { seedDemo } from '../../demo';
import { clientFor } from '../support/client';
import { addDocument } from '../support/documents';
import { makePdf } from '../support/samples';
import { startTestServer } from '../support/server';
import { allRows } from './support/rows';
import { contentsOf, createSite, tempFolder } from './support/site';

const succeeded = { code: 0, output: expect.any(String) };
const refused = (message) => ({ code: 1, output: expect.stringMatching(message) });

async function rowsOf(site) {
  const { db, close } = await openDatabase(readStorage(site.env));
  return allRows(db).finally(close);
}

/** A site on PostgreSQL whose server is in this process, so that a test can seed it and set its clock. */
async function seededSite() {
  const { env } = await createSite('postgres');
  const server = await startTestServer({ databaseUrl: env.DATABASE_URL });
  onTestFinished(() => server.stop());
  return { server, site: await createSite('embedded', { ...env, DATA_DIR: server.config.dataDir }) };
}

/** A database whose user owns it and has no other right, as a hosting company would give. */
async function ownersSite() {
  const site = await createSite('postgres');
  const url = new URL(site.env.DATABASE_URL);
  url.username = url.pathname.slice(1);
  const { db, close } = await openPostgres(inject('clusterUrl'));
  await sql
    .raw(`create role ${url.username} login; alter database ${url.username} owner to ${url.username}`)
    .execute(db);
  await close();
  return createSite('embedded', { DATABASE_URL: url.href });
}

test('a backup goes from PostgreSQL to the embedded database and back, row for row and byte for byte', async () => {
  const { server, site } = await seededSite();
  await seedDemo(contextOf(server.runtime));
  const awkward = 'Ærø \\N \\ "a" \'b\'\t\r\n\u2028 王芳 🏠'.repeat(40_000);
  await server.db
    .updateTable('users')
    .set({ phone: awkward })
    .where('email', '=', 'anne@example.dk')
    .execute();
  const [down, up] = ['down.tar', 'up.tar'].map((name) => path.join(tempFolder(), name));
  const [embedded, postgres] = [await createSite(), await ownersSite()];

  expect(await site.run(['backup', down])).toEqual(succeeded);
  expect(await embedded.run(['restore', down])).toEqual(succeeded);
  expect(await embedded.run(['backup', up])).toEqual(succeeded);
  expect(await postgres.run(['restore', up])).toEqual(succeeded);
  expect(await rowsOf(postgres)).toEqual(await rowsOf(site));
  expect(contentsOf(path.join(postgres.dataDir, 'files'))).toEqual(contentsOf(server.runtime.files.folder));

  const { db, close } = await openPostgres(postgres.env.DATABASE_URL);
  onTestFinished(close);
  const { id, ...change } = await db
    .selectFrom('governance_changes')
    .selectAll()
    .orderBy('id', 'desc')
    .executeTakeFirst();
  expect(await db.insertInto('governance_changes').values(change).returning('id').execute()).toEqual([
    { id: id + 1 },
  ]);
  await expect(db.deleteFrom('governance_changes').execute()).rejects.toThrow('append-only');
  await expect(db.deleteFrom('properties').execute()).rejects.toThrow('foreign key');
}, 120_000);

test('a running embedded server is backed up while it takes writes, and makes a nightly backup itself', async () => {
  const site = await createSite();
  const first = await site.start();
  const house = await site.setUp();
  const before = await addDocument(house);
  const folder = tempFolder();
  let result;
  void site.run(['backup', folder]).then((ended) => (result = ended));
  while (!result) await addDocument(house);
  expect(result).toEqual(succeeded);
  const archive = path.join(folder, fs.readdirSync(folder)[0]);
  expect(await site.run(['backup', archive])).toEqual(refused('exists already'));
  expect(await site.run(['restore', archive])).toEqual(refused('in use by another process'));
  await first.stop();
  await (await site.start()).stop();
  expect(fs.readdirSync(path.join(site.dataDir, 'backups'))).toEqual([
    expect.stringMatching(/^\d{4}-/),
    'files',
  ]);
  expect(await site.run(['restore', archive])).toEqual(refused('never overwrites'));

  const moved = await createSite('postgres');
  expect(await moved.run(['restore', archive])).toEqual(succeeded);
  await moved.start();
  const administrator = clientFor(moved.url, house.administrator.token);
  const documents = (await rowsOf(moved)).documents.map((row) => JSON.parse(row));
  expect(documents.map(({ id }) => id)).toContain(before.id);
  for (const { file_path } of documents)
    expect((await administrator.get(`/files/${file_path}`)).status).toBe(200);
}, 120_000);

test('a damaged or newer backup restores nothing, and neither does a sound one over live data', async () => {
  const { server, site } = await seededSite();
  const { file_path } = await addDocument(await server.building());
  const sound = path.join(tempFolder(), 'sound.tar');
  await site.run(['backup', sound]);
  function altered(entry, change) {
    const cwd = tempFolder();
    tar.extract({ file: sound, cwd, sync: true });
    change(path.join(cwd, entry));
    const file = path.join(tempFolder(), 'altered.tar');
    tar.create({ file, cwd, sync: true }, fs.readdirSync(cwd));
    return file;
  }
  const spoil = (file) => fs.appendFileSync(file, 'x');
  const postdate = (file) =>
    fs.writeFileSync(file, fs.readFileSync(file, 'utf8').replace(/"format":\d+/, '"format":99'));
  const cut = path.join(tempFolder(), 'cut.tar');
  fs.writeFileSync(cut, fs.readFileSync(sound).subarray(0, 900));

  const target = await createSite('postgres');
  for (const [archive, message] of [
    [altered(`files/${file_path}`, spoil), `${file_path} does not match its hash`],
    [altered(`files/${file_path}`, fs.rmSync), `${file_path} is missing`],
    [altered('tables/users.jsonl.gz', spoil), 'users.jsonl.gz does not match its hash'],
    [altered('backup.json', postdate), 'newer release'],
    [cut, 'damaged or incomplete'],
    [server.runtime.files.locate(file_path), 'damaged or incomplete'],
  ]) {
    expect(await target.run(['restore', archive])).toEqual(refused(message));
  }
  expect([await rowsOf(target), contentsOf(target.dataDir)]).toEqual([{}, {}]);

  await server.building();
  const live = await rowsOf(site);
  expect(await site.run(['restore', sound])).toEqual(refused('never overwrites'));
  expect(await rowsOf(site)).toEqual(live);
});

test('a stored file that has gone is named, and all the rest is still backed up', async () => {
  const { server, site } = await seededSite();
  const house = await server.building();
  const [lost, kept] = [await addDocument(house), await addDocument(house)];
  await server.runtime.files.remove(lost.file_path);
  const archive = path.join(tempFolder(), 'backup.tar');
  expect(await site.run(['backup', archive])).toEqual(refused(`Backed up[^]*files/${lost.file_path}`));
  const target = await createSite('postgres');
  expect(await target.run(['restore', archive])).toEqual(succeeded);
  expect(Object.keys(contentsOf(path.join(target.dataDir, 'files')))).toEqual([kept.file_path]);
});

test('seven nights are kept, each file is stored once, and any night restores', async () => {
  const { server, site } = await seededSite();
  server.clock.set('2030-03-01T12:00:00Z');
  const house = await server.building();
  const backups = path.join(site.dataDir, 'backups');
  const unused = await house.administrator.ok.upload(await makePdf());
  const paths = [];
  for (let night = 1; night <= 9; night++) {
    paths.push((await addDocument(house)).file_path);
    await nightlyBackup.run(contextOf(server.runtime));
    await nightlyBackup.run(contextOf(server.runtime));
    if (night === 1) expect(fs.readdirSync(path.join(backups, 'files'))).toContain(unused.file_path);
    if (night === 8)
      fs.writeFileSync(path.join(backups, 'files', paths[0]), 'a copy that the next night mends');
    server.clock.advance(DAY);
    await server.runJobs();
  }
  expect(fs.readdirSync(backups)).toEqual([
    ...[3, 4, 5, 6, 7, 8, 9].map((day) => `2030-03-0${day}`),
    'files',
  ]);
  expect(fs.readdirSync(path.join(backups, 'files')).sort()).toEqual(paths.toSorted());

  const target = await createSite('postgres');
  expect(await target.run(['restore', path.join(backups, '2030-03-04')])).toEqual(succeeded);
  expect((await rowsOf(target)).documents).toHaveLength(4);
  expect(Object.keys(contentsOf(path.join(target.dataDir, 'files'))).sort()).toEqual(
    paths.slice(0, 4).sort(),
  );
});
