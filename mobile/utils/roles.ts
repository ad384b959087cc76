import type { Role } from '@lending/core';

export const ROLE_LABELS: Record<Role, string> = {
  customer: 'Customer',
  officer: 'Loan officer',
  manager: 'Manager',
  admin: 'Administrator',
};
