import { Command } from 'commander';
import { findBreaches } from '../../features/verify/service';
import { withContext } from '../environment';
import { dataOption } from '../options';

export const verifyCommand = new Command('verify')
  .description('check that the books add up, and name each breach')
  .addOption(dataOption())
  .action(({ data }: { data: string }) =>
    withContext(data, async (context) => {
      const breaches = await findBreaches(context);
      for (const breach of breaches) console.log(breach);
      console.log(breaches.length === 0 ? 'The books add up.' : `Breaches found: ${breaches.length}`);
      if (breaches.length > 0) process.exitCode = 1;
    }),
  );
