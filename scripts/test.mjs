// Runs every check, or those named: `npm test -- lint browser`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import os from 'node:os';
import { buildServer } from './lib/build-server.mjs';
import { install } from './lib/install.mjs';
import { root } from './lib/run.mjs';
import { missingTools, TOOLS } from './lib/test-tools.mjs';

/** The longest first, since two run side by side. Each has one worker. */
const SUITES = [
  {
    name: 'browser',
    needs: 'chromium',
    command: 'node scripts/build.mjs && node scripts/check-first-screen.mjs && npx playwright test',
  },
  { name: 'process', needs: 'postgresql', command: 'npx vitest run --project process' },
  { name: 'phone', command: 'cd frontend && npx jest' },
  { name: 'postgres', needs: 'postgresql', command: 'npx vitest run --project postgres' },
  { name: 'embedded', command: 'npx vitest run --project embedded' },
  {
    name: 'phone-bundles',
    command: 'node scripts/check-phone-config.mjs && node scripts/export-phone-bundles.mjs',
  },
  { name: 'lint', command: 'npm run --silent lint && npx prettier --check --log-level warn .' },
  { name: 'types', command: 'npx tsc -p . && npx tsc -p frontend' },
  { name: 'unit', command: 'npx vitest run --project unit' },
];

const named = process.argv.slice(2);
const unknown = named.filter((name) => !SUITES.some((suite) => suite.name === name));
if (unknown.length > 0) {
  console.error(
    `No suite named ${unknown.join(', ')}. There are: ${SUITES.map(({ name }) => name).join(', ')}.`,
  );
  process.exit(1);
}

const [missing] = await Promise.all([missingTools(), install()]);
await buildServer();

const waiting = SUITES.filter(({ name }) => named.length === 0 || named.includes(name));
const results = [];

// More room for short-lived garbage and fewer helper threads: compilers and test runners then use less processor time.
const env = {
  ...process.env,
  NODE_OPTIONS: `--max-semi-space-size=64 --v8-pool-size=1 ${process.env.NODE_OPTIONS ?? ''}`,
};

async function runSuite({ name, needs, command }) {
  if (missing.includes(needs)) return { name, outcome: 'skipped', note: TOOLS[needs].advice };
  console.log(`Started: ${name}`);
  const started = performance.now();
  const child = spawn(command, { cwd: root, shell: true, env, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const [code] = await once(child, 'close');
  console.log(`\n=== ${name} ===\n${output}`);
  return {
    name,
    outcome: code === 0 ? 'passed' : 'failed',
    note: `${Math.round((performance.now() - started) / 1000)} s`,
  };
}

async function lane() {
  while (waiting.length > 0) results.push(await runSuite(waiting.shift()));
}
await Promise.all(Array.from({ length: Math.min(2, os.availableParallelism()) }, lane));

for (const { name, outcome, note } of results) console.log(`${name.padEnd(14)} ${outcome.padEnd(8)} ${note}`);
const count = (outcome) => results.filter((result) => result.outcome === outcome).length;
console.log(`\nsuites: ${count('passed')} passed, ${count('failed')} failed, ${count('skipped')} skipped`);
if (count('failed') > 0 || (process.env.CI === 'true' && count('skipped') > 0)) process.exit(1);
