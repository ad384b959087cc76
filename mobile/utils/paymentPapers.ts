import escape from 'lodash/escape';
import {
  CHANNEL_LABELS,
  formatAmount,
  formatDay,
  formatMoney,
  type Organization,
  type Payment,
  type PaymentPurpose,
  paidByLabel,
  potNameOf,
  type PotNames,
  POTS,
  PRODUCT_LABELS,
  type Statement,
  type StatementLine,
  totalOfPots,
} from '@lending/core';

type Lender = Pick<Organization, 'name' | 'currency'>;
type Fact = [label: string, value: string];

const asLines = (facts: Fact[]): string[] => facts.map(([label, value]) => `${label}: ${value}`);

const inWords = (parts: [string, number][], currency: string): Fact[] =>
  parts.filter(([, amount]) => amount > 0).map(([label, amount]) => [label, formatMoney(amount, currency)]);

export const PURPOSE_LABELS: Record<PaymentPurpose, string> = {
  deposit: 'Deposit on the goods',
  proceeds: 'Proceeds of a sale',
  returned: 'Credit for returned goods',
};

/** Where the part that did not fit is now. */
export function heldFigures({ hold }: Payment, currency: string): Fact[] {
  if (!hold) return [];
  const parts: [string, number][] = [
    ['Held for the customer', hold.stillHeld],
    ['Held, then paid to an account', hold.applied],
    ['Refunded', hold.refunded],
  ];
  const reference: Fact[] = hold.refundReference ? [['Refund reference', hold.refundReference]] : [];
  return [...inWords(parts, currency), ...reference];
}

/** The parts that add up to what was paid, leaving out those that are zero. */
export function paymentParts(payment: Payment, lender: Lender & PotNames): Fact[] {
  const { currency } = lender;
  const { pots, feesIncluded, held, hold, charge } = payment;
  const amount = payment.amount - totalOfPots(pots);
  const repaid = hold?.repaid ?? amount;
  const parts: [string, number][] = [
    ['Repayment', repaid],
    ...POTS.map((pot): [string, number] => [potNameOf(lender, pot), pots?.[pot] ?? 0]),
    ['Check fees', amount + feesIncluded - held - repaid],
    ['Mobile money charge', charge],
  ];
  return [...inWords(parts, currency), ...heldFigures(payment, currency)];
}

export function receiptFigures(payment: Payment, lender: Lender & PotNames): Fact[] {
  const { currency } = lender;
  const { total, amount, held, balanceAfter, reversedAt } = payment;
  const isPlainRepayment = total === amount && held === 0 && !payment.pots;
  const figures = isPlainRepayment ? [] : paymentParts(payment, lender);
  if (payment.purpose) figures.unshift(['This is', PURPOSE_LABELS[payment.purpose]]);
  if (balanceAfter !== null && !reversedAt)
    figures.push(['Balance after', formatMoney(balanceAfter, currency)]);
  return figures;
}

export function receiptAsText(lender: Lender & PotNames, payment: Payment): string {
  const { name, currency } = lender;
  const facts: Fact[] = [
    ['Status', payment.statusLabel],
    ['From', payment.clientName],
    ...(payment.accountNo ? [['Account', payment.accountNo] as Fact] : []),
    ['Paid on', formatDay(payment.paidOn)],
    ['Paid by', `${CHANNEL_LABELS[payment.channel]} ${payment.reference}`.trim()],
    ['Amount paid', formatMoney(payment.total, currency)],
    ...receiptFigures(payment, lender),
  ];
  return [name, `Receipt ${payment.receiptNo}`, ...asLines(facts)].join('\n');
}

export function describeLine({ kind, words, receiptNo, channel, amount }: StatementLine): string {
  if (words) return words;
  if (kind === 'opening') return 'Paid earlier';
  if (amount < 0) return `Reversal of ${receiptNo}`;
  return `${paidByLabel(channel)}${receiptNo ? ` ${receiptNo}` : ''}${kind === 'recovery' ? ', toward what was written off' : ''}`;
}

/** A minus sign would read as a penalty being taken off. */
export function amountOfLine({ words, amount }: StatementLine, currency: string): string {
  return words && amount < 0 ? `${formatAmount(-amount, currency)} added` : formatAmount(amount, currency);
}

export function statementFacts({ account, startingBalance }: Statement, currency: string): Fact[] {
  const money = (amount: number): string => formatMoney(amount, currency);
  return [
    ['Customer', account.clientName],
    ['Account', account.accountNo],
    ['Started on', account.disbursedOn ? formatDay(account.disbursedOn) : account.statusLabel],
    [PRODUCT_LABELS[account.product], money(account.principal)],
    ['Interest', money(startingBalance - account.principal)],
    ['Total to repay', money(startingBalance)],
  ];
}

function closingFacts({ account, asOf }: Statement, currency: string): Fact[] {
  return [
    ['Overdue', formatMoney(account.overdueAmount, currency)],
    ...inWords(
      [
        ['Unpaid penalties', account.penaltiesDue],
        ['Written off and unpaid', account.recoverable ?? 0],
      ],
      currency,
    ),
    [`Balance on ${formatDay(asOf)}`, formatMoney(account.balance, currency)],
  ];
}

function cellsOf(line: StatementLine, currency: string): string[] {
  return [
    formatDay(line.day),
    describeLine(line),
    amountOfLine(line, currency),
    formatAmount(line.balance, currency),
  ];
}

/** `gap` says what the statement lacks. */
export function statementAsText({ name, currency }: Lender, statement: Statement, gap?: string): string {
  const lines = statement.lines.map((line) => {
    const [day, what, amount, balance] = cellsOf(line, currency);
    return `${day}, ${what}: ${amount} (balance ${balance})`;
  });
  const opening = [name, 'Statement', ...asLines(statementFacts(statement, currency))];
  return [opening, lines, asLines(closingFacts(statement, currency)), gap ? [gap] : []]
    .filter((block) => block.length > 0)
    .map((block) => block.join('\n'))
    .join('\n\n');
}

const PRINT_STYLE =
  'body{font:14px system-ui,sans-serif;margin:32px}table{width:100%;border-collapse:collapse;margin:20px 0}' +
  'td,th{padding:6px 8px;border-bottom:1px solid silver;text-align:left}' +
  'tr>:last-child,tr>:nth-child(3){text-align:right}tr{break-inside:avoid}';

function htmlRows(rows: string[][], cell: 'td' | 'th' = 'td'): string {
  return rows
    .map((row) => `<tr>${row.map((text) => `<${cell}>${escape(text)}</${cell}>`).join('')}</tr>`)
    .join('');
}

export function statementAsHtml({ name, currency }: Lender, statement: Statement, gap?: string): string {
  const headings = htmlRows([['Date', 'Details', `Paid (${currency})`, `Balance (${currency})`]], 'th');
  return (
    `<!doctype html><meta charset="utf-8"><title>Statement ${escape(statement.account.accountNo)}</title>` +
    `<style>${PRINT_STYLE}</style><h1>${escape(name)}</h1><h2>Statement</h2>` +
    `<table>${htmlRows(statementFacts(statement, currency))}</table>` +
    `<table><thead>${headings}</thead>${htmlRows(statement.lines.map((line) => cellsOf(line, currency)))}</table>` +
    `<table>${htmlRows(closingFacts(statement, currency))}</table>` +
    (gap ? `<p><strong>${escape(gap)}</strong></p>` : '')
  );
}
