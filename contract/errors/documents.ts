import type { Entry } from './entry';

export const documentErrors = {} satisfies Record<string, Entry>;
