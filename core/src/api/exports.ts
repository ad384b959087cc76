import type { Day } from '../calendar';
import { MANAGERS } from '../roles';
import { reportRangeSchema } from './reports';
import type { Route } from './route';

export const EXPORTS = {
  loans: {
    label: 'Loans',
    definition: 'Each loan as it stood on the last day. Those that ended before the first day are left out.',
  },
  transactions: {
    label: 'Transactions',
    definition: 'Each entry of the period, with its receipt and its split.',
  },
  clients: {
    label: 'Clients',
    definition: 'Each client who was registered by the last day, with their present details.',
  },
  journal: { label: 'Journal', definition: 'Each debit and credit of the period.' },
} as const;
export type ExportSubject = keyof typeof EXPORTS;
export const EXPORT_SUBJECTS = Object.keys(EXPORTS) as ExportSubject[];

const MEDIA_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv; charset=utf-8',
} as const;
export type ExportFormat = keyof typeof MEDIA_TYPES;
export const EXPORT_FORMATS = Object.keys(MEDIA_TYPES) as ExportFormat[];

export interface ExportRoute extends Pick<Route, 'path' | 'summary'> {
  method: 'GET';
  roles: typeof MANAGERS;
  query: typeof reportRangeSchema;
  reply: string;
}

export function exportRouteOf(subject: ExportSubject, format: ExportFormat): ExportRoute {
  return {
    method: 'GET',
    path: `/exports/${subject}.${format}`,
    summary: EXPORTS[subject].definition,
    roles: MANAGERS,
    query: reportRangeSchema,
    reply: MEDIA_TYPES[format],
  };
}

/** Such as "loans-kampala-2027-01-01-to-2027-01-31.xlsx". */
export function exportNameOf(
  subject: ExportSubject | 'portfolio',
  format: ExportFormat,
  { branchName, from, to }: { branchName?: string; from?: Day | null; to: Day },
): string {
  const words = branchName?.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu);
  const branch =
    branchName === undefined ? 'all-branches' : [...(words?.join('-') ?? 'branch')].slice(0, 40).join('');
  const days = subject === 'clients' || !from ? `to-${to}` : `${from}-to-${to}`;
  return `${subject}-${branch}-${days}.${format}`;
}
