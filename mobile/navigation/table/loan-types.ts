import { ADMINS, STAFF } from '@lending/core';
import { LendAgainScreen } from '@/screens/applications/ApplicationFormScreen';
import { LoanTypeScreen, NewLoanTypeScreen } from '@/screens/loan-types/LoanTypeFormScreens';
import { LoanTypesScreen } from '@/screens/loan-types/LoanTypesScreen';
import type { ScreenTable } from '../screen';

declare module '../screen' {
  interface ScreenParams {
    LoanTypes: undefined;
    NewLoanType: undefined;
    LoanType: { id: string };
    LendAgain: { id: string };
  }
}

export const loanTypesScreens: ScreenTable = {
  LoanTypes: { component: LoanTypesScreen, path: 'loan-types', roles: ADMINS },
  NewLoanType: { component: NewLoanTypeScreen, path: 'new-loan-type', roles: ADMINS },
  LoanType: { component: LoanTypeScreen, path: 'loan-types/:id', roles: ADMINS },
  LendAgain: { component: LendAgainScreen, path: 'applications/:id/again', roles: STAFF },
};
