import { smsJob } from '../features/sms/delivery';
import type { Job } from './job';

/** In the order in which one feeds the next: everything may queue an SMS, so that job is last. */
export const jobs: Job[] = [smsJob];
