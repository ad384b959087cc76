import { type Day, daysBetween } from './calendar';

export interface DatedSchedule {
  /** Null for the present one. */
  replacedOn: Day | null;
  instalments: readonly { dueDate: Day; dueThrough: number }[];
}

export interface AccountPast {
  /** The day it started or was imported. Nothing is known of its lateness until then. */
  bookedOn: Day;
  /** Oldest first. */
  schedules: readonly DatedSchedule[];
  /** Each day on which anything happened, oldest first, with what it added to the total paid. */
  days: readonly { day: Day; paid: number }[];
}

/** Lateness only grows between one day's payments and the next's, so it is at its worst as each of those days begins. */
export function worstDaysLate({ bookedOn, schedules, days }: AccountPast, today: Day): number {
  let [paid, worst] = [0, 0];
  const lateOn = (day: Day, schedule: DatedSchedule | undefined): number => {
    const oldest = schedule?.instalments.find(({ dueThrough }) => dueThrough > paid);
    return oldest ? daysBetween(oldest.dueDate, day) : 0;
  };
  for (const { day, paid: added } of days) {
    const inForce = schedules.find(({ replacedOn }) => replacedOn === null || replacedOn >= day);
    if (day > bookedOn) worst = Math.max(worst, lateOn(day, inForce));
    paid += added;
  }
  const present = schedules.find(({ replacedOn }) => replacedOn === null);
  return Math.max(worst, lateOn(today, present));
}
