import { addMonths, type Day } from './calendar';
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
  turnDown: ['submitted', 'approved'],
  discard: ['draft'],
} satisfies Record<string, ApplicationStatus[]>;
export type ApplicationStep = keyof typeof APPLICATION_STEPS;

export function allowsStep(status: ApplicationStatus, step: ApplicationStep): boolean {
  return APPLICATION_STEPS[step].some((from) => from === status);
}

export interface Makers {
  createdBy: string | null;
  /** A manager whose application an officer has since changed, where another manager is there to approve it. */
  takenOverFrom?: string | null;
}

/** Why this person may not approve a submitted application, or null where they may. */
export function approverProblem(makers: Makers, person: { id: string; role: Role }): string | null {
  if (!hasRole(person.role, MANAGERS)) return 'A manager must approve';
  return [makers.createdBy, makers.takenOverFrom].includes(person.id) ? 'Another manager must approve' : null;
}

const ADULT_YEARS = 18;

/** Why someone born on this day may not borrow, or null where they may. */
export function applicantProblem(dob: Day, today: Day): string | null {
  if (addMonths(dob, ADULT_YEARS * 12) <= today) return null;
  return `This client is under ${ADULT_YEARS}, so cannot apply. If the date of birth is wrong, edit the client.`;
}
