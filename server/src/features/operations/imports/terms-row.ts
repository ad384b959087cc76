import {
  addMonths,
  amountField,
  type Day,
  foldText,
  type Frequency,
  instalmentCountField,
  type LoanType,
  monthlyRateField,
  type Parsed,
  PLAIN_TERMS,
  termRateField,
  type TypeTerms,
  typeTermsOf,
} from '@lending/core';
import { bad, good } from '../../base/spreadsheets/cells';
import { unitOf } from '../../base/spreadsheets/headings';
import type { Column } from './columns';
import type { RowReader } from './reading';
import {
  bySchema,
  checked,
  methodIn,
  type Period,
  readFrequency,
  readMethod,
  readPeriod,
  readRate,
} from './values';

/** An Interest up to this with no sign is a rate, and above it an amount. */
const HIGHEST_BARE_RATE = 100;
const MONTHLY = /\s*(?:(?:per|a|\/) ?month|monthly|\bp\.?m\b\.?)/i;

/** One way to take what a row says about its interest. */
export type Rate = { monthlyRatePct: number } | { termRatePct: number } | { interest: number };

export interface StatedTerms {
  type: LoanType | null;
  shape: TypeTerms & { principal: number; instalmentCount: number; firstDueOn: Day | null };
  /** More than one where a percentage does not say what it is for. */
  rates: Rate[];
  rateColumn: Column;
  countColumn: Column;
  totalPayable: number | null;
}

const USUAL_FREQUENCY = { day: 'daily', week: 'weekly', month: 'monthly', year: 'monthly' } as const;

/** How many of each unit there are to a payment. Three months may be 12 weekly payments or 13, so that is not here. */
const UNITS_TO_A_PAYMENT: Record<Frequency, Partial<Record<Period['unit'], number>>> = {
  daily: { day: 1, week: 1 / 7 },
  weekly: { day: 7, week: 1 },
  fortnightly: { day: 14, week: 2 },
  monthly: { day: 30, month: 1, year: 1 / 12 },
};

function countIn({ length, unit }: Period, frequency: Frequency): Parsed<number> {
  const count = Number((length / (UNITS_TO_A_PAYMENT[frequency][unit] ?? NaN)).toFixed(6));
  return Number.isInteger(count)
    ? bySchema(instalmentCountField, count)
    : bad(`This is no clear number of ${frequency} payments. Add a column named Number of payments`);
}

type Rhythm = Pick<StatedTerms, 'countColumn'> & { frequency: Frequency; instalmentCount: number };

function readRhythm(row: RowReader, type: LoanType | null): Rhythm | undefined {
  const { cells, reading } = row;
  const said = row.maybe('frequency', readFrequency);
  const known = said ?? type?.frequency;
  if (cells.instalmentCount || !(reading.headings.termMonths ?? reading.headings.period)) {
    const instalmentCount = row.need('instalmentCount', (text) =>
      bySchema(instalmentCountField, Number(text)),
    );
    if (!known && said === null) row.fault('frequency', 'Say how often these payments are made.');
    return known && instalmentCount
      ? { frequency: known, instalmentCount, countColumn: 'instalmentCount' }
      : undefined;
  }
  const column =
    cells.period && !cells.termMonths ? 'period' : reading.headings.termMonths ? 'termMonths' : 'period';
  const headed = /day|week|month|year/.exec(foldText(reading.headings[column] ?? ''))?.[0];
  const assumed = headed ?? (column === 'termMonths' || known === 'monthly' ? 'month' : '');
  return row.need(column, (text): Parsed<Rhythm> => {
    const period = readPeriod(text, assumed);
    if (!period.ok) return period;
    const frequency = known ?? USUAL_FREQUENCY[period.value.unit];
    const count = countIn(period.value, frequency);
    return count.ok ? good({ frequency, instalmentCount: count.value, countColumn: column }) : count;
  });
}

