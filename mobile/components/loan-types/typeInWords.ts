import { FREQUENCY_LABELS, type LoanType, rateWords, skippedDaysWords } from '@lending/core';

/** "Daily except Sundays • 20% for the term • fee 2% + 1,000" */
export function typeInWords(type: LoanType, amount: (minor: number) => string): string {
  const { fee, penalty, skipWeekdays } = type;
  const except = skipWeekdays.length > 0 ? ` except ${skippedDaysWords(skipWeekdays)}` : '';
  const fees = [fee?.pct && `${fee.pct}%`, fee?.flat && amount(fee.flat)].filter(Boolean).join(' + ');
  return [
    FREQUENCY_LABELS[type.frequency] + except,
    rateWords(type),
    fees && `fee ${fees}`,
    penalty && `late penalty ${penalty.pct}%`,
  ]
    .filter(Boolean)
    .join(' • ');
}
