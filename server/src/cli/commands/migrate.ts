import { Command } from 'commander';
import { existingDatabaseFile } from '../../db/folder';
import { readEnvironment } from '../environment';
import { dataOption } from '../options';
import { upgradeDatabase } from '../upgrade';

export const migrateCommand = new Command('migrate')
  .description("upgrade an earlier release's database, on SQLite after a backup; its servers must be stopped")
  .addOption(dataOption())
  .action(async ({ data: dataDir }: { data: string }) => {
    const { DATABASE_URL: databaseUrl } = readEnvironment();
    if (!databaseUrl) existingDatabaseFile(dataDir);
    if (!(await upgradeDatabase({ dataDir, databaseUrl }))) console.log('The database is up to date.');
  });
