import fs from 'node:fs';
import path from 'node:path';
import { root } from './run.mjs';
import { whenStale } from './when-stale.mjs';

const manifest = JSON.parse(fs.readFileSync(path.join(root, 'package.json'), 'utf8'));

function removeLastBuild() {
  const folder = path.join(root, 'dist');
  for (const name of fs.existsSync(folder) ? fs.readdirSync(folder) : [])
    if (name.startsWith('part-')) fs.rmSync(path.join(folder, name));
}

/** The server, and its process for PDFs. Only the root's dependencies, which carry binaries or data, stay outside. */
export const buildServer = () =>
  whenStale(
    {
      stamp: 'dist/.server-built',
      sources: ['backend', 'contract', 'scripts/lib/build-server.mjs', 'package-lock.json'],
    },
    async () => {
      console.log('Building the server.');
      const { build } = await import('esbuild');
      removeLastBuild();
      await build({
        absWorkingDir: root,
        entryPoints: { main: 'backend/main.ts', 'pdf-process': 'backend/services/signatures/pdf/tasks.ts' },
        outdir: 'dist',
        bundle: true,
        // What is imported lazily gets a file of its own, and costs no memory until then.
        splitting: true,
        chunkNames: 'part-[hash]',
        platform: 'node',
        format: 'esm',
        target: 'node20',
        // The source stays in memory for as long as the server runs. Names and lines are kept for the log.
        minifyWhitespace: true,
        minifySyntax: true,
        lineLimit: 200,
        legalComments: 'linked',
        external: [...Object.keys(manifest.dependencies), 'pg-native'],
        banner: {
          js: "#!/usr/bin/env node\nimport { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
        },
      });
    },
  );
