import { AMOUNTS, type Column, COLUMNS, type Header } from './columns';
import type { DateOrder } from '../../base/spreadsheets/dates';
import { fileRefusal } from '../../base/spreadsheets/sheet';

const SCALED = /000|thousand|million|cents|\bk\b|\bmn?\b/i;
const NOT_MONTHLY = /year|annu|\byrs?\b|\bp\.?a\b|week|\bwks?\b|day|daily|quarter/i;
const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

function namesOtherCurrency(unit: string, currency: string): boolean {
  return unit
    .split(/\W+/)
    .some((word) =>
      /^[UKT]SHS?$/i.test(word)
        ? word.toUpperCase()[0] !== currency[0]
        : word !== currency && CURRENCIES.has(word),
    );
}

/** A heading such as "Principal (000s)" or "Balance (USD)" says that its figures are not what they seem. */
export function requireOwnUnits({ units }: Header, currency: string): void {
  function refusal(column: Column, wanted: string): Error {
    const heading = `${COLUMNS[column]} (${units[column]})`;
    return fileRefusal(`The column "${heading}" must be in ${wanted}. Change its figures and its name.`);
  }
  for (const column of AMOUNTS) {
    const unit = units[column] ?? '';
    if (SCALED.test(unit) || namesOtherCurrency(unit, currency))
      throw refusal(column, `${currency}, written in full`);
  }
  if (NOT_MONTHLY.test(units.monthlyRatePct ?? '')) throw refusal('monthlyRatePct', 'percent a month');
  if (NOT_MONTHLY.test(units.termMonths ?? '')) throw refusal('termMonths', 'months');
}

/** Whether a heading such as "Disbursed on (mm/dd/yyyy)" names the other order of day and month. */
export function namesOtherOrder({ units }: Header, order: DateOrder): boolean {
  const other = order === 'day first' ? /^\s*m+\W?d/i : /^\s*d+\W?m/i;
  return [units.dob, units.disbursedOn].some((unit) => other.test(unit ?? ''));
}
