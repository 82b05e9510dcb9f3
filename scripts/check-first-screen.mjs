// Fails when the JavaScript that index.html loads outgrows its budget.
import fs from 'node:fs';
import path from 'node:path';
import { root } from './lib/run.mjs';

const MOST_BYTES = 375_000;

const folder = path.join(root, 'dist/web');
const scripts = [
  ...fs.readFileSync(path.join(folder, 'index.html'), 'utf8').matchAll(/<script[^>]* src="([^"]+)"/g),
];
const bytes = scripts.reduce((sum, [, file]) => sum + fs.statSync(path.join(folder, `${file}.gz`)).size, 0);
console.log(
  `First-screen JavaScript: ${Math.round(bytes / 1000)} kB gzip, of at most ${MOST_BYTES / 1000} kB.`,
);
if (scripts.length === 0 || bytes > MOST_BYTES) process.exit(1);
