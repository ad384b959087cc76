import { z } from 'zod';
import { ADMINS } from '../roles';
import { route } from './route';

export const CHECKLIST_STEPS = ['staff', 'sms', 'payments', 'loanTypes', 'import'] as const;
export type ChecklistStep = (typeof CHECKLIST_STEPS)[number];

const stepField = z.enum(CHECKLIST_STEPS, { error: 'Choose a step' });
const checklistSchema = z.object({ stepsLeft: z.array(stepField) });
export type Checklist = z.output<typeof checklistSchema>;

export const checklistRoutes = {
  get: route({
    method: 'GET',
    path: '/checklist',
    summary: 'What a new lender has yet to set up',
    roles: ADMINS,
    reply: checklistSchema,
  }),
  skip: route({
    method: 'POST',
    path: '/checklist/skip',
    summary: 'Take a step that this lender does not need off the list',
    roles: ADMINS,
    body: z.object({ step: stepField }),
    reply: checklistSchema,
  }),
};
