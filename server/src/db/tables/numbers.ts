export interface NumberTables {
  /** One lender's run of account or receipt numbers. */
  numberRuns: {
    orgId: string;
    kind: 'accounts' | 'payments';
    /** Added to each number in the run, so that no two lenders' rows share one. People never see it. */
    base: number;
    /** With the base. On PostgreSQL, a sequence carries on from it. */
    last: number;
  };
}
