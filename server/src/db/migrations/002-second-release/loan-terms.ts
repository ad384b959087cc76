import type { Ddl } from '../../ddl';

/** The defaults are the first release's only loan: flat, monthly, and with no fee. */
const TYPE_TERMS = {
  frequency: "text default 'monthly'",
  skipWeekdays: 'text?',
  method: "text default 'flat'",
  termRatePct: 'real?',
  roundTo: 'int?',
  feePct: 'real?',
  feeFlat: 'int?',
  penaltyPct: 'real?',
  penaltyGraceDays: 'int?',
  rebate: 'bool default false',
  savingsMultiple: 'real?',
};

const LOAN_TERMS = {
  ...TYPE_TERMS,
  instalmentCount: 'int?',
  instalmentAmount: 'int?',
  firstDueOn: 'text?',
  feeAmount: 'int default 0',
  deposit: 'int default 0',
};

export async function addLoanTerms({ table, addColumns, index }: Ddl): Promise<void> {
  await table('loanTypes', {
    id: 'text primary key',
    orgId: 'text references organizations (id)',
    name: 'text',
    product: 'text',
    ...TYPE_TERMS,
    monthlyRatePct: 'real?',
    minPrincipal: 'int?',
    maxPrincipal: 'int?',
    minInstalments: 'int?',
    maxInstalments: 'int?',
    minRatePct: 'real?',
    maxRatePct: 'real?',
    active: 'bool',
  });
  await index('loanTypes', ['orgId', 'name'], { unique: true });
  await addColumns('organizations', { maxMonthlyRatePct: 'real default 30' });
  await addColumns('accounts', LOAN_TERMS);
  await addColumns('applications', {
    ...LOAN_TERMS,
    loanTypeId: 'text?',
    serialNumber: 'text?',
    serialKey: 'text?',
  });
  await index('applications', ['orgId', 'serialKey'], { where: '"serialKey" is not null' });
}
