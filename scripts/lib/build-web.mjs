import fs from 'node:fs';
import path from 'node:path';
import { buildServiceWorker } from './build-service-worker.mjs';
import { compressFolder } from './compress.mjs';
import { copyPdfjs } from './copy-pdfjs.mjs';
import { expo } from './expo.mjs';
import { root } from './run.mjs';
import { speedUpStart } from './speed-up-start.mjs';
import { whenStale } from './when-stale.mjs';

const TREE_SHAKING = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };

/** `quick` leaves out the service worker and what only makes the website smaller. */
export const buildWeb = ({ quick = false } = {}) =>
  whenStale(
    {
      stamp: 'dist/.web-built',
      sources: ['frontend', 'contract', 'scripts/lib', 'package-lock.json'],
      variant: String(quick),
    },
    async () => {
      console.log('Building the website. This takes a minute or two.');
      const folder = path.join(root, 'dist/web');
      fs.rmSync(folder, { recursive: true, force: true });
      expo(['export', '--platform', 'web', '--output-dir', folder], { env: quick ? {} : TREE_SHAKING });
      copyPdfjs(folder);
      if (quick) return;
      speedUpStart(folder);
      await buildServiceWorker(folder);
      await compressFolder(folder);
    },
  );
