import { arrearsRoutes, exportNameOf, memberRoutes, reportListRoutes, reportRoutes } from '@lending/core';
import { attachAs } from '../../../http/attachment';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { readAgeing } from './ageing';
import { readBalanceSheet, readEarnings, readIncomeAndCosts, readTrialBalance } from './books';
import { portfolioCsv } from './csv';
import { listReportEntries } from './entries';
import { listReportInstalments } from './instalments';
import { listReportLoans } from './loans';
import { readSavingsTotals } from './savings';
import { readPortfolio } from './service';
import { readComing, readSlipping } from './slipping';

export const reportEndpoints: Endpoint[] = [
  endpoint(reportRoutes.portfolio, (context, { caller, query }) => readPortfolio(context, caller, query)),
  endpoint(reportRoutes.portfolioCsv, async (context, { caller, query, http }) => {
    const portfolio = await readPortfolio(context, caller, query);
    const branchName = portfolio.branches.find(({ id }) => id === query.branchId)?.name;
    attachAs(http.reply, exportNameOf('portfolio', 'csv', { ...portfolio, branchName }));
    return portfolioCsv(portfolio, caller.organization.currency);
  }),
  endpoint(reportRoutes.trialBalance, (context, { caller, query }) =>
    readTrialBalance(context, caller, query),
  ),
  endpoint(reportRoutes.earnings, (context, { caller, query }) => readEarnings(context, caller, query)),
  endpoint(reportRoutes.incomeAndCosts, (context, { caller, query }) =>
    readIncomeAndCosts(context, caller, query),
  ),
  endpoint(reportRoutes.balanceSheet, (context, { caller, query }) =>
    readBalanceSheet(context, caller, query),
  ),
  endpoint(memberRoutes.totals, (context, { caller, query }) => readSavingsTotals(context, caller, query)),
  endpoint(arrearsRoutes.ageing, (context, { caller, query }) => readAgeing(context, caller, query)),
  endpoint(arrearsRoutes.slipping, (context, { caller, query }) => readSlipping(context, caller, query)),
  endpoint(arrearsRoutes.coming, (context, { caller, query }) => readComing(context, caller, query)),
  endpoint(reportListRoutes.entries, (context, { caller, query }) =>
    listReportEntries(context, caller, query),
  ),
  endpoint(reportListRoutes.loans, (context, { caller, query }) => listReportLoans(context, caller, query)),
  endpoint(reportListRoutes.instalments, (context, { caller, query }) =>
    listReportInstalments(context, caller, query),
  ),
];
