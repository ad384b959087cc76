import { type Portfolio, REPORT_FIGURES, type ReportFigures, toMajor } from '@lending/core';
import { stringify } from 'csv-stringify/sync';

const { disbursed, collected, outstanding, principal, par30Pct, defaultRatePct } = REPORT_FIGURES;

/** One row for each branch, then their total. */
export function portfolioCsv(portfolio: Portfolio, currency: string): string {
  // A number, not text, so that a negative amount is not taken for a formula and escaped.
  const major = (amount: number): number => Number(toMajor(amount, currency));
  const row = (name: string, figures: ReportFigures): unknown[] => [
    name,
    portfolio.from,
    portfolio.to,
    currency,
    major(figures.disbursed),
    major(figures.collected),
    major(figures.outstanding),
    figures.par30Pct ?? '–',
    figures.defaultRatePct ?? '–',
    figures.openCount,
    figures.defaultedCount,
    major(figures.principalOutstanding),
  ];
  const header = ['Branch', 'From', 'To', 'Currency', disbursed.label, collected.label, outstanding.label];
  return stringify(
    [
      [
        ...header,
        `${par30Pct.label} %`,
        `${defaultRatePct.label} %`,
        'Open accounts',
        'Defaulted accounts',
        principal.label,
      ],
      ...portfolio.branches.map((branch) => row(branch.name, branch)),
      row('Total', portfolio),
    ],
    { bom: true, escape_formulas: true, record_delimiter: 'windows' },
  );
}
