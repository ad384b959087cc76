import { readFile, stat } from 'node:fs/promises';
import { formatMoney, IMPORT_LIMITS, type ImportResult } from '@lending/core';
import { Command } from 'commander';
import { automatic } from '../../caller';
import { importLoans } from '../../features/operations/imports/service';
import { templateCsv } from '../../features/operations/imports/template';
import { withContext } from '../environment';
import { chooseOrganization, dataOption, organizationOption } from '../options';

interface Options {
  data: string;
  org?: string;
  dryRun?: true;
}

function report(result: ImportResult, currency: string): string[] {
  const { accepted, alreadyImported, rejected } = result;
  return [
    ...rejected.map(({ row, message }) => `Row ${row}: ${message}`),
    ...result.notes,
    ...result.branches.map(
      (branch) =>
        `${branch.name}: ${branch.accepted}, with a balance of ${formatMoney(branch.balance, currency)}`,
    ),
    `${accepted} ${result.dryRun ? 'can be imported' : 'imported'}, with a balance of ${formatMoney(result.totalBalance, currency)}. ` +
      `${alreadyImported} already imported. ${rejected.length} rejected.`,
    ...(result.dryRun ? ['This was a dry run. Nothing was stored.'] : []),
  ];
}

function showProgress(done: number, total: number): void {
  if (process.stderr.isTTY) process.stderr.write(`${done} of ${total} rows\r`);
}

async function importFile(path: string, { data, org, dryRun }: Options): Promise<void> {
  if ((await stat(path)).size > IMPORT_LIMITS.fileMb * 2 ** 20) {
    throw new Error(`This file is over ${IMPORT_LIMITS.fileMb} MB. Use a smaller one.`);
  }
  await withContext(data, async (context) => {
    const organization = await chooseOrganization(context, org);
    const options = { dryRun: Boolean(dryRun), onProgress: showProgress };
    const result = await importLoans(context, automatic(organization), await readFile(path), options);
    // A cell's text must not be able to steer the terminal.
    console.log(
      report(result, organization.currency)
        .map((line) => line.replace(/\p{Cc}/gu, ' '))
        .join('\n'),
    );
    if (result.rejected.length > 0) process.exitCode = 2;
  });
}

export const importCommand = new Command('import')
  .description('bring in a loan book; exits with 2 if some rows were rejected')
  .argument('<file>', 'a .csv or .xlsx file')
  .option('--dry-run', 'check the file and store nothing')
  .addOption(organizationOption())
  .addOption(dataOption())
  .action(importFile);

export const importTemplateCommand = new Command('import-template')
  .description('print an empty loan book as CSV')
  .action(() => void process.stdout.write(templateCsv()));
