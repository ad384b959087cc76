import type { FastifyInstance } from 'fastify';
import type { Context } from './context';
import { buildApp, type HttpSettings } from './http/app';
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
): Promise<RunningServer> {
  const app = await buildApp(context, settings);
  const url = await app.listen({ host, port });
  const worker = createWorker(context, jobs);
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
