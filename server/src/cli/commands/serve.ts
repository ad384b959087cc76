import { Command } from 'commander';
import { claimDatabase } from '../../db/purpose';
import { startServer } from '../../server';
import { openContext } from '../environment';
import { closeOnSignal, findWebDir, type ListenOptions, withListenOptions } from '../options';

async function serve({ data, host, port }: ListenOptions): Promise<void> {
  const context = await openContext(data);
  await claimDatabase(context.store, 'live');
  const server = await startServer(context, { host, port, webDir: findWebDir() });
  server.worker.start();
  closeOnSignal(() => server.close().then(context.store.close));
  console.log(`Lending is ready at ${server.url}/app/`);
}

export const serveCommand = withListenOptions(new Command('serve'))
  .description('serve the API and the web app')
  .action(serve);
