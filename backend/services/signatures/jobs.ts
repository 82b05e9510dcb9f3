import type { Job } from '../../core/context';

export const signatureJobs: Job[] = [];
