import { readFile, stat } from 'node:fs/promises';
import { formatMoney, IMPORT_LIMITS, type ImportResult, POTS } from '@lending/core';
import { Command } from 'commander';
import { automatic } from '../../caller';
import { importFile } from '../../features/operations/imports/service';
import { templateCsv } from '../../features/operations/imports/template';
import { withContext } from '../environment';
import { chooseOrganization, dataOption, organizationOption } from '../options';

interface Options {
  data: string;
  org?: string;
  dryRun?: true;
  keepBalances?: boolean;
  columns?: string;
}

function report(result: ImportResult, currency: string): string[] {
  const { accepted, alreadyImported, rejected, differing, members, pots } = result;
  const money = (amount: number): string => formatMoney(amount, currency);
  return [
    ...rejected.map(({ row, message }) => `Row ${row}: ${message}`),
    ...result.notes,
    ...(differing.kept && differing.rows > 0
      ? [`Balances kept: ${money(differing.penalties)} as penalties, and ${money(differing.waivers)} waived.`]
      : []),
    ...(members > 0
      ? [`Members: ${members}, with ${POTS.map((pot) => `${money(pots[pot])} in ${pot}`).join(', ')}.`]
      : []),
    ...result.branches.map(
      (branch) => `${branch.name}: ${branch.accepted}, with a balance of ${money(branch.balance)}`,
    ),
    `${accepted} ${result.dryRun ? 'can be imported' : 'imported'}, with a balance of ${money(result.totalBalance)}. ` +
      `${alreadyImported} already imported. ${rejected.length} rejected.`,
    ...(result.dryRun ? ['This was a dry run. Nothing was stored.'] : []),
  ];
}

function showProgress(done: number, total: number): void {
  if (process.stderr.isTTY) process.stderr.write(`${done} of ${total} rows\r`);
}

async function importFrom(
  path: string,
  { data, org, dryRun, keepBalances, columns }: Options,
): Promise<void> {
  if ((await stat(path)).size > IMPORT_LIMITS.fileMb * 2 ** 20) {
    throw new Error(`This file is over ${IMPORT_LIMITS.fileMb} MB. Use a smaller one.`);
  }
  await withContext(data, async (context) => {
    const organization = await chooseOrganization(context, org);
    const options = { dryRun: Boolean(dryRun), keepBalances, onProgress: showProgress };
    const result = await importFile(
      context,
      automatic(organization),
      { bytes: await readFile(path), columns },
      options,
    );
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
  .option('--columns <json>', 'which heading is each of our columns: {"Principal": "Cash given"}')
  .option('--keep-balances', 'keep a balance that differs from its terms, as a penalty or a waiver')
  .option('--no-keep-balances', 'reject such a row')
  .addOption(organizationOption())
  .addOption(dataOption())
  .action(importFrom);

export const importTemplateCommand = new Command('import-template')
  .description('print an empty loan book as CSV')
  .action(() => void process.stdout.write(templateCsv()));
