import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { freePort } from '../../../scripts/lib/free-port.mjs';
import { root } from '../../../scripts/lib/run.mjs';

/** For a process that lives for seconds, in which optimising its code would cost more than it saves. */
export const SHORT_LIVED = ['--liftoff-only', '--no-opt'];

/** Runs the built command. `exited` gives its exit code. */
export function runCommand(args, env, nodeFlags = []) {
  const child = spawn(process.execPath, [...nodeFlags, path.join(root, 'dist/main.js'), ...args], {
    env: { PATH: process.env.PATH, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  return { child, output: () => output, exited: once(child, 'close').then(([code]) => code) };
}

/** Starts the built server as a process of its own, and waits until it is ready. */
export async function spawnServer(env, nodeFlags = []) {
  const port = env.PORT ?? String(await freePort());
  const command = runCommand([], { PORT: port, RATE_LIMIT: '0', ...env }, nodeFlags);
  await new Promise((resolve, reject) => {
    command.child.stdout.on('data', () => /ready at/i.test(command.output()) && resolve());
    command.exited.then(() => reject(new Error(`The server did not start:\n${command.output()}`)));
  });
  return {
    ...command,
    url: `http://127.0.0.1:${port}`,
    stop(signal = 'SIGTERM') {
      command.child.kill(signal);
      return command.exited;
    },
  };
}
