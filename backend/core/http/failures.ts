import { describe, statusOf } from '@resident/contract/errors';
import { MAX_BODY_BYTES } from '@resident/contract/limits';
import type { ErrorBody } from '@resident/contract/schemas';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { invalid, isDiskFull, Refusal, systemCode } from '../errors';
import { logFailure } from '../log';
import { localeOf } from './request-locale';

const DATABASE_GONE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|08...|57P0.|53300)$/;
/** The driver gives these no code. */
const CONNECTION_LOST = /Connection terminated|not queryable|timeout exceeded when trying to connect/;

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, message = '' } = error as { statusCode?: number; message?: string };
  if (statusCode === 413) return new Refusal('too_large', { limit: `${MAX_BODY_BYTES / 1024} kB` });
  if (statusCode === 404 || statusCode === 414) return new Refusal('not_found');
  if (statusCode < 500) return invalid('body', 'malformed');
  if (isDiskFull(error)) return new Refusal('disk_full');
  if (DATABASE_GONE.test(systemCode(error)) || CONNECTION_LOST.test(message))
    return new Refusal('database_unavailable');
  return new Refusal('internal');
}

export function answerFailure(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error);
  const status = statusOf(refusal.code);
  if (status >= 500 && refusal !== error) logFailure(`${request.method} ${request.routeOptions.url}`, error);

  const locale = localeOf(request);
  const fields = Object.entries(refusal.fields ?? {}).map(
    ([name, problem]) => [name, describe(problem, locale)] as const,
  );
  const body: ErrorBody = {
    code: refusal.code,
    message: (fields.length === 1 && fields[0]?.[1]) || describe(refusal, locale),
    params: refusal.params,
    fields: refusal.fields && Object.fromEntries(fields),
  };
  if (status === 429) reply.header('retry-after', 60);
  void reply
    .code(status)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send(JSON.stringify(body));
}
