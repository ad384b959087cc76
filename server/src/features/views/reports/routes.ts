import { memberRoutes, reportRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { readEarnings, readTrialBalance } from './books';
import { portfolioCsv } from './csv';
import { readSavingsTotals } from './savings';
import { readPortfolio } from './service';

export const reportEndpoints: Endpoint[] = [
  endpoint(reportRoutes.portfolio, (context, { caller, query }) => readPortfolio(context, caller, query)),
  endpoint(reportRoutes.portfolioCsv, async (context, { caller, query, http }) => {
    const portfolio = await readPortfolio(context, caller, query);
    http.reply.header('content-disposition', `attachment; filename="portfolio-${portfolio.to}.csv"`);
    return portfolioCsv(portfolio, caller.organization.currency);
  }),
  endpoint(memberRoutes.totals, (context, { caller, query }) => readSavingsTotals(context, caller, query)),
  endpoint(reportRoutes.trialBalance, (context, { caller, query }) =>
    readTrialBalance(context, caller, query),
  ),
  endpoint(reportRoutes.earnings, (context, { caller, query }) => readEarnings(context, caller, query)),
];
