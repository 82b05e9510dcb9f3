import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { sql } from 'kysely';
import * as tar from 'tar';
import { expect, onTestFinished, test } from 'vitest';
import { routesFor } from '../../api';
import { readConfig } from '../../core/config';
import { contextOf } from '../../core/context';
import { NEWEST_SCHEMA } from '../../core/migrations';
import { startServer } from '../../server';
import { startSession } from '../../services/auth/sessions';
import { clientFor } from '../support/client';
import { createSite, ENGINES, sha256, tempFolder } from './support/site';

const FOLDER = fileURLToPath(new URL('../formats', import.meta.url));
const SAMPLES = fs.readdirSync(FOLDER).filter((name) => name.endsWith('.tar'));

/** Reads a sample without the code under test. */
function readSample(name) {
  const cwd = tempFolder();
  tar.extract({ file: path.join(FOLDER, name), cwd, sync: true });
  const read = (entry) => fs.readFileSync(path.join(cwd, entry));
  const manifest = JSON.parse(read('backup.json'));
  const rowsOf = (table) =>
    String(gunzipSync(read(`tables/${table}.jsonl.gz`)))
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
  return { manifest, tables: Object.fromEntries(manifest.tables.map(({ name }) => [name, rowsOf(name)])) };
}

/** Every address that can be read, for every row that it can be about. */
function addressesIn(tables) {
  const years = [...new Set(tables.account_lines.map((line) => line.fiscal_year))];
  const byId = routesFor(false).filter((route) => route.method === 'GET' && typeof route.in === 'string');
  return [
    ...byId.flatMap((route) =>
      (tables[route.in] ?? []).map(({ id }) => `${route.url.replace(':id', id)}?year=${years[0]}`),
    ),
    ...tables.properties.flatMap(({ id }) => years.map((year) => `/accounts?property_id=${id}&year=${year}`)),
    ...tables.files.filter((file) => file.purpose !== 'released').map((file) => `/files/${file.path}`),
  ];
}

test('there is a sample of this release’s data', () => {
  expect(SAMPLES.map((name) => readSample(name).manifest.schema)).toContain(NEWEST_SCHEMA);
});

test.each(SAMPLES.flatMap((name) => ENGINES.map((engine) => [name, engine])))(
  '%s opens whole (%s)',
  async (name, engine) => {
    const { manifest, tables } = readSample(name);
    const site = await createSite(engine, { RATE_LIMIT: '0' });
    expect(await site.run(['restore', path.join(FOLDER, name)])).toMatchObject({
      code: 0,
      output: expect.stringContaining('Restored'),
    });
    const clock = () => new Date(manifest.created_at);
    const { runtime, stop } = await startServer({ config: readConfig(site.env), clock, background: false });
    onTestFinished(stop);

    for (const [table, stored] of Object.entries(tables)) {
      const { rows } = await sql`select to_jsonb(t.*) as row from ${sql.id(table)} t`.execute(runtime.db);
      expect(rows, table).toHaveLength(stored.length);
      expect(
        rows.map(({ row }) => row),
        table,
      ).toEqual(expect.arrayContaining(stored.map((row) => expect.objectContaining(row))));
    }

    const people = [];
    for (const { id } of tables.users)
      people.push(clientFor(site.url, (await startSession(contextOf(runtime), id)).token));
    const answers = new Map();
    for (const address of addressesIn(tables)) {
      for (const person of people) {
        const { status, bytes } = await person.get(address);
        expect(status, address).toBeLessThan(500);
        if (status !== 200) continue;
        answers.set(address, bytes);
        break;
      }
    }

    for (const file of tables.files.filter(({ purpose }) => purpose !== 'released')) {
      expect(sha256(answers.get(`/files/${file.path}`) ?? ''), file.name).toBe(file.sha256);
    }
    const shown = [...answers.values()].join();
    for (const table of [
      'units',
      'resources',
      'invoices',
      'documents',
      'signature_requests',
      'posts',
      'comments',
      'events',
      'contact_requests',
      'contact_messages',
    ]) {
      expect(
        tables[table].filter((row) => !row.deleted_at && !shown.includes(row.id)),
        table,
      ).toEqual([]);
    }
    for (const { typed_name } of tables.signatures) expect(shown).toContain(typed_name ?? '');
    for (const { category } of tables.account_lines) expect(shown).toContain(category);
    expect(tables.bookings.filter(({ id }) => shown.includes(id))).not.toEqual([]);
  },
);
