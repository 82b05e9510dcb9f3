import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { createRequire } from 'node:module';
import type { Readable } from 'node:stream';

/**
 * Runs a function's source, `(library, input) => ...`, in a Node process of its own. For work whose memory
 * would never be given back, or whose crash must not end the server.
 */
export function runApart(
  library: string,
  source: string,
  input: unknown = null,
): ChildProcessByStdio<null, Readable, null> {
  const script = `(${source})(require(process.argv[1]), JSON.parse(process.argv[2]))`;
  const location = createRequire(import.meta.url).resolve(library);
  // The process is too short-lived to gain from optimised WebAssembly, which is costly to make.
  return spawn(process.execPath, ['--liftoff-only', '--eval', script, location, JSON.stringify(input)], {
    stdio: ['ignore', 'pipe', 'ignore'],
    // Makes glibc give large blocks back at once.
    env: { ...process.env, MALLOC_MMAP_THRESHOLD_: '131072' },
    timeout: 120_000,
  });
}
