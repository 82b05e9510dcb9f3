import { Readable } from 'node:stream';
import { oneLine } from '@resident/contract/text';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { noteSpent } from '../memory';
import { Download, RawJson, type Route } from './route';

/** A download, JSON as text or bytes, or null for no content. */
export type Serialised = Download | string | Buffer | null;

export function serialise(route: Route, result: unknown): Serialised {
  if (result instanceof Download) return result;
  if (result instanceof RawJson) return result.bytes;
  return route.response ? JSON.stringify(route.response.parse(result)) : null;
}

/** Keeps æ, ø and å, and drops what a file system would read as a folder. */
function attachment(name: string): string {
  const safe = oneLine(name.replace(/[/\\:*?"<>|]/g, '-')).toWellFormed();
  return contentDisposition(safe, { fallback: safe.replace(/[^ -~]|%/g, '_') });
}

export function send(reply: FastifyReply, route: Route, answer: Serialised): FastifyReply {
  reply.header('cache-control', 'no-store');
  if (answer === null) return reply.code(204).send();
  if (!(answer instanceof Download)) {
    return reply
      .code(route.status ?? 200)
      .type('application/json; charset=utf-8')
      .send(answer);
  }
  const { name, type, body, size } = answer.file;
  if (size !== undefined) reply.header('content-length', size);
  // Paused, since a listener alone would start the flow before anyone receives it.
  if (body instanceof Readable) body.pause().on('data', noteSpent);
  return reply.type(type).header('content-disposition', attachment(name)).send(body);
}
