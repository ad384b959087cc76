import { Command } from 'commander';
import manifest from '../../../package.json';
import { addOrganizationCommand, recoverAdminCommand } from './commands/access';
import { messagesCommand } from './commands/messages';
import { afterRestoreCommand, backupCommand, restoreCommand } from './commands/backup';
import { demoCommand } from './commands/demo';
import { doctorCommand } from './commands/doctor';
import { importCommand, importTemplateCommand } from './commands/import';
import { migrateCommand } from './commands/migrate';
import { moveToPostgresCommand } from './commands/move-to-postgres';
import { providersCommand } from './commands/providers';
import { serveCommand } from './commands/serve';
import { setPlanCommand } from './commands/set-plan';
import { verifyCommand } from './commands/verify';
import { explain } from './explain';

// Whatever a command writes is for its owner alone.
process.umask(0o077);

const program = new Command('lending').description(manifest.description).version(manifest.version);
program.addCommand(serveCommand);
program.addCommand(demoCommand);
program.addCommand(addOrganizationCommand);
program.addCommand(recoverAdminCommand);
program.addCommand(messagesCommand);
program.addCommand(importCommand);
program.addCommand(importTemplateCommand);
program.addCommand(verifyCommand);
program.addCommand(doctorCommand);
program.addCommand(setPlanCommand);
program.addCommand(backupCommand);
program.addCommand(restoreCommand);
program.addCommand(afterRestoreCommand);
program.addCommand(migrateCommand);
program.addCommand(moveToPostgresCommand);
program.addCommand(providersCommand);

program.parseAsync().catch((error: Error) => {
  console.error(explain(error));
  process.exit(1);
});
