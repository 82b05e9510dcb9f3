import type { Problem } from './errors';

/** What typed text means, or why it cannot be read. */
export type Reading<T> = { value: T; problem?: undefined } | { value?: undefined; problem: Problem };
