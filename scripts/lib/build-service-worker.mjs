import path from 'node:path';
import { SAVED_PAGE } from './speed-up-start.mjs';

const NEVER_CHANGES = /^(_expo|assets|pdfjs)\//;

/** Writes `sw.js`, which lets the website start offline. */
export async function buildServiceWorker(folder) {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: [
      SAVED_PAGE,
      '*.{svg,webmanifest}',
      '_expo/**/*.{js,css}',
      'assets/**/*.{ttf,woff2}',
      'pdfjs/*/*.js',
      'pdfjs/*/**/*.{wasm,pfb,ttf,icc}',
    ],
    // Packages' fonts are exported under a folder named node_modules, which Workbox skips by default.
    globIgnores: [],
    dontCacheBustURLsMatching: NEVER_CHANGES,
    maximumFileSizeToCacheInBytes: 5_000_000,
    navigateFallback: SAVED_PAGE,
    navigateFallbackDenylist: [/^\/api\//],
    importScripts: ['keep-previous.js'],
    runtimeCaching: [
      { urlPattern: /\/(_expo|assets|pdfjs)\//, handler: 'CacheFirst', options: { cacheName: 'kept' } },
    ],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
