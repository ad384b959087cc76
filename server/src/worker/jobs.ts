import { pruneAccessJob } from '../features/auth/prune';
import { reminderJob } from '../features/reminders/job';
import { securitySmsJob, smsJob } from '../features/sms/delivery';
import { transferJob } from '../features/transfers/job';
import { reversalSweepJob } from '../features/transfers/sweep';
import type { Job } from './job';

/** In the order in which one feeds the next: everything may queue an SMS, so those jobs are last. */
export const jobs: Job[] = [
  pruneAccessJob,
  transferJob,
  reversalSweepJob,
  reminderJob,
  securitySmsJob,
  smsJob,
];
