import type { Endpoint } from '../http/endpoint';
import { accountEndpoints } from './accounts/routes';
import { cashCountEndpoints } from './cash-counts/routes';
import { defaultEndpoints } from './defaults/routes';
import { offlineCopyEndpoints } from './offline-copy/routes';
import { paymentEndpoints } from './payments/routes';
import { refusedCashEndpoints } from './refused-cash/routes';
import { auditEndpoints } from './audit/routes';
import { phoneChangeEndpoints } from './phone-change/routes';
import { setupEndpoints } from './setup/routes';
import { staffEndpoints } from './staff/routes';
import { authEndpoints } from './auth/routes';
import { branchEndpoints } from './branches/routes';
import { collectionEndpoints } from './collections/routes';
import { importEndpoints } from './imports/routes';
import { homeEndpoints } from './home/routes';
import { organizationEndpoints } from './organization/routes';
import { reportEndpoints } from './reports/routes';
import { applicationEndpoints } from './applications/routes';
import { clientEndpoints } from './clients/routes';
import { meEndpoints } from './me/routes';
import { payoutEndpoints } from './payouts/routes';
import { transferEndpoints } from './transfers/routes';
import { smsEndpoints } from './sms/routes';
import { checkoutEndpoints } from './checkout/routes';
import { paymentRequestEndpoints } from './payment-requests/routes';
import { heldMoneyEndpoints } from './held-money/routes';
import { attentionEndpoints } from './attention/routes';
import { checkEndpoints } from './checks/routes';
import { planEndpoints } from './plan/routes';
import { collateralEndpoints } from './collateral/routes';

/** Every feature's routes. */
export const endpoints: Endpoint[] = [
  ...collateralEndpoints,
  ...planEndpoints,
  ...checkEndpoints,
  ...heldMoneyEndpoints,
  ...paymentRequestEndpoints,
  ...checkoutEndpoints,
  ...transferEndpoints,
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
  ...cashCountEndpoints,
  ...refusedCashEndpoints,
  ...applicationEndpoints,
  ...clientEndpoints,
  ...collectionEndpoints,
  ...importEndpoints,
  ...homeEndpoints,
  ...organizationEndpoints,
  ...reportEndpoints,
  ...meEndpoints,
  ...attentionEndpoints,
  ...smsEndpoints,
  ...payoutEndpoints,
];
