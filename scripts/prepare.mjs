/** npm runs this when it packs, when it installs from git, and after an install in a clone. Only the first two build. */
import fs from 'node:fs';
import path from 'node:path';
import { root, run } from './lib/run.mjs';
import { noteInstalled } from './lib/install.mjs';

const { npm_command: command, npm_config_local_prefix: project = root } = process.env;

// npm prepares a git source with an inner install that inherits --global, and so links to a folder that it deletes.
const {
  _PACOTE_NO_PREPARE_: fromGit,
  npm_config_global: isGlobal,
  npm_config_install_links: copies,
} = process.env;
if (fromGit && isGlobal === 'true' && copies !== 'true') {
  console.error('To install globally from git, add --install-links. Without it npm leaves a broken command.');
  process.exit(1);
}

if (!/^(pack|publish)$/.test(command) && path.relative(fs.realpathSync(project), root) === '') {
  // Spares `npm start` from installing again, unless the build tools were left out.
  if (['esbuild', 'expo'].every((tool) => fs.existsSync(path.join(root, 'node_modules', tool))))
    await noteInstalled();
} else {
  run('node', ['scripts/build.mjs'], {
    // The outer command's flags must not reach the build's own install.
    env: {
      npm_config_global: 'false',
      npm_config_dry_run: 'false',
      npm_config_install_links: 'false',
      npm_config_prefix: root,
    },
    // `npm pack` answers with the tarball's name on stdout.
    stdio: ['ignore', process.stderr, process.stderr],
  });
}
