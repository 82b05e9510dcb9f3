import type { z } from 'zod';
import { isErrorCode, type Problem, type ProblemParams } from '../errors';

/** Problems by field; a nested field is named like `lines.2.category`. */
export type FieldProblems = Record<string, Problem>;

const MOST_PROBLEMS = 50;

/** A schema names its own problem by giving an error code as the message. */
function problemOf(issue: z.core.$ZodIssue): Problem {
  if (issue.input === undefined || issue.input === '') {
    if (issue.code !== 'custom') return { code: issue.code === 'invalid_value' ? 'choose' : 'required' };
  }
  if (isErrorCode(issue.message)) {
    return {
      code: issue.message,
      params: issue.code === 'custom' ? (issue.params as ProblemParams) : undefined,
    };
  }
  switch (issue.code) {
    case 'too_small': {
      const code = issue.origin === 'string' ? 'required' : issue.origin === 'array' ? 'too_few' : 'too_low';
      return { code, params: { min: Number(issue.minimum) } };
    }
    case 'too_big': {
      const code =
        issue.origin === 'string' ? 'too_long' : issue.origin === 'array' ? 'too_many' : 'too_high';
      return { code, params: { max: Number(issue.maximum) } };
    }
    case 'invalid_value':
      return { code: 'choose' };
    case 'invalid_type':
      return { code: issue.expected === 'number' || issue.expected === 'int' ? 'whole_number' : 'malformed' };
    default:
      return { code: 'malformed' };
  }
}

/** Checks input against its schema, the same way in a form and on the server. */
export function check<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): { data: z.output<Schema>; problems?: undefined } | { problems: FieldProblems } {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { data: result.data };
  const problems: FieldProblems = {};
  for (const issue of result.error.issues.slice(0, MOST_PROBLEMS)) {
    problems[issue.path.join('.') || 'body'] ??= problemOf(issue);
  }
  return { problems };
}
