/** npm runs this when it packs, when it installs from git, and after an install in a clone. Only the first two build. */
import fs from 'node:fs';
import path from 'node:path';
import { root, run } from './lib/run.mjs';
import { noteInstalled } from './lib/install.mjs';

const { npm_command: command, npm_config_local_prefix: project = root } = process.env;

if (!/^(pack|publish)$/.test(command) && path.relative(fs.realpathSync(project), root) === '') {
  // Spares `npm start` from installing again, unless the build tools were left out.
  if (['esbuild', 'expo'].every((tool) => fs.existsSync(path.join(root, 'node_modules', tool))))
    await noteInstalled();
} else {
  run('node', ['scripts/build.mjs'], {
    // The outer command's flags must not reach the build's own install.
    env: { npm_config_global: 'false', npm_config_dry_run: 'false', npm_config_prefix: root },
    // `npm pack` answers with the tarball's name on stdout.
    stdio: ['ignore', process.stderr, process.stderr],
  });
}
