import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

/** The legacy build, since residents keep their tablets for many years. As `.js`, which every proxy knows. */
const PARTS = {
  'pdf.js': 'legacy/build/pdf.min.mjs',
  'worker.js': 'legacy/build/pdf.worker.min.mjs',
  LICENSE: 'LICENSE',
  cmaps: 'cmaps',
  fonts: 'standard_fonts',
  iccs: 'iccs',
  wasm: 'wasm',
};

/** Puts pdf.js into a web export, where frontend/lib/files/pdf-engine.ts loads it from. */
export function copyPdfjs(webFolder) {
  const manifest = require.resolve('pdfjs-dist/package.json');
  const target = path.join(webFolder, 'pdfjs', require(manifest).version);
  for (const [name, source] of Object.entries(PARTS))
    fs.cpSync(path.join(path.dirname(manifest), source), path.join(target, name), { recursive: true });
}
