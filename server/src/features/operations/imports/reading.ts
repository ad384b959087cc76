import {
  type Branch,
  type Day,
  formatMoney,
  type LoanType,
  type Organization,
  type Parsed,
} from '@lending/core';
import { bad, readAmount } from '../../base/spreadsheets/cells';
import { type DateOrder, possibleOrders, readDate } from '../../base/spreadsheets/dates';
import type { Officer } from '../../people/portfolios/queries';
import type { Book, Cells, Column } from './columns';
import type { Fault } from './faults';

const SHOWN_CHARS = 40;
const FORMULA_ERROR = /^#(?:N\/A|DIV\/0!|[A-Z]+[!?]|#+)$/;

/** What every row of one file is read against. */
export interface Reading {
  organization: Organization;
  today: Day;
  headings: Book['headings'];
  branches: Branch[];
  /** For rows that name none. */
  usualBranch: Branch | undefined;
  staff: Officer[];
  loanTypes: LoanType[];
  dateOrder: DateOrder;
  /** The file's unmistakable dates are mostly in the other order, so the rest cannot be trusted. */
  dateOrderInDoubt: boolean;
  keepBalances: boolean;
}

/** Reads one row's cells, and gathers every fault. A cell that has one reads as undefined. */
export class RowReader {
  readonly faults: Fault[] = [];
  readonly cells: Cells;
  readonly reading: Reading;

  constructor(cells: Cells, reading: Reading) {
    this.cells = cells;
    this.reading = reading;
  }

  fault(column: Column, cause: string, kind?: string): undefined {
    this.faults.push({ column, cause, kind });
  }

  need<T>(column: Column, read: (text: string) => Parsed<T>): T | undefined {
    const text = this.cells[column];
    const parsed = FORMULA_ERROR.test(text)
      ? bad('A formula here has no result. Type the value')
      : read(text);
    if (parsed.ok) return parsed.value;
    if (!text) return this.fault(column, 'This is empty.');
    return this.fault(column, `"${text.slice(0, SHOWN_CHARS)}". ${parsed.message}.`, `${parsed.message}.`);
  }

  /** Null where the cell is empty. */
  maybe<T>(column: Column, read: (text: string) => Parsed<T>): T | null | undefined {
    return this.cells[column] ? this.need(column, read) : null;
  }

  readonly amount = (text: string): Parsed<number> => readAmount(text, this.reading.organization.currency);

  readonly money = (amount: number): string => formatMoney(amount, this.reading.organization.currency);

  /** `latest` settles the century of a two-digit year. */
  readonly date = (text: string, latest = this.reading.today): Parsed<Day> => {
    const { dateOrder, dateOrderInDoubt } = this.reading;
    return dateOrderInDoubt && possibleOrders(text).length === 2
      ? bad(
          `Other dates in this file are not ${dateOrder}, so this one is unclear. Write it like 31 Jan 2026`,
        )
      : readDate(text, dateOrder, latest);
  };

  readonly pastDate = (text: string): Parsed<Day> => {
    const day = this.date(text);
    return day.ok && day.value > this.reading.today ? bad('This date is in the future') : day;
  };
}
