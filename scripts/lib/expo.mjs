import { createRequire } from 'node:module';
import path from 'node:path';
import { root, run } from './run.mjs';

/** Babel makes much short-lived garbage. With room for it, a bundle takes a fifth less time. */
const ROOMY_HEAP = ['--min-semi-space-size=64', '--max-semi-space-size=64'];

/** Runs the Expo command line without its calls home. */
export const expo = (args, { cwd = path.join(root, 'frontend'), env } = {}) =>
  run(process.execPath, [...ROOMY_HEAP, createRequire(import.meta.url).resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    shell: false,
  });
