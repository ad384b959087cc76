import { PAR_DAYS } from './arrears';

/** What the screens and the exports say about each figure that is not one book's. */
export const REPORT_FIGURES = {
  disbursed: {
    label: 'Disbursed',
    definition: 'Principal paid out in the period, before charges. Imported loans are left out.',
  },
  collected: {
    label: 'Collected',
    definition: 'Repayments in the period, without fees or charges. Those that staff reversed are left out.',
  },
  outstanding: {
    label: 'Outstanding',
    definition: 'Principal, interest and penalties still owed on the last day.',
  },
  principal: {
    label: 'Principal outstanding',
    definition: 'What is still owed of the money lent, without interest or penalties.',
  },
  par30Pct: {
    label: 'PAR30',
    definition: `Balance of accounts over ${PAR_DAYS} days overdue ÷ outstanding, on the last day.`,
  },
  defaultRatePct: {
    label: 'Default rate',
    definition: 'Defaulted accounts ÷ open accounts, by count, on the last day.',
  },
  earned: {
    label: 'Earned',
    definition: 'Interest + fees + penalties + recoveries − principal written off.',
  },
  profit: { label: 'Profit', definition: 'All income less all costs. Provisions are not taken off.' },
  arrears: {
    label: 'Arrears',
    definition: 'What is unpaid of instalments whose day has passed. Penalties are left out.',
  },
  due: {
    label: 'Fell due',
    definition:
      'Instalments dated in the period. What has since been waived, rescheduled or written off is left out.',
  },
  duePaid: {
    label: 'Paid of that',
    definition: 'How much of those instalments has been paid, early or late.',
  },
  coming: {
    label: 'Falls due',
    definition: 'What is unpaid of the instalments dated in these days. Arrears are left out.',
  },
  rescheduled: {
    label: 'Rescheduled',
    definition:
      'Open loans that were given a new schedule or rolled over. They are overdue only by the new dates.',
  },
  provision: {
    label: 'Provision',
    definition:
      "Each band's principal × its rate. A loan's whole principal is in the band of its oldest unpaid instalment. It is reported, and not posted to the books.",
  },
} as const;
export type ReportFigure = keyof typeof REPORT_FIGURES;
