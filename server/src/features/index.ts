import type { Endpoint } from '../http/endpoint';
import { accountEndpoints } from './books/accounts/routes';
import { cashCountEndpoints } from './operations/cash-counts/routes';
import { defaultEndpoints } from './operations/defaults/routes';
import { offlineCopyEndpoints } from './views/offline-copy/routes';
import { paymentEndpoints } from './operations/payments/routes';
import { refusedCashEndpoints } from './operations/refused-cash/routes';
import { auditEndpoints } from './base/audit/routes';
import { phoneChangeEndpoints } from './operations/phone-change/routes';
import { setupEndpoints } from './operations/setup/routes';
import { staffEndpoints } from './people/staff/routes';
import { authEndpoints } from './people/access/routes';
import { branchEndpoints } from './people/branches/routes';
import { collectionEndpoints } from './views/collections/routes';
import { importEndpoints } from './operations/imports/routes';
import { homeEndpoints } from './views/home/routes';
import { serverStatusEndpoints } from './views/health/routes';
import { organizationEndpoints } from './people/organization/routes';
import { bookEntryEndpoints } from './operations/book-entries/routes';
import { provisionEndpoints } from './operations/provisions/routes';
import { exportEndpoints } from './views/exports/routes';
import { closingEndpoints } from './operations/closing/routes';
import { reportEndpoints } from './views/reports/routes';
import { applicationEndpoints } from './operations/applications/routes';
import { clientEndpoints } from './people/clients/routes';
import { meEndpoints } from './people/me/routes';
import { payoutEndpoints } from './operations/payouts/routes';
import { transferEndpoints } from './base/transfers/routes';
import { transferHandlers } from './transfer-handlers';
import { smsEndpoints } from './base/sms/routes';
import { checkoutEndpoints } from './operations/checkout/routes';
import { paymentRequestEndpoints } from './operations/payment-requests/routes';
import { heldMoneyEndpoints } from './operations/held-money/routes';
import { attentionEndpoints } from './views/attention/routes';
import { approvalEndpoints } from './operations/approvals/routes';
import { checkEndpoints } from './people/checks/routes';
import { applicationReviewEndpoints } from './views/application-review/routes';
import { clientEditEndpoints } from './operations/client-edits/routes';
import { clientPageEndpoints } from './views/client-page/routes';
import { planEndpoints } from './people/plan/routes';
import { collateralEndpoints } from './operations/collateral/routes';
import { loanTypeEndpoints } from './operations/loan-types/routes';
import { memberEndpoints } from './operations/members/routes';
import { portfolioEndpoints } from './people/portfolios/routes';
import { loanChangeEndpoints } from './operations/loan-changes/routes';
import { paperEndpoints } from './operations/papers/routes';
import { paperViewEndpoints } from './views/papers/routes';
import { spreadsheetEndpoints } from './base/spreadsheets/routes';
import { paymentBatchEndpoints } from './operations/payment-batches/routes';
import { providerStatementEndpoints } from './operations/provider-statements/routes';
import { unmatchedMoneyEndpoints } from './operations/unmatched-money/routes';
import { noteEndpoints } from './operations/notes/routes';
import { payCodeEndpoints } from './people/pay-codes/routes';
import { messageEndpoints } from './views/messages/routes';
import { coverEndpoints } from './operations/cover/routes';
import { memberReturnEndpoints } from './operations/member-returns/routes';

/** Every feature's routes. */
export const endpoints: Endpoint[] = [
  ...collateralEndpoints,
  ...coverEndpoints,
  ...memberReturnEndpoints,
  ...paperEndpoints,
  ...paperViewEndpoints,
  ...planEndpoints,
  ...portfolioEndpoints,
  ...noteEndpoints,
  ...payCodeEndpoints,
  ...messageEndpoints,
  ...loanTypeEndpoints,
  ...checkEndpoints,
  ...approvalEndpoints,
  ...heldMoneyEndpoints,
  ...paymentRequestEndpoints,
  ...checkoutEndpoints,
  ...transferEndpoints(transferHandlers),
  ...authEndpoints,
  ...phoneChangeEndpoints,
  ...setupEndpoints,
  ...staffEndpoints,
  ...auditEndpoints,
  ...branchEndpoints,
  ...accountEndpoints,
  ...paymentEndpoints,
  ...offlineCopyEndpoints,
  ...defaultEndpoints,
  ...loanChangeEndpoints,
  ...cashCountEndpoints,
  ...refusedCashEndpoints,
  ...applicationEndpoints,
  ...applicationReviewEndpoints,
  ...clientEndpoints,
  ...clientEditEndpoints,
  ...clientPageEndpoints,
  ...collectionEndpoints,
  ...importEndpoints,
  ...spreadsheetEndpoints,
  ...providerStatementEndpoints,
  ...unmatchedMoneyEndpoints,
  ...paymentBatchEndpoints,
  ...homeEndpoints,
  ...serverStatusEndpoints,
  ...organizationEndpoints,
  ...reportEndpoints,
  ...closingEndpoints,
  ...bookEntryEndpoints,
  ...provisionEndpoints,
  ...exportEndpoints,
  ...meEndpoints,
  ...attentionEndpoints,
  ...smsEndpoints,
  ...payoutEndpoints,
  ...memberEndpoints,
];
