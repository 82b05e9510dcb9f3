import type { Entry } from './entry';

export const invoiceErrors = {} satisfies Record<string, Entry>;
