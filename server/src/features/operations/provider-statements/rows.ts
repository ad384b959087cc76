import { type Day, keyOf, type Organization, type Parsed } from '@lending/core';
import { bad, readDigits } from '../../base/spreadsheets/cells';
import { fileRefusal } from '../../base/spreadsheets/sheet';
import type { Table, TableRow } from '../../base/spreadsheets/table';
import type { LineTexts } from '../payers/known';
import type { Column } from './columns';
import { isMoneyIn, readDay, readSigned, wentThrough } from './values';

export interface Reading {
  organization: Organization;
  today: Day;
  headings: Table<Column>['headings'];
}

/** What a row did to the lender's wallet or account. */
export interface Movement {
  row: number;
  /** Negative for money out, and 0 where it did not go through. */
  amount: number;
  fee: number;
  balance: number | null;
  /** Set for money in. */
  paid: (LineTexts & { paidOn: Day; reference: string }) | null;
}

const LONGEST_TEXT = 300;
const LONGEST_REFERENCE = 100;
const BALANCE_ROW = /^(?:opening|closing) balance|^balance (?:b\/?f|c\/?f|brought|carried)/i;
const NO_REFERENCE = /^(?:0*|NA|NIL|NONE|NULL)$/;
const OUTGOING_TYPE = /^(?:charges?|fees?|withdrawal|withdraw|cash out)$/i;

const tidy = (text: string, length = LONGEST_TEXT): string =>
  text
    .slice(0, length)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();

/** Null for a row that is no transaction, such as a total or a footer. One that cannot be read refuses the file. */
export function readMovement(
  { row, cells, overflows, saysTotal }: TableRow<Column>,
  { organization, today, headings }: Reading,
): Movement | null {
  function need<T>(column: Column, parsed: Parsed<T>): T {
    if (parsed.ok) return parsed.value;
    const shown = cells[column] ? `is "${tidy(cells[column], 40)}"` : 'is empty';
    throw fileRefusal(`Row ${row}: ${headings[column]} ${shown}. ${parsed.message}.`);
  }
  const figure = (column: Column): Parsed<number> => readSigned(cells[column], organization.currency);
  const ifRead = (parsed: Parsed<number>): number | null => (parsed.ok ? parsed.value : null);
  const day = readDay(cells.date, organization, today);
  if (!day.ok && (saysTotal || !/\d/.test(cells.moneyIn + cells.moneyOut))) return null;
  if (BALANCE_ROW.test(cells.description) || BALANCE_ROW.test(cells.reference)) return null;
  if (overflows) {
    throw fileRefusal(
      `Row ${row} has more values than columns. Put quotation marks around any with a comma.`,
    );
  }

  const balance = cells.balance ? ifRead(figure('balance')) : null;
  const out = Math.abs(ifRead(figure('moneyOut')) ?? 0);
  const others = { row, balance, fee: Math.abs(ifRead(figure('fee')) ?? 0), paid: null };
  const figured = need('moneyIn', figure('moneyIn'));
  if (headings.status && (figured > 0 || cells.status) && !need('status', wentThrough(cells.status)))
    return { ...others, amount: 0, fee: 0 };
  if (!headings.moneyOut && !cells.moneyIn && others.fee === 0)
    need('moneyIn', bad('Enter the amount, or remove the row'));
  if (figured <= 0) return { ...others, amount: figured - out };

  const isIn = headings.direction
    ? isMoneyIn(cells.direction)
    : (isMoneyIn(cells.type) ?? !OUTGOING_TYPE.test(cells.type));
  if (isIn === null) need('direction', bad('Write Credit or Debit'));
  if (!isIn) return { ...others, amount: -figured };

  const digits = (column: Column): string => tidy(need(column, readDigits(cells[column])));
  const reference = tidy(digits('reference'), LONGEST_REFERENCE);
  const paid = {
    paidOn: need('date', day),
    reference: NO_REFERENCE.test(keyOf(reference)) ? '' : reference,
    accountText: digits('accountText'),
    description: tidy(cells.description),
    payer: digits('payer'),
    payerName: tidy(cells.payerName),
  };
  return { amount: figured, ...others, paid };
}
