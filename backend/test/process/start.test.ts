import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../../scripts/lib/free-port.mjs';
import manifest from '../../../package.json';
import { createRelay } from '../support/relay';
import { createSite, tempFolder } from './support/site';

function expectPlainRefusal({ code, output }, message) {
  expect(output).toMatch(message);
  expect(output).not.toMatch(/^\s+at /m);
  expect(code).toBe(1);
}

test('help and version answer, and an unknown command gets the help', async () => {
  const site = await createSite();
  expect(await site.run(['--version'])).toEqual({ code: 0, output: `${manifest.version}\n` });
  expect(await site.run(['backup', '--help'])).toEqual({
    code: 0,
    output: expect.stringContaining('restore'),
  });
  expectPlainRefusal(await site.run(['serve', '--port', '1']), /Unknown command[^]*DATA_DIR/);
  expect(fs.existsSync(site.dataDir)).toBe(false);
});

test('bad settings are all named at once', async () => {
  const site = await createSite();
  const bad = {
    PORT: 'eighty',
    DATABASE_URL: 'mysql://x',
    PUBLIC_URL: 'hus.dk',
    SMTP_URL: 'smtp:',
    RATE_LIMIT: '-1',
    TRUST_PROXY: 'perhaps',
  };
  expectPlainRefusal(
    await site.run([], bad),
    new RegExp(`^${Object.keys(bad).join(' must .*\n')} must .*\n$`),
  );
  expectPlainRefusal(await site.run([], { PUBLIC_URL: 'https://hus.example.dk' }), 'Set SMTP_URL');
});

test('a DATA_DIR that cannot be written is named', async () => {
  const file = path.join(tempFolder(), 'a-file');
  fs.writeFileSync(file, '');
  expectPlainRefusal(await (await createSite()).run([], { DATA_DIR: file }), /a-file.*DATA_DIR/);
});

test('a database that does not answer is named, without its password', async () => {
  const DATABASE_URL = `postgres://resident:hemmelig@127.0.0.1:${await freePort()}/resident`;
  const result = await (await createSite()).run([], { DATABASE_URL });
  expectPlainRefusal(result, 'Cannot use the database at DATABASE_URL');
  expect(result.output).not.toContain('hemmelig');
});

test('a busy port is named', async () => {
  const site = await createSite('postgres');
  const other = net.createServer().listen(site.env.PORT, '127.0.0.1');
  onTestFinished(() => void other.close());
  await once(other, 'listening');
  expectPlainRefusal(await site.run([]), `Port ${site.env.PORT} is in use`);
});

test('test-mail sends through the relay, and says why when it cannot', async () => {
  const relay = await createRelay();
  const site = await createSite('embedded', { SMTP_URL: relay.url, MAIL_FROM: 'post@example.dk' });
  expectPlainRefusal(await site.run(['test-mail', 'anne@example.dk']), /ECONNREFUSED[^]*SMTP_URL/);
  await relay.start();
  onTestFinished(() => relay.stop());
  expect((await site.run(['test-mail', 'anne@example.dk'])).code).toBe(0);
  expect(relay.received).toMatchObject([{ to: 'anne@example.dk', from: 'post@example.dk' }]);
});
