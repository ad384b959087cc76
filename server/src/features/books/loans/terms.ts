import type { LoanTerms, TypeTerms } from '@lending/core';
import type { Selectable } from 'kysely';
import type { LoanTermColumns, TypeTermColumns } from '../../../db/tables/lending';

export type StoredTypeTerms = Selectable<TypeTermColumns>;
export type StoredTerms = Selectable<LoanTermColumns>;

export function typeTermsIn(row: StoredTypeTerms): TypeTerms {
  const { frequency, method, termRatePct, roundTo, feePct, feeFlat, penaltyPct, rebate, savingsMultiple } =
    row;
  return {
    frequency,
    skipWeekdays: row.skipWeekdays ? (JSON.parse(row.skipWeekdays) as number[]) : [],
    method,
    termRatePct,
    roundTo,
    fee: feePct || feeFlat ? { pct: feePct ?? 0, flat: feeFlat ?? 0 } : null,
    penalty: penaltyPct ? { pct: penaltyPct, graceDays: row.penaltyGraceDays ?? 0 } : null,
    rebate,
    savingsMultiple,
  };
}

export function storedTypeTerms(terms: TypeTerms): StoredTypeTerms {
  const { frequency, skipWeekdays, method, termRatePct, roundTo, fee, penalty, rebate, savingsMultiple } =
    terms;
  return {
    frequency,
    skipWeekdays: skipWeekdays.length > 0 ? JSON.stringify(skipWeekdays) : null,
    method,
    termRatePct,
    roundTo,
    feePct: fee?.pct ?? null,
    feeFlat: fee?.flat ?? null,
    penaltyPct: penalty?.pct ?? null,
    penaltyGraceDays: penalty?.graceDays ?? null,
    rebate,
    savingsMultiple,
  };
}

/** The terms of an application's or an account's row. */
export function loanTermsOf(row: StoredTerms): LoanTerms {
  const { principal, termMonths, monthlyRatePct, instalmentAmount, firstDueOn, feeAmount, deposit } = row;
  const instalmentCount = row.instalmentCount ?? termMonths;
  const own = {
    principal,
    instalmentCount,
    termMonths,
    monthlyRatePct,
    instalmentAmount,
    firstDueOn,
    feeAmount,
    deposit,
  };
  return { ...typeTermsIn(row), ...own };
}

export function storedTerms(terms: LoanTerms): StoredTerms {
  const {
    principal,
    instalmentCount,
    termMonths,
    monthlyRatePct,
    instalmentAmount,
    firstDueOn,
    feeAmount,
    deposit,
  } = terms;
  const own = {
    principal,
    instalmentCount,
    termMonths,
    monthlyRatePct,
    instalmentAmount,
    firstDueOn,
    feeAmount,
    deposit,
  };
  return { ...storedTypeTerms(terms), ...own };
}
