import type { Entry } from './entry';

export const postErrors = {} satisfies Record<string, Entry>;
