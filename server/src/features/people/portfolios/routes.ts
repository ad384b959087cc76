import { portfolioRoutes } from '@lending/core';
import { makeChange } from '../../../change';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { addGroup, renameGroup } from './groups';
import { listPortfolios } from './queries';

export const portfolioEndpoints: Endpoint[] = [
  endpoint(portfolioRoutes.list, ({ store }, { caller }) => listPortfolios(store.reader, caller.scope)),
  endpoint(portfolioRoutes.addGroup, (context, { caller, body }) =>
    makeChange(context, caller, (change) => addGroup(change, body.name)),
  ),
  endpoint(portfolioRoutes.renameGroup, (context, { caller, params, body }) =>
    makeChange(context, caller, (change) => renameGroup(change, params.id, body)),
  ),
];
