import { MINUTE } from '@resident/contract/time';
import type { Job } from '../../core/context';
import { checkNewPdfs } from './check-pdf';
import { expireOverdue } from './close-request';

export const signatureJobs: Job[] = [
  { name: 'expire signature requests', everyMs: MINUTE, run: (context) => expireOverdue(context) },
  checkNewPdfs,
];
