import fs from 'node:fs';
import path from 'node:path';
import { expect, test, vi } from 'vitest';
import { freePort } from '../../../scripts/lib/free-port.mjs';
import { outcome } from '../support/client';
import { runCommand } from '../support/process';
import { makePdf } from '../support/samples';
import { smallDisk, watchDisk } from './support/disk';
import { contentsOf, createSite, tempFolder } from './support/site';

const MB = 1_048_576;
const labelsIn = async ({ administrator, path }) =>
  (await administrator.ok.get(`${path}/units`)).items.map(({ label }) => label);

test('each commit is synced to the disk before it is answered, and a sync that fails is never a success', async () => {
  const disk = watchDisk();
  const site = await createSite();
  const server = await site.start(disk.env);
  const house = await site.setUp();
  const log = path.join(site.dataDir, 'database/pg_wal');
  const syncs = () => disk.syncsOf(fs.readdirSync(log).map((name) => path.join(log, name)));
  const labels = ['1A', '2A', '3A', '4A', '5A'];
  for (const label of labels) {
    const before = syncs();
    await house.unit(label);
    expect(syncs()).toBeGreaterThan(before);
  }

  disk.break();
  await expect(house.unit('6A')).rejects.toThrow();
  expect(await server.exited).toBe(1);
  expect(server.output()).toMatch(/The embedded database stopped: .*Check the disk/);
  await site.start();
  expect(await labelsIn(house)).toEqual(expect.arrayContaining(labels));
});

test('a kill during the very first start does no harm; then one process has the folder, even while suspended', async () => {
  const site = await createSite('embedded', {
    DATA_DIR: path.join(tempFolder(), 'Søgården '.repeat(15), 'data'),
  });
  const first = runCommand([], site.env);
  await vi.waitUntil(() => fs.existsSync(path.join(site.dataDir, 'database.new/PG_VERSION')), {
    timeout: 40_000,
    interval: 5,
  });
  first.child.kill('SIGKILL');
  await first.exited;

  const server = await site.start();
  const house = await site.setUp();
  server.child.kill('SIGSTOP');
  const second = await site.run([], { PORT: String(await freePort()) });
  server.child.kill('SIGCONT');
  expect(second).toEqual({ code: 1, output: expect.stringContaining('is in use by another process') });
  await house.unit('1A');
  await server.stop('SIGKILL');

  const ports = [site.env.PORT, String(await freePort()), String(await freePort())];
  const rivals = await Promise.allSettled(ports.map((PORT) => site.start({ PORT })));
  expect(rivals.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('data from a newer release or another engine is refused untouched, with the way forward', async () => {
  const site = await createSite();
  expect(await (await site.start()).stop()).toBe(0);
  const file = path.join(site.dataDir, 'database/format.json');
  const label = JSON.parse(fs.readFileSync(file, 'utf8'));
  for (const [change, advice] of [
    [{ format: label.format + 1 }, /newer release.*Install the newest/],
    [{ schema: '9999-later' }, /newer release.*Install the newest/],
    [{ engine: '0.5', release: '0.9.0' }, /Run "backup" with release 0.9.0, then "restore"/],
  ]) {
    fs.writeFileSync(file, JSON.stringify({ ...label, ...change }));
    const before = contentsOf(site.dataDir);
    expect(await site.run([])).toEqual({ code: 1, output: expect.stringMatching(advice) });
    expect(contentsOf(site.dataDir)).toEqual(before);
  }
});

test('a full disk stops uploads first, then other writes, never reads; all work again once there is room', async () => {
  const disk = smallDisk();
  const site = await createSite('embedded', disk.env);
  const server = await site.start();
  const house = await site.setUp();
  const { administrator } = house;
  const pdf = Buffer.concat([await makePdf(), Buffer.alloc(10 * MB, ' ')]);
  const addUnit = (label) => administrator.post(`${house.path}/units`, { label });

  disk.leaveFree(80 * MB);
  expect(outcome(await administrator.upload(pdf))).toBe('507 disk_full');
  expect(outcome(await addUnit('1A'))).toBe('201');
  disk.leaveFree(0);
  expect(outcome(await addUnit('2A'))).toBe('507 disk_full');
  expect(await labelsIn(house)).toEqual(['1A']);
  disk.leaveFree(200 * MB);
  expect(outcome(await administrator.upload(pdf))).toBe('201');
  expect(outcome(await addUnit('3A'))).toBe('201');

  await server.stop('SIGKILL');
  await site.start();
  expect(await labelsIn(house)).toEqual(['1A', '3A']);
});
