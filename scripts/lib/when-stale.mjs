import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { root } from './run.mjs';

const NOT_SOURCE = /^(node_modules|test|android|ios|dist|\..*)$|\.tsbuildinfo$/;

function addToHash(hash, source) {
  const location = path.join(root, source);
  if (!fs.statSync(location).isDirectory()) return void hash.update(source).update(fs.readFileSync(location));
  for (const name of fs.readdirSync(location).sort()) {
    if (!NOT_SOURCE.test(name)) addToHash(hash, `${source}/${name}`);
  }
}

/** Runs `make` unless `stamp` shows that it last finished on these very sources. */
export async function whenStale({ stamp, sources, variant = '' }, make) {
  const hash = createHash('sha256').update(variant);
  for (const source of sources) addToHash(hash, source);
  const current = hash.digest('hex');
  const stampFile = path.join(root, stamp);
  if (fs.existsSync(stampFile) && fs.readFileSync(stampFile, 'utf8') === current) return;
  fs.rmSync(stampFile, { force: true });
  await make();
  fs.writeFileSync(stampFile, current);
}
