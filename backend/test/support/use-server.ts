import { afterAll, afterEach, beforeAll, inject } from 'vitest';
import { createDatabase } from './database';
import { startTestServer } from './server';

/** One server for a test file, on the engine of the running project. Each test makes its own `building()`. */
export function useServer(env?) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => {
    const databaseUrl =
      process.env.TEST_ENGINE === 'postgres' ? await createDatabase(inject('clusterUrl')) : undefined;
    Object.assign(
      server,
      await startTestServer({ databaseUrl, env: typeof env === 'function' ? await env() : env }),
    );
  });
  afterEach(() => server.clock.set());
  afterAll(() => server.stop());
  return server;
}
