import { readFile } from 'node:fs/promises';
import { requirePhone, type Organization } from '@lending/core';
import { Command } from 'commander';
import type { Context } from '../../context';
import { setProviders, showProviders } from '../../features/people/providers/service';
import { tryProviders } from '../../features/people/providers/trials';
import { withContext } from '../environment';
import { chooseOrganization, dataOption, organizationOption } from '../options';

interface Options {
  data: string;
  org?: string;
  phone?: string;
  despiteOpenTransfers?: boolean;
}

function withOrganization(
  { data, org }: Options,
  work: (context: Context, organization: Organization) => Promise<void>,
): Promise<void> {
  return withContext(data, async (context) => work(context, await chooseOrganization(context, org)));
}

async function set(file: string, options: Options): Promise<void> {
  const text = new TextDecoder().decode(await readFile(file));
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

function test(options: Options): Promise<void> {
  return withOrganization(options, async (context, organization) => {
    const phone = options.phone && requirePhone(options.phone, organization.country);
    for (const { subject, ok, outcome } of await tryProviders(context, organization, phone)) {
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
    subcommand('test', 'try each provider, moving no money')
      .option('--phone <number>', 'also ask for charges for this number, and send it an SMS')
      .action(test),
  );
