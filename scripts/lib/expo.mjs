import path from 'node:path';
import { root, run } from './run.mjs';

/** Runs the Expo command line without its calls home. */
export const expo = (args, { cwd = path.join(root, 'frontend'), env } = {}) =>
  run('npx', ['expo', ...args], { cwd, env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env } });
