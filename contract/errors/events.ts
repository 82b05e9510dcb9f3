import type { Entry } from './entry';

export const eventErrors = {} satisfies Record<string, Entry>;
