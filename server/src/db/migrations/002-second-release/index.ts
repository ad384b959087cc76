import type { Ddl } from '../../ddl';

/** In order: a step may rely on the tables of those before it. */
const STEPS: ((ddl: Ddl) => Promise<void>)[] = [];

export async function secondRelease(ddl: Ddl): Promise<void> {
  for (const step of STEPS) await step(ddl);
}
