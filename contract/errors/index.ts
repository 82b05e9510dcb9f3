/** The one table from error code to message, for the server's answers and the app's screens. */
import type { Locale } from '../locale';
import { accountErrors } from './accounts';
import { bookingErrors } from './bookings';
import { commonErrors } from './common';
import { contactErrors } from './contact';
import { documentErrors } from './documents';
import type { Entry } from './entry';
import { eventErrors } from './events';
import { fieldErrors } from './fields';
import { invoiceErrors } from './invoices';
import { peopleErrors } from './people';
import { postErrors } from './posts';
import { signatureErrors } from './signatures';

const ERRORS = {
  ...commonErrors,
  ...fieldErrors,
  ...peopleErrors,
  ...bookingErrors,
  ...invoiceErrors,
  ...documentErrors,
  ...signatureErrors,
  ...postErrors,
  ...eventErrors,
  ...contactErrors,
  ...accountErrors,
};

export type ErrorCode = keyof typeof ERRORS;
export type ProblemParams = Record<string, string | number>;

export interface Problem {
  code: ErrorCode;
  params?: ProblemParams;
}

export const isErrorCode = (code: unknown): code is ErrorCode =>
  typeof code === 'string' && Object.hasOwn(ERRORS, code);

export const statusOf = (code: ErrorCode): number => (ERRORS[code] as Entry).status ?? 400;

export function describe({ code, params = {} }: Problem, locale: Locale): string {
  return ERRORS[code][locale].replace(/\{(\w+)\}/g, (_, name: string) => {
    const value = params[name] ?? '';
    return typeof value === 'number' ? value.toLocaleString(locale) : value;
  });
}
