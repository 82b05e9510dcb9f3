/**
 * Stores the demo as a backup beside this file, for every later release to open. Run it when a release adds a
 * migration: `npx tsx backend/test/formats/make-sample.ts`. A released sample is never made again.
 */
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { dateOf } from '@resident/contract/time';
import { writeArchive } from '../../core/backup/archive';
import { readManifest } from '../../core/backup/manifest';
import { takeSnapshot } from '../../core/backup/snapshot';
import { contextOf } from '../../core/context';
import { DATA_FORMAT, NEWEST_SCHEMA } from '../../core/migrations';
import { seedDemo } from '../../demo';
import { clientFor } from '../support/client';
import { makePdf } from '../support/samples';
import { startTestServer } from '../support/server';

/** What the demo leaves out: a sign-in, an idempotency key, and mail and notices that are waiting. */
async function addTraffic(server) {
  const email = 'anne@example.dk';
  await server.anonymous.ok.post('/auth/code', { email });
  const { token } = await server.anonymous.ok.post('/auth/sign-in', {
    email,
    code: await server.lastCode(email),
  });
  const anne = clientFor(server.url, token);
  const { id: property_id } = await server.db
    .selectFrom('properties')
    .select('id')
    .where('type', '=', 'coop')
    .executeTakeFirst();
  const invitation = { email: 'ny@example.dk', role: 'caretaker' };
  await anne.ok.post(`/properties/${property_id}/members`, invitation, { 'idempotency-key': 'sample' });
  const { file_path } = await anne.ok.upload(await makePdf({ text: 'Faktura' }), 'faktura.pdf');
  const invoice = {
    supplier: 'Ærø Glas',
    amount_ore: 135_590,
    due_date: dateOf(server.clock.now()),
    file_path,
  };
  await anne.ok.post(`/properties/${property_id}/invoices`, invoice);
}

const server = await startTestServer();
try {
  const { dataDir } = server.config;
  await seedDemo(contextOf(server.runtime));
  await addTraffic(server);
  const snapshot = await takeSnapshot(server.db, dataDir, server.clock.now());
  const empty = (await readManifest(snapshot)).tables
    .filter(({ rows }) => rows === 0)
    .map(({ name }) => name);
  if (empty.length > 0) throw new Error(`The demo puts no rows in: ${empty.join(', ')}`);
  const target = fileURLToPath(
    new URL(`format-${DATA_FORMAT}-${NEWEST_SCHEMA.slice(0, 4)}.tar`, import.meta.url),
  );
  await writeArchive(snapshot, dataDir, target);
  console.log(`Wrote ${path.relative('.', target)}`);
} finally {
  await server.stop();
}
