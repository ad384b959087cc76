export interface Trial {
  subject: string;
  /** False only for a fault. A provider that is not connected is none. */
  ok: boolean;
  outcome: string;
}

export const passed = (subject: string, outcome: string): Trial => ({ subject, ok: true, outcome });
export const faulted = (subject: string, outcome: string): Trial => ({ subject, ok: false, outcome });

/** `problem` is null where it works, and undefined where it is not connected. */
export function verdict(subject: string, problem: string | null | undefined): Trial {
  if (problem === undefined) return passed(subject, 'not connected');
  return problem === null ? passed(subject, 'works') : faulted(subject, problem);
}