function readInterest(row: RowReader, text: string): Parsed<Rate[]> {
  const heading = row.reading.headings.interest ?? '';
  const figure = text.replace(MONTHLY, '');
  const isSmall = Number(figure.replace(',', '.')) <= HIGHEST_BARE_RATE && !/,\d{3}$/.test(figure);
  if (!figure.includes('%') && (/amount/i.test(heading) || !isSmall)) {
    const amount = row.amount(text);
    return amount.ok ? good([{ interest: amount.value }]) : amount;
  }
  const rate = checked(readRate(figure), termRateField);
  if (!rate.ok) return rate;
  const monthly = { monthlyRatePct: rate.value };
  const isMonthly = figure !== text || MONTHLY.test(unitOf(heading));
  return good(isMonthly ? [monthly] : [{ termRatePct: rate.value }, monthly]);
}

function readRates(
  row: RowReader,
  type: LoanType | null,
): Pick<StatedTerms, 'rates' | 'rateColumn'> | undefined {
  const { cells, reading } = row;
  if (cells.monthlyRatePct) {
    const monthlyRatePct = row.need('monthlyRatePct', (text) => checked(readRate(text), monthlyRateField));
    return monthlyRatePct === undefined
      ? undefined
      : { rates: [{ monthlyRatePct }], rateColumn: 'monthlyRatePct' };
  }
  if (cells.termRatePct) {
    const termRatePct = row.need('termRatePct', (text) => checked(readRate(text), termRateField));
    return termRatePct === undefined ? undefined : { rates: [{ termRatePct }], rateColumn: 'termRatePct' };
  }
  if (cells.interest) {
    const rates = row.need('interest', (text) => readInterest(row, text));
    return rates && { rates, rateColumn: 'interest' };
  }
  if (cells.totalPayable) return { rates: [], rateColumn: 'totalPayable' };
  if (type) {
    const { termRatePct, monthlyRatePct } = type;
    const rate = termRatePct === null ? { monthlyRatePct: monthlyRatePct ?? 0 } : { termRatePct };
    return { rates: [rate], rateColumn: 'loanType' };
  }
  const offered = (['monthlyRatePct', 'termRatePct', 'interest', 'totalPayable'] as const).find(
    (column) => reading.headings[column],
  );
  return cells.loanType ? undefined : row.fault(offered ?? 'monthlyRatePct', 'This is empty.');
}

function typeNamed(text: string, types: LoanType[]): Parsed<LoanType> {
  const type = types.find(({ name }) => foldText(name) === foldText(text));
  return type ? good(type) : bad('No loan type has this name. Add it first, or leave this column out');
}

/** What a row says of its loan's terms, or undefined where one of those cells has a fault. */
export function readStatedTerms(row: RowReader): StatedTerms | undefined {
  const { headings, loanTypes, today } = row.reading;
  const faultsBefore = row.faults.length;
  const amount = (text: string): Parsed<number> => checked(row.amount(text), amountField);
  const type = row.maybe('loanType', (text) => typeNamed(text, loanTypes)) ?? null;
  const principal = row.need('principal', amount);
  const rates = readRates(row, type);
  const totalPayable = row.maybe('totalPayable', amount) ?? null;
  const rhythm = readRhythm(row, type);
  const method =
    row.maybe('method', readMethod) ?? methodIn(`${headings.monthlyRatePct} ${headings.interest}`);
  const firstDueOn = row.maybe('firstDueOn', (text) => row.date(text, addMonths(today, 12))) ?? null;
  if (!principal || !rates || !rhythm || row.faults.length > faultsBefore) return undefined;

  const { countColumn, ...payments } = rhythm;
  const usual = type ? typeTermsOf(type) : PLAIN_TERMS;
  const shape = {
    ...usual,
    ...payments,
    principal,
    firstDueOn,
    method: method ?? usual.method,
    rebate: type ? usual.rebate : (method ?? 'flat') !== 'flat',
    termRatePct: null,
    // Any fee was taken, and any pledge given, before the import.
    fee: null,
    savingsMultiple: null,
  };
  return { type, shape, ...rates, countColumn, totalPayable };
}
