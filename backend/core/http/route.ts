/** How a route is declared. There is no way to declare one without saying who may call it. */
import type { Readable } from 'node:stream';
import type { Permission } from '@resident/contract/roles';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { PropertyTable, Target } from '../access';
import type { Call, MemberCall, UserCall } from '../context';

/** An answer that is a file. */
export class Download {
  constructor(
    readonly file: { name: string; type: string; body: Readable | Uint8Array | string; size?: number },
  ) {}
}

/** JSON that a busy read has written itself, to the shape of the route's `response`. */
export class RawJson {
  constructor(readonly bytes: Buffer) {}
}

export interface Input<Query = unknown, Body = unknown> {
  /** The `:id` in the route's path. */
  id: string;
  query: Query;
  body: Body;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Answer<Response> = Response extends z.ZodType ? z.input<Response> | RawJson : Download | void;

interface Spec<Caller, Query, Body, Response, Prepared> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  summary: string;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** The answer is stripped to this schema. With neither this nor `produces`, it is 204. */
  response?: Response;
  /** The media type of a `Download`. */
  produces?: string;
  /** The body is a multipart form with a `file`. */
  upload?: true;
  status?: 201;
  /** Slow work, such as reading a file, done before a write's transaction opens. */
  prepare?(call: Caller, input: Input<Query, Body>): Promise<Prepared>;
  handle(call: Caller, input: Input<Query, Body>, prepared: Prepared): Promise<Answer<Response>>;
}

interface MemberAccess<Query, Body> {
  can: Permission;
  /** The table that `:id` is a row of, or the property as the input names it. */
  in: PropertyTable | ((input: Input<Query, Body>, call: UserCall) => Target);
  /** Changes memberships, so it waits for the property's other writes and holds new ones back. */
  exclusive?: true;
}

type AnySpec<Caller> = Spec<Caller, unknown, unknown, z.ZodType | undefined, unknown>;

export type Route =
  | ({ access: 'public' } & AnySpec<Call>)
  | ({ access: 'user' } & AnySpec<UserCall>)
  | ({ access: 'member' } & AnySpec<MemberCall> & MemberAccess<unknown, unknown>);

/** Open to anyone. It opens its own transactions, since a refused sign-in must still count. */
export const publicRoute = <Q, B, R extends z.ZodType | undefined = undefined>(
  spec: Spec<Call, Q, B, R, undefined>,
) => ({ ...spec, access: 'public' }) as Route;

/** For anyone signed in. A write runs in one transaction and honours `Idempotency-Key`. */
export const userRoute = <Q, B, P, R extends z.ZodType | undefined = undefined>(
  spec: Spec<UserCall, Q, B, R, P>,
) => ({ ...spec, access: 'user' }) as Route;

/** As `userRoute`, for active members of the property who hold the permission. */
export const memberRoute = <Q, B, P, R extends z.ZodType | undefined = undefined>(
  spec: Spec<MemberCall, Q, B, R, P> & MemberAccess<Q, B>,
) => ({ ...spec, access: 'member' }) as Route;
