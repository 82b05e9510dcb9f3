import type { Entry } from './entry';

export const signatureErrors = {} satisfies Record<string, Entry>;
