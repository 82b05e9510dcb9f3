import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a command with its output shown, and tells whether it succeeded. */
export function succeeds(command, args, options = {}) {
  const env = { ...process.env, ...options.env };
  const shell = process.platform === 'win32';
  return spawnSync(command, args, { cwd: root, stdio: 'inherit', shell, ...options, env }).status === 0;
}

export function run(command, args, options) {
  if (succeeds(command, args, options)) return;
  console.error(`\nFailed: ${command} ${args.join(' ')}`);
  process.exit(1);
}
