import {
  allocate,
  amountField,
  type Day,
  type DueInstalment,
  type LoanTerms,
  methodOf,
  priceLoan,
  termRateAtLeast,
  totalDueOf,
  withLessInterest,
} from '@lending/core';
import type { Fault } from './faults';
import type { RowReader } from './reading';
import type { Rate, StatedTerms } from './terms-row';

export interface Priced {
  terms: LoanTerms;
  schedule: DueInstalment[];
}

function priceAt(stated: StatedTerms, rate: Rate, disbursedOn: Day): Priced | Fault {
  const { shape, rateColumn, countColumn } = stated;
  const given = 'interest' in rate ? { termRatePct: termRateAtLeast(shape.principal, rate.interest) } : rate;
  const wanted = { ...shape, ...given, instalmentAmount: null };
  const price = priceLoan(wanted, disbursedOn);
  if (!price.ok) {
    const { field, message } = price;
    const column = field === 'instalmentCount' ? countColumn : field === 'firstDueOn' ? field : rateColumn;
    return { column, cause: `${message}.` };
  }
  if (!amountField.safeParse(price.totalDue).success)
    return { column: 'principal', cause: 'With its interest, this is too large.' };
  const { termMonths, monthlyRatePct, instalments } = price;
  const excess = 'interest' in rate ? price.interest - rate.interest : 0;
  return {
    terms: { ...wanted, method: methodOf(wanted), termMonths, monthlyRatePct, feeAmount: 0, deposit: 0 },
    schedule: excess > 0 ? withLessInterest(allocate(instalments, 0), excess) : instalments,
  };
}

/** A rate for the term, or a total, is flat. A loan that says it is not has to give its monthly rate. */
function ratesOf({ shape, rates, totalPayable }: StatedTerms): Rate[] {
  const all = rates.length > 0 ? rates : [{ interest: (totalPayable ?? 0) - shape.principal }];
  return shape.method === 'flat' ? all : all.filter((rate) => 'monthlyRatePct' in rate);
}

/** The terms and schedule that a row's figures come to. They must agree with each other, and mean one thing only. */
export function priceRow(row: RowReader, stated: StatedTerms, disbursedOn: Day): Priced | undefined {
  const { shape, rateColumn, totalPayable } = stated;
  if (totalPayable !== null && totalPayable < shape.principal)
    return row.fault('totalPayable', 'This is less than the principal.');
  const outcomes = ratesOf(stated).map((rate) => priceAt(stated, rate, disbursedOn));
  const prices = outcomes.filter((outcome) => 'terms' in outcome);
  if (prices.length === 0) {
    const [fault] = outcomes.filter((outcome) => 'cause' in outcome);
    return row.fault(
      fault?.column ?? rateColumn,
      fault?.cause ?? 'Interest that is not flat needs a monthly rate.',
    );
  }
  const totals = [...new Set(prices.map(({ schedule }) => totalDueOf(schedule)))];
  if (totalPayable === null) {
    const cause =
      'This could be a rate for each month or for the whole term. Point it out as Monthly rate % or as Rate for the term %.';
    return totals.length === 1 ? prices[0] : row.fault(rateColumn, cause);
  }
  // Another program may round each instalment its own way.
  const agrees = ({ schedule }: Priced): boolean =>
    Math.abs(totalDueOf(schedule) - totalPayable) <= schedule.length;
  const cause = `The file says ${row.money(totalPayable)}, but the interest makes it ${totals.map(row.money).join(' or ')}.`;
  return prices.find(agrees) ?? row.fault('totalPayable', cause, 'This is not what the interest comes to.');
}
