import type { Context } from '../context';

/** Background work. Several servers may run a job at once, so it claims each item in the database first. */
export interface Job {
  name: string;
  everyMs: number;
  /** How many passes may overlap on one server, so that one that hangs holds up no other. One unless given. */
  atOnce?: number;
  /** Does one bounded batch, and says whether more may be due. */
  run(context: Context): Promise<boolean>;
}
