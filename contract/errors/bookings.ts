import type { Entry } from './entry';

export const bookingErrors = {} satisfies Record<string, Entry>;
