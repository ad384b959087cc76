import { setImmediate as nextTurn } from 'node:timers/promises';
import { MINUTE_MS } from '@lending/core';
import type { Context } from '../context';
import type { Job } from './job';

const STALLED_AFTER_MS = 5 * MINUTE_MS;

export interface Worker {
  /** Runs each job on its timer and whenever it is woken. */
  start(): void;
  /** Resolves once everything that is due now has been done. */
  runDue(): Promise<void>;
  /** The jobs that have hung or only failed for five minutes, or for three of their turns if that is longer. */
  stalledJobs(): string[];
  stop(): Promise<void>;
}

export function createWorker(context: Context, jobs: readonly Job[]): Worker {
  let stopped = false;
  const timers: NodeJS.Timeout[] = [];

  // Each job has its own passes, so a slow gateway never holds up an SMS.
  const lanes = jobs.map((job) => {
    const running = new Set<Promise<void>>();
    let wanted = false;
    let workedAtMs = performance.now();

    async function runOnce(): Promise<boolean> {
      try {
        const more = await job.run(context);
        workedAtMs = performance.now();
        return more;
      } catch (error) {
        context.log.error({ err: error, job: job.name }, 'background job failed');
        return false;
      }
    }

    function startPass(): void {
      const drained: Promise<void> = Promise.resolve().then(async () => {
        while (wanted && !stopped) {
          wanted = false;
          while (!stopped && (await runOnce())) await nextTurn();
        }
        running.delete(drained);
      });
      running.add(drained);
    }

    /** Where no more passes may start, the first to end goes round again. */
    async function pass(): Promise<void> {
      wanted = true;
      if (running.size < (job.atOnce ?? 1)) startPass();
      await Promise.all(running);
    }
    const isStalled = (): boolean =>
      performance.now() - workedAtMs > Math.max(STALLED_AFTER_MS, 3 * job.everyMs);
    return { job, pass, isStalled };
  });

  return {
    start() {
      for (const { job, pass } of lanes) {
        timers.push(setInterval(pass, job.everyMs));
        context.wake.on(job.name, pass);
        void pass();
      }
    },
    async runDue() {
      for (const { pass } of lanes) await pass();
    },
    stalledJobs: () => lanes.filter(({ isStalled }) => isStalled()).map(({ job }) => job.name),
    async stop() {
      stopped = true;
      timers.forEach(clearInterval);
      await Promise.all(lanes.map(({ pass }) => pass()));
    },
  };
}
