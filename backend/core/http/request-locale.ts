import { pickLocale, type Locale } from '@resident/contract/locale';
import type { User } from '@resident/contract/schemas';
import type { FastifyRequest } from 'fastify';

declare module 'fastify' {
  interface FastifyRequest {
    user?: User;
  }
}

export const localeOf = (request: FastifyRequest): Locale =>
  pickLocale(request.headers['accept-language']?.split(',') ?? []) ?? request.user?.locale ?? 'en';
