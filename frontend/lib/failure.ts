import { describe, isErrorCode, type ErrorCode, type ProblemParams } from '@resident/contract/errors';
import type { Locale } from '@resident/contract/locale';

/** A call that did not succeed. `status` is missing when no answer came. */
export class Failure extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: { status?: number; params?: ProblemParams; fields?: Record<string, string> } = {},
  ) {
    super(code);
  }

  /** Unreachable, timed out or 5xx: the same call may well work a moment later. */
  get isTransient(): boolean {
    return this.code === 'unreachable' || this.code === 'timeout' || (this.details.status ?? 0) >= 500;
  }
}

export const hasCode = (error: unknown, code: ErrorCode): error is Failure =>
  error instanceof Failure && error.code === code;

export const isTransient = (error: unknown): boolean => error instanceof Failure && error.isTransient;

/** The failure that an HTTP answer stands for. A proxy's own error page has no code. */
export function failureOf(status: number, body: unknown): Failure {
  const { code, params, fields } = (body ?? {}) as Failure['details'] & { code?: unknown };
  if (isErrorCode(code)) return new Failure(code, { status, params, fields });
  if (status === 413) return new Failure('too_large', { status, params: { limit: '20 MB' } });
  return new Failure(status >= 500 ? 'unreachable' : 'internal', { status });
}

export function messageOf(error: unknown, locale: Locale): string {
  if (!(error instanceof Failure)) return describe({ code: 'internal' }, locale);
  const fields = Object.values(error.details.fields ?? {});
  return fields.length > 0
    ? fields.join(' ')
    : describe({ code: error.code, params: error.details.params }, locale);
}
