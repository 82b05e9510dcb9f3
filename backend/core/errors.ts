import { describe, type ErrorCode, type Problem, type ProblemParams } from '@resident/contract/errors';
import type { FieldProblems } from '@resident/contract/schemas';

/** Every expected "no". The code decides the status and the message. */
export class Refusal extends Error implements Problem {
  constructor(
    readonly code: ErrorCode,
    readonly params?: ProblemParams,
    readonly fields?: FieldProblems,
  ) {
    super(describe({ code, params }, 'en'));
  }
}

/** 400 `invalid`, with the problem beside its field. */
export const invalid = (field: string, code: ErrorCode, params?: ProblemParams): Refusal =>
  new Refusal('invalid', undefined, { [field]: { code, params } });

/** For `executeTakeFirstOrThrow(notFound)`. */
export const notFound = (): Refusal => new Refusal('not_found');

/** For `.catch()`: turns a violation of the named constraint into its refusal. */
export const onConstraint =
  (constraint: string, code: ErrorCode) =>
  (error: unknown): never => {
    throw (error as { constraint?: string }).constraint === constraint ? new Refusal(code) : error;
  };

/** Something the operator must put right. Printed as it is, with no stack trace. */
export class OperatorError extends Error {}

export const systemCode = (error: unknown): string =>
  String((error as { code?: unknown } | null)?.code ?? '');

export const isDiskFull = (error: unknown): boolean => /^(ENOSPC|EDQUOT|53100)$/.test(systemCode(error));

/** What to tell the operator, if the failure is one that they can put right. */
export function explain(error: unknown): string | undefined {
  if (error instanceof OperatorError) return error.message;
  if (isDiskFull(error)) return 'The disk is full, or nearly. Free at least 200 MB and try again.';
  const code = systemCode(error);
  const { message, path } = error as { message?: string; path?: string };
  if (code === '42501') return `The user in DATABASE_URL must own the database: ${message}.`;
  if (path && /^E[A-Z]+$/.test(code)) {
    return `Cannot use ${path} (${code}). Check that DATA_DIR, and any folder you named, is a folder that this user may write to.`;
  }
  return undefined;
}
