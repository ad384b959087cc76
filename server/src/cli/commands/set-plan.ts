import { formatMoney, parseAmount, textField } from '@lending/core';
import { Command, InvalidArgumentError } from 'commander';
import { automatic } from '../../caller';
import type { Context } from '../../context';
import { getPlan, setPlan } from '../../features/people/plan/service';
import { withContext } from '../environment';
import { chooseOrganization, dataOption, organizationOption } from '../options';

interface PlanOptions {
  data: string;
  org?: string;
  name?: string;
  included?: number;
  fee?: string;
  limit?: number;
}

function readName(text: string): string {
  const { data, error } = textField('a name', { max: 100 }).safeParse(text);
  if (error) throw new InvalidArgumentError(`${error.issues[0]?.message}.`);
  return data;
}

function readCount(text: string): number {
  if (!/^\d{1,9}$/.test(text)) throw new InvalidArgumentError('Use a whole number of 0 or more.');
  return Number(text);
}

async function changePlan(context: Context, { org, name, included, fee, limit }: PlanOptions): Promise<void> {
  const organization = await chooseOrganization(context, org);
  const { currency } = organization;
  const amount = fee === undefined ? undefined : parseAmount(fee, currency);
  if (amount?.ok === false) throw new Error(`--fee: ${amount.message}`);
  const author = automatic(organization);
  await setPlan(context, author, {
    name,
    includedChecksPerMonth: included,
    extraCheckFee: amount?.value,
    checkLimitPerMonth: limit,
  });
  const plan = await getPlan(context, author);
  console.log(
    `${organization.name} is on ${plan.name}: ${plan.includedChecksPerMonth} included checks a month, ` +
      `${formatMoney(plan.extraCheckFee, currency)} for each extra one, and a limit of ${plan.checkLimitPerMonth}.`,
  );
}

export const setPlanCommand = new Command('set-plan')
  .description("change an organization's plan, and show it; what is left out stays as it is")
  .option('--name <name>', "the plan's name", readName)
  .option('--included <count>', 'checks a month that carry no fee', readCount)
  .option('--fee <amount>', 'the price of each further check, in major units')
  .option('--limit <count>', 'the most checks in a month', readCount)
  .addOption(organizationOption())
  .addOption(dataOption())
  .action((options: PlanOptions) => withContext(options.data, (context) => changePlan(context, options)));
