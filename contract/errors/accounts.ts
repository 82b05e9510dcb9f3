import type { Entry } from './entry';

export const accountErrors = {} satisfies Record<string, Entry>;
