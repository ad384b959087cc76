import type { Endpoint } from '../http/endpoint';
import { branchEndpoints } from './branches/routes';
import { healthEndpoints } from './health/routes';
import { meEndpoints } from './me/routes';
import { payoutEndpoints } from './payouts/routes';

/** Every route that the server answers. */
export const endpoints: Endpoint[] = [
  ...branchEndpoints,
  ...healthEndpoints,
  ...meEndpoints,
  ...payoutEndpoints,
];
