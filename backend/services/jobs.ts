import type { Job } from '../core/context';
import { forgetOldKeys } from '../core/idempotency';
import { deliverMail } from '../core/mail/deliver';
import { forgetExpiredSessions } from './auth/sessions';
import { sweepFiles } from './files/attach-file';
import { invoiceJobs } from './invoices/jobs';
import { signatureJobs } from './signatures/jobs';

export const jobs: Job[] = [
  ...invoiceJobs,
  ...signatureJobs,
  sweepFiles,
  forgetExpiredSessions,
  forgetOldKeys,
  deliverMail,
];
