import type { Job } from '../../core/context';

export const invoiceJobs: Job[] = [];
