import { health } from '@resident/contract/schemas';
import { sql } from 'kysely';
import { z } from 'zod';
import { publicRoute, RawJson } from '../core/http/route';

export const statusRoutes = (demo: boolean) => [
  publicRoute({
    method: 'GET',
    url: '/health',
    summary: 'Whether the server and its database answer',
    response: health,
    async handle({ db }) {
      await sql`select 1`.execute(db);
      return { status: 'ok' as const, demo };
    },
  }),
  publicRoute({
    method: 'GET',
    url: '/openapi.json',
    summary: 'This document',
    response: z.looseObject({}),
    handle: async (_call, { request }) => new RawJson(Buffer.from(JSON.stringify(request.server.swagger()))),
  }),
];
