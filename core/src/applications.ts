import { hasRole, MANAGERS, type Role } from './roles';

export const PRODUCTS = ['cash_loan', 'credit_sale'] as const;
export type Product = (typeof PRODUCTS)[number];

export const PRODUCT_LABELS: Record<Product, string> = { cash_loan: 'Cash loan', credit_sale: 'Credit sale' };

export const APPLICATION_STATUSES = ['draft', 'submitted', 'approved', 'rejected', 'disbursed'] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

export const APPLICATION_STATUS_LABELS: Record<ApplicationStatus, string> = {
  draft: 'Draft',
  submitted: 'Submitted',
  approved: 'Approved',
  rejected: 'Rejected',
  disbursed: 'Disbursed',
};

/** The statuses from which each step can be taken. */
const APPLICATION_STEPS = {
  edit: ['draft', 'submitted', 'approved', 'rejected'],
  decide: ['submitted'],
  discard: ['draft'],
} satisfies Record<string, ApplicationStatus[]>;
export type ApplicationStep = keyof typeof APPLICATION_STEPS;

export function allowsStep(status: ApplicationStatus, step: ApplicationStep): boolean {
  return APPLICATION_STEPS[step].some((from) => from === status);
}

/** Why this person may not approve a submitted application, or null where they may. */
export function approverProblem(createdBy: string | null, person: { id: string; role: Role }): string | null {
  if (!hasRole(person.role, MANAGERS)) return 'A manager must approve';
  return createdBy === person.id ? 'Another manager must approve' : null;
}
