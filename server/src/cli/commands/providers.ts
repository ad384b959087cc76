import { readFile } from 'node:fs/promises';
import { parseAmount, requirePhone, type Organization } from '@lending/core';
import { Command } from 'commander';
import type { Context } from '../../context';
import { setProviders, showProviders } from '../../features/people/providers/service';
import { type TrialOptions, tryProviders } from '../../features/people/providers/trials';
import { withContext } from '../environment';
import { chooseOrganization, dataOption, organizationOption } from '../options';

interface Options {
  data: string;
  org?: string;
  despiteOpenTransfers?: boolean;
}

interface TestOptions extends Options {
  file?: string;
  phone?: string;
  moveMoney?: string;
  wait: string;
  nationalId: string;
}

const readText = async (file: string): Promise<string> => new TextDecoder().decode(await readFile(file));

function withOrganization(
  { data, org }: Options,
  work: (context: Context, organization: Organization) => Promise<void>,
): Promise<void> {
  return withContext(data, async (context) => work(context, await chooseOrganization(context, org)));
}

async function set(file: string, options: Options): Promise<void> {
  const text = await readText(file);
  await withOrganization(options, async (context, organization) => {
    await setProviders(context, organization, text, options);
    console.log(
      `Saved for ${organization.name}, and in use at once. Try them with \`lending providers test\`.`,
    );
  });
}

function show(options: Options): Promise<void> {
  return withOrganization(options, async (context, organization) => {
    console.log(await showProviders(context, organization));
  });
}

function spendingOf(
  { moveMoney, phone, wait, nationalId }: TestOptions,
  currency: string,
): TrialOptions['spend'] {
  if (moveMoney === undefined) return undefined;
  if (!phone) throw new Error('--move-money needs --phone, the number of your own wallet');
  const amount = parseAmount(moveMoney, currency);
  if (!amount.ok || amount.value === 0) throw new Error('--move-money needs an amount above 0');
  if (!/^\d{1,5}$/.test(wait)) throw new Error('--wait needs a whole number of seconds');
  return { amount: amount.value, waitMs: Number(wait) * 1000, nationalId };
}

function test(options: TestOptions): Promise<void> {
  return withOrganization(options, async (context, organization) => {
    const phone = options.phone && requirePhone(options.phone, organization.country);
    const spend = spendingOf(options, organization.currency);
    const fileText = options.file === undefined ? undefined : await readText(options.file);
    for await (const { subject, ok, outcome } of tryProviders(context, organization, {
      fileText,
      phone,
      spend,
    })) {
      console.log(`${subject}: ${ok ? '' : 'FAILED. '}${outcome}`);
      if (!ok) process.exitCode = 1;
    }
  });
}

function subcommand(name: string, description: string): Command {
  return new Command(name).description(description).addOption(dataOption()).addOption(organizationOption());
}

export const providersCommand = new Command('providers')
  .description("connect an organization's gateway and check provider")
  .addCommand(
    subcommand('set', 'save the settings in a JSON file')
      .argument('<file>')
      .option('--despite-open-transfers', 'change the gateway while payments or payouts are open at it')
      .action(set),
  )
  .addCommand(subcommand('show', 'print the settings, without their secrets').action(show))
  .addCommand(
    subcommand('test', 'try each provider; no money moves without --move-money')
      .option('--file <file>', "try the settings in this file, such as a sandbox's, without saving them")
      .option('--phone <number>', 'also ask for charges for this number, and send it an SMS')
      .option(
        '--move-money <amount>',
        'take this from that wallet, reverse it, pay it out up to twice, and run a check',
      )
      .option('--wait <seconds>', 'how long each of those steps may take', '180')
      .option('--national-id <id>', 'the made-up or sandbox ID to check', 'TEST0000000000')
      .action(test),
  );
