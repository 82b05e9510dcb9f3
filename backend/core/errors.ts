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
