import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import { MAX_BODY_BYTES } from '@resident/contract/limits';
import { MINUTE } from '@resident/contract/time';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Runtime } from './core/context';
import { answerFailure } from './core/http/failures';
import { documentRoutes, NO_COMPILERS } from './core/http/openapi';
import { createRateLimiter } from './core/http/rate-limit';
import type { Route } from './core/http/route';
import { addSecurityHeaders } from './core/http/security-headers';
import { serveRoute } from './core/http/serve-route';
import { serveWebsite } from './core/http/website';
import { RELEASE } from './core/release';

export async function buildApp(
  runtime: Runtime,
  routes: Route[],
  webFolder?: string,
): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    // Only the nearest hop: a client can write anything into the rest of X-Forwarded-For.
    trustProxy: runtime.config.trustProxy && ((_address: string, hop: number) => hop === 0),
    schemaController: NO_COMPILERS,
    frameworkErrors: answerFailure,
    connectionTimeout: MINUTE,
    requestTimeout: 30 * MINUTE,
    // A request that arrives on an open connection during shutdown is served like any other.
    return503OnClosing: false,
  });
  addSecurityHeaders(app, runtime.config.publicUrl);
  app.decorateRequest('user');
  app.setErrorHandler(answerFailure);

  // Many clients label a call with no body as JSON.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null, undefined),
  );

  await app.register(cookie, { hook: false });
  await app.register(multipart);
  await documentRoutes(app, RELEASE);
  const limiter = createRateLimiter(runtime.config.rateLimit, runtime.clock);
  for (const route of routes) app.route(serveRoute(runtime, limiter, route));
  await serveWebsite(app, webFolder);
  return app;
}
