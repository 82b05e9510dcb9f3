/** What happens to every request: identify, admit, check the input, run, answer. */
import { check } from '@resident/contract/schemas';
import type { FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import type { z } from 'zod';
import { authorize, enter, identify, propertyOf, rightsOf, type Standing, type Target } from '../access';
import { contextOf, inTransaction, type Call, type Runtime, type UserCall } from '../context';
import { Refusal } from '../errors';
import { once } from '../idempotency';
import type { LockMode } from '../locks';
import { send, serialise, type Serialised } from './answer';
import { describeRoute } from './openapi';
import type { RateLimiter } from './rate-limit';
import { localeOf } from './request-locale';
import type { Input, Route } from './route';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const NO_SUCH_ID = '00000000-0000-0000-0000-000000000000';
/** A whole building may share one network address. */
const USERS_PER_ADDRESS = 10;

function idOf(request: FastifyRequest): string {
  const id = (request.params as { id?: string }).id?.toLowerCase() ?? '';
  return UUID.test(id) ? id : NO_SUCH_ID;
}

function checked(schema: z.ZodType | undefined, value: unknown): unknown {
  if (!schema) return undefined;
  const result = check(schema, value ?? {});
  if (result.problems) throw new Refusal('invalid', undefined, result.problems);
  return result.data;
}

const callOf = (runtime: Runtime, request: FastifyRequest): Call =>
  Object.assign(contextOf(runtime, request.method === 'GET' ? runtime.reader : runtime.db), {
    locale: localeOf(request),
    ip: request.ip,
    device: request.headers['user-agent']?.slice(0, 300) ?? '',
  });

type SignedInRoute = Exclude<Route, { access: 'public' }>;

async function runSignedIn(route: SignedInRoute, call: UserCall, standing: Standing | null, input: Input) {
  /** Gives the route's two steps, bound to an admitted caller. */
  async function admit(caller: UserCall, lock?: LockMode) {
    const bind =
      <Caller>(spec: { handle(c: Caller, i: Input, p: unknown): Promise<unknown> }, admitted: Caller) =>
      (prepared: unknown) =>
        spec.handle(admitted, input, prepared);
    if (route.access === 'user') {
      return { prepare: () => route.prepare?.(caller, input), handle: bind(route, caller) };
    }
    const target: Target =
      typeof route.in === 'string' ? propertyOf(route.in, input.id) : route.in(input, caller);
    const member =
      standing && !lock
        ? authorize(caller, standing, route.can)
        : await enter(caller, target, route.can, lock);
    return { prepare: () => route.prepare?.(member, input), handle: bind(route, member) };
  }

  if (route.method === 'GET') {
    const steps = await admit(call);
    return serialise(route, await steps.handle(await steps.prepare()));
  }

  const prepared = route.prepare ? await (await admit(call)).prepare() : undefined;
  const lock = route.access === 'member' && route.exclusive ? 'exclusive' : 'shared';
  const { headers, method, url } = input.request;
  const key = headers['idempotency-key'];
  return inTransaction(call, async (writer) => {
    const write = async () =>
      serialise(route, await (await admit(writer, lock)).handle(prepared)) as string | null;
    return key ? once(writer, String(key), JSON.stringify([method, url, input.body]), write) : write();
  });
}

export function serveRoute(runtime: Runtime, limiter: RateLimiter, route: Route): RouteOptions {
  const standings = new WeakMap<FastifyRequest, Standing | null>();

  /** Runs before the body is read, so a refused caller costs one query. */
  async function onRequest(request: FastifyRequest): Promise<void> {
    if (route.access === 'public') return limiter.count(request.ip, USERS_PER_ADDRESS);
    const byPath = route.access === 'member' && typeof route.in === 'string' ? route.in : undefined;
    const target = byPath && propertyOf(byPath, idOf(request));
    const { user, standing } = await identify(
      contextOf(runtime, runtime.reader),
      request.headers.authorization,
      target,
    );
    request.user = user;
    limiter.count(user.id);
    standings.set(request, standing);
    if (byPath && route.access === 'member') {
      rightsOf(standing, route.can);
    }
  }

  async function handler(request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
    const call = callOf(runtime, request);
    const query = checked(route.query, request.query);
    const input = { id: idOf(request), query, body: checked(route.body, request.body), request, reply };
    let answer: Serialised;
    if (route.access === 'public') answer = serialise(route, await route.handle(call, input, undefined));
    else if (!request.user) throw new Refusal('unauthenticated');
    else
      answer = await runSignedIn(
        route,
        Object.assign(call, { user: request.user }),
        standings.get(request) ?? null,
        input,
      );
    return send(reply, route, answer);
  }

  return { method: route.method, url: `/api${route.url}`, schema: describeRoute(route), onRequest, handler };
}
