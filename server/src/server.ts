import type { FastifyInstance } from 'fastify';
import type { Context } from './context';
import { endpoints } from './features';
import { healthEndpoint } from './features/views/health/routes';
import { buildApp, type HttpSettings } from './http/app';
import type { Job } from './worker/job';
import { jobs } from './worker/jobs';
import { createWorker, type Worker } from './worker/worker';

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  /** Not yet started. */
  worker: Worker;
  /** Finishes the requests and background work in flight. */
  close(): Promise<void>;
}

export async function startServer(
  context: Context,
  { host, port, ...settings }: HttpSettings & { host: string; port: number },
  extraJobs: Job[] = [],
): Promise<RunningServer> {
  const worker = createWorker(context, [...jobs, ...extraJobs]);
  const app = await buildApp(context, [...endpoints, healthEndpoint(worker)], settings);
  const url = await app.listen({ host, port });
  return {
    url,
    app,
    worker,
    async close() {
      await app.close();
      await worker.stop();
    },
  };
}
