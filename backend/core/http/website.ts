import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../errors';

/** Files with a content hash or a version in their path never change. */
const HASHED = /[.-][0-9a-f]{32}[.@]|[/\\]pdfjs[/\\]\d/;

/** Serves the web export. Any other address is one of the app's screens. */
export async function serveWebsite(app: FastifyInstance, folder: string | undefined): Promise<void> {
  if (folder) {
    await app.register(serveStatic, {
      root: folder,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, file) =>
        response.setHeader(
          'cache-control',
          HASHED.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isScreen = /^(GET|HEAD)$/.test(request.method) && !/^\/(api\b|[^?]*\.)/.test(request.url);
    if (!folder || !isScreen) throw new Refusal('not_found');
    return reply.sendFile('index.html');
  });
}
