import { Command } from 'commander';
import manifest from '../../../package.json';
import { demoCommand } from './commands/demo';
import { serveCommand } from './commands/serve';
import { verifyCommand } from './commands/verify';

const program = new Command('lending').description(manifest.description).version(manifest.version);
program.addCommand(serveCommand);
program.addCommand(demoCommand);
program.addCommand(verifyCommand);

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
