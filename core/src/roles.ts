export const MANAGERS = ['manager', 'admin'] as const;
export const STAFF = ['officer', ...MANAGERS] as const;
export const EVERYONE = ['customer', ...STAFF] as const;
export const ADMINS = ['admin'] as const;
export const CUSTOMERS = ['customer'] as const;

export type StaffRole = (typeof STAFF)[number];
export type Role = (typeof EVERYONE)[number];

export function hasRole(role: Role, roles: readonly Role[]): boolean {
  return roles.includes(role);
}
