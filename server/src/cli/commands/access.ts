import { newOrganizationSchema, SETUP_CODE_HOURS, type SetupCode } from '@lending/core';
import { Command } from 'commander';
import type { Context } from '../../context';
import { claimDatabase } from '../../db/purpose';
import { addOrganization } from '../../features/operations/setup/found';
import { recoverAdmin } from '../../features/people/staff/recover';
import { withContext } from '../environment';
import { chooseOrganization, dataOption, organizationOption } from '../options';

function printSetupCode(
  { sms }: Context,
  { name, phone, setupCode }: SetupCode & { name: string; phone: string },
): void {
  console.log(`Setup code for ${name}: ${setupCode}`);
  console.log(
    `It works once, for ${SETUP_CODE_HOURS} hours. In the app, choose "First time or forgot password"`,
  );
  console.log(`and enter it with the number ${phone}, which then gets a code by SMS.`);
  if (!sms) console.log('If the server has no SMS sender, read that code with `lending messages`.');
}

export const recoverAdminCommand = new Command('recover-admin')
  .description('unlock an administrator and print a setup code for a new password')
  .addOption(dataOption())
  .addOption(organizationOption())
  .option('--phone <number>', 'the administrator, where there are several')
  .option('--new-phone <number>', 'their new number, if the old one is lost')
  .action((options: { data: string; org?: string; phone?: string; newPhone?: string }) =>
    withContext(options.data, async (context) => {
      const organization = await chooseOrganization(context, options.org);
      printSetupCode(context, await recoverAdmin(context, organization, options));
    }),
  );

export const addOrganizationCommand = new Command('add-organization')
  .description("add a lender with its first branch, and print its administrator's setup code")
  .addOption(dataOption())
  .requiredOption('--name <name>', "the organization's name")
  .requiredOption('--country <code>', 'such as UG')
  .requiredOption('--currency <code>', 'such as UGX')
  .requiredOption('--timezone <zone>', 'such as Africa/Kampala')
  .requiredOption('--admin-name <name>', "the administrator's full name")
  .requiredOption('--admin-phone <number>', "the administrator's phone number")
  .option('--branch-name <name>', "the first branch's name", 'Head office')
  .option('--branch-code <code>', "the first branch's code", 'HQ')
  .action(async (options: Record<'data' | 'name' | 'adminName' | 'adminPhone', string>) => {
    const { name: organizationName, adminName: name, adminPhone: phone } = options;
    const typed = newOrganizationSchema.safeParse({ ...options, organizationName, name, phone });
    if (!typed.success) throw new Error(typed.error.issues.map(({ message }) => message).join('; '));
    await withContext(options.data, async (context) => {
      await claimDatabase(context.store, 'live');
      const code = await addOrganization(context, typed.data);
      console.log(`Added ${organizationName}.`);
      printSetupCode(context, { ...code, name, phone });
    });
  });
