import type { Entry } from './entry';

export const contactErrors = {} satisfies Record<string, Entry>;
