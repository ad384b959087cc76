import type { CopiedAccount } from '@lending/core';

export const COPIED_ACCOUNT: CopiedAccount = {
  number: 1,
  id: 'account-1',
  clientName: 'Sarah Namubiru',
  clientPhone: '+256772000001',
  nationalIdEnd: '01AB',
  branchId: 'branch-1',
  product: 'cash_loan',
  status: 'active',
  principal: 1_000_000,
  termMonths: 4,
  monthlyRatePct: 5,
  balance: 1_200_000,
  disbursedOn: '2027-02-01',
  bookedOn: '2027-02-01',
  oldestUnpaidDue: '2027-03-01',
  loanNo: null,
};
