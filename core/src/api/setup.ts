import { z } from 'zod';
import { newPasswordField, signedInSchema } from './auth';
import { branchFields } from './branches';
import { emailField, phoneField, nameField, textField } from './fields';
import { route } from './route';

export const newOrganizationSchema = z.object({
  organizationName: nameField("the organization's name", 60),
  country: textField('a country', { max: 60 }).toUpperCase(),
  currency: textField('a currency', { max: 60 }).toUpperCase(),
  timezone: textField('a time zone', { max: 60 }),
  branchName: branchFields.shape.name,
  branchCode: branchFields.shape.code,
  name: nameField("the administrator's full name", 100),
  phone: phoneField,
  email: emailField,
});
export type NewOrganization = z.output<typeof newOrganizationSchema>;

const token = textField("the set-up link's token", { max: 100 });
const choice = z.object({ code: z.string(), name: z.string() });

const setupChoicesSchema = z.object({
  countries: z.array(choice.extend({ currency: z.string().nullable(), timezone: z.string().nullable() })),
  currencies: z.array(choice),
  timezones: z.array(z.string()),
});
export type SetupChoices = z.output<typeof setupChoicesSchema>;

export const setupRoutes = {
  choices: route({
    method: 'GET',
    path: '/setup',
    summary: 'The countries, currencies and time zones on offer, while the set-up link is good',
    roles: 'public',
    query: z.object({ token }),
    reply: setupChoicesSchema,
  }),
  complete: route({
    method: 'POST',
    path: '/setup',
    summary: 'Create the first organization, branch and administrator, and sign them in',
    roles: 'public',
    body: newOrganizationSchema.extend({ token, password: newPasswordField }),
    reply: signedInSchema,
  }),
};
