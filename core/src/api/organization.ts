import { z } from 'zod';
import { ADMINS } from '../roles';
import { optionalTextField, nameField } from './fields';
import { monthlyRateField } from './loan-terms';
import { route } from './route';
import { seenOf } from './seen';

export const organizationSchema = z.object({
  id: z.string(),
  name: z.string(),
  country: z.string(),
  currency: z.string(),
  timezone: z.string(),
  planId: z.string(),
  /** For customers to call. */
  phone: z.string().nullable(),
  overdueRemindersOn: z.boolean(),
  bankName: z.string().nullable(),
  bankAccountNumber: z.string().nullable(),
  bankAccountName: z.string().nullable(),
  managersNeedAuthenticator: z.boolean(),
  savingsOn: z.boolean(),
  /** What members' pots are called. One with no name is hidden. */
  sharesName: z.string().nullable(),
  depositsName: z.string().nullable(),
  savingsName: z.string().nullable(),
  /** No new loan may cost more, whichever way its rate is given. */
  maxMonthlyRatePct: z.number(),
});
export type Organization = z.output<typeof organizationSchema>;

const potNameField = nameField('a name', 24).nullish();

export const organizationRoutes = {
  edit: route({
    method: 'PATCH',
    path: '/organization',
    summary: "Change the organization's name, its highest rate, or the bank details that customers pay into",
    roles: ADMINS,
    sensitive: true,
    body: z.object({
      name: nameField("the organization's name", 60).optional(),
      phone: optionalTextField(30),
      overdueRemindersOn: z.boolean().optional(),
      bankName: optionalTextField(100),
      bankAccountNumber: optionalTextField(40),
      bankAccountName: optionalTextField(100),
      maxMonthlyRatePct: monthlyRateField.optional(),
      managersNeedAuthenticator: z.boolean().optional(),
      savingsOn: z.boolean().optional(),
      sharesName: potNameField,
      depositsName: potNameField,
      savingsName: potNameField,
      seen: seenOf(organizationSchema, [
        'name',
        'phone',
        'overdueRemindersOn',
        'bankName',
        'bankAccountNumber',
        'bankAccountName',
        'maxMonthlyRatePct',
        'managersNeedAuthenticator',
        'savingsOn',
        'sharesName',
        'depositsName',
        'savingsName',
      ]),
    }),
    reply: organizationSchema,
  }),
};
