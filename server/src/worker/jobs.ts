import { pruneAccessJob } from '../features/people/access/prune';
import { clockJob } from '../features/operations/recovery/clock-job';
import { penaltyJob } from '../features/operations/loan-changes/penalty-job';
import { reminderJob } from '../features/operations/reminders/job';
import { securitySmsJob, smsJob } from '../features/base/sms/delivery';
import { transferJob } from '../features/base/transfers/job';
import { reversalSweepJob } from '../features/base/transfers/sweep';
import { transferHandlers } from '../features/transfer-handlers';
import type { Job } from './job';

/** In the order in which one feeds the next: everything may queue an SMS, so those jobs are last. */
export const jobs: Job[] = [
  clockJob,
  pruneAccessJob,
  transferJob(transferHandlers),
  reversalSweepJob(transferHandlers),
  penaltyJob,
  reminderJob,
  securitySmsJob,
  smsJob,
];
