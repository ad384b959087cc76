import escape from 'lodash/escape';
import {
  type Agreement,
  type Clearance,
  COLLATERAL_TYPE_LABELS,
  formatAmount,
  formatDay,
  formatMoney,
  formatPhone,
  paymentsWords,
  penaltyWords,
  rateWords,
  skippedDaysWords,
} from '@lending/core';

export interface PaperFact {
  label: string;
  value: string;
  note?: string;
}

export interface PaperSection {
  title: string;
  facts: PaperFact[];
}

const present = <T>(items: (T | false | null)[]): T[] => items.filter((item): item is T => Boolean(item));

function contactOf({ phone, nationalId }: { phone: string; nationalId: string | null }): string {
  return present([formatPhone(phone), nationalId && `ID ${nationalId}`]).join(', ');
}

function rolesOf({ product }: Agreement): { lender: string; borrower: string } {
  return product === 'cash_loan'
    ? { lender: 'Lender', borrower: 'Borrower' }
    : { lender: 'Seller', borrower: 'Buyer' };
}

export function agreementTitle({ product }: Agreement): string {
  return product === 'cash_loan' ? 'Loan agreement' : 'Credit sale agreement';
}

export function agreementDating({ accountNo, started, day }: Agreement): string {
  const dated = started ? `Started ${formatDay(day)}` : `Drawn up ${formatDay(day)}`;
  return accountNo ? `Account ${accountNo}. ${dated}` : dated;
}

export const ESTIMATED_DATES = 'These dates count from today. They move if the loan starts on another day.';

function amountFacts(agreement: Agreement, money: (amount: number) => string): PaperFact[] {
  const { product, itemDescription, serialNumber, settlesAccountNo, terms, totalDue } = agreement;
  const { principal, deposit, feeAmount } = terms;
  const sale = product === 'credit_sale';
  return present<PaperFact>([
    sale && { label: 'Item', value: itemDescription ?? '' },
    serialNumber !== null && { label: 'Serial number', value: serialNumber },
    deposit > 0 && { label: 'Cash price', value: money(principal + deposit) },
    deposit > 0 && { label: 'Deposit', note: 'Paid at hand-over', value: money(deposit) },
    { label: sale ? 'Bought on credit' : 'Amount lent', value: money(principal) },
    feeAmount > 0 && { label: 'Fee', note: 'Kept back from the payout', value: money(feeAmount) },
    settlesAccountNo !== null && {
      label: 'Settles account',
      note: 'What it owes comes out of the payout',
      value: settlesAccountNo,
    },
    { label: 'Interest', note: rateWords(terms), value: money(agreement.interest) },
    { label: sale ? 'Total to pay' : 'Total to repay', value: money(totalDue) },
    deposit > 0 && { label: 'Full price', note: 'With the deposit', value: money(deposit + totalDue) },
    feeAmount > 0 && { label: 'Total cost', note: 'Interest and fee', value: money(agreement.totalCost) },
    {
      label: 'True yearly cost',
      note: feeAmount > 0 ? 'With the fee' : undefined,
      value: `${agreement.yearlyRatePct}%`,
    },
  ]);
}

function paymentFacts({ terms, instalments }: Agreement): PaperFact[] {
  const { frequency, skipWeekdays, penalty, rebate } = terms;
  return [
    {
      label: 'Schedule',
      note: skipWeekdays.length > 0 ? `None on ${skippedDaysWords(skipWeekdays)}` : undefined,
      value: paymentsWords(instalments.length, frequency),
    },
    { label: 'Late penalty', value: penalty ? penaltyWords(penalty) : 'None by rule' },
    { label: 'Paying off early', value: rebate ? 'Saves interest' : 'Costs the same' },
  ];
}

/** The screen and the printed page both show these. */
export function agreementSections(agreement: Agreement, currency: string): PaperSection[] {
  const money = (amount: number): string => formatMoney(amount, currency);
  const { lenderName, borrower, collateral, guarantors } = agreement;
  const roles = rolesOf(agreement);
  const parties = present<PaperFact>([
    { label: roles.lender, value: lenderName },
    { label: roles.borrower, note: contactOf(borrower), value: borrower.name },
    borrower.address !== '' && { label: 'Address', value: borrower.address },
  ]);
  const sections = [
    { title: 'Between', facts: parties },
    { title: 'Amounts', facts: amountFacts(agreement, money) },
    { title: 'Payments', facts: paymentFacts(agreement) },
    {
      title: 'Collateral',
      facts: collateral.map(({ type, description, estimatedValue }) => ({
        label: description,
        note: `${COLLATERAL_TYPE_LABELS[type]}, estimated value`,
        value: money(estimatedValue),
      })),
    },
    {
      title: 'Guarantors',
      facts: guarantors.map((each) => ({
        label: each.name,
        note: contactOf(each),
        value: money(each.amount),
      })),
    },
  ];
  return sections.filter(({ facts }) => facts.length > 0);
}

const STYLE = `@page{size:A4;margin:14mm 18mm;@bottom-right{content:"Page " counter(page) " of " counter(pages);font:8pt system-ui,sans-serif}}
body{font:9.5pt/1.3 system-ui,sans-serif;margin:0;overflow-wrap:anywhere}
h1{font-size:17pt;margin:0}h1+p{margin:2pt 0 0}
h2{font-size:10.5pt;margin:8pt 0 2pt;break-after:avoid}
.fact,li{display:flex;gap:12pt;justify-content:space-between;padding:1.5pt 0;border-bottom:.5pt solid silver;break-inside:avoid}
.fact b{text-align:right;flex:none;max-width:65%}small{font-size:8.5pt;margin-left:5pt}
ol{columns:3;column-gap:18pt;margin:0;padding:0;font-size:9pt}li{gap:6pt}li i{font-style:normal;min-width:16pt}li b{margin-left:auto;font-weight:400}
.words{white-space:pre-wrap;margin:0}.letter{font-size:11pt;margin:14pt 0}
.signing{break-inside:avoid}.lines{display:flex;flex-wrap:wrap;gap:0 5%}
.lines p{width:30%;margin:28pt 0 0;padding-top:2pt;border-top:.75pt solid;font-size:8.5pt}`;

function pageOf(lender: string, title: string, dating: string, body: string): string {
  return (
    `<!doctype html><meta charset="utf-8"><title>${escape(title)}</title><style>${STYLE}</style>` +
    `<h1>${escape(lender)}</h1><p><b>${escape(title)}.</b> ${escape(dating)}</p>${body}`
  );
}

function factAsHtml({ label, note, value }: PaperFact): string {
  const aside = note ? ` <small>${escape(note)}</small>` : '';
  return `<div class="fact"><span>${escape(label)}${aside}</span><b>${escape(value)}</b></div>`;
}

function signatureLines(signers: string[]): string {
  const lines = signers.map((signer) => `<p>${escape(signer)}</p>`);
  return `<div class="lines">${lines.join('')}</div>`;
}

export function agreementAsHtml(agreement: Agreement, currency: string): string {
  const { lenderName, borrower, guarantors, instalments, started, wording } = agreement;
  const sections = agreementSections(agreement, currency).map(
    ({ title, facts }) => `<h2>${title}</h2>${facts.map(factAsHtml).join('')}`,
  );
  const schedule = instalments.map(
    ({ dueDate, amountDue }, index) =>
      `<li><i>${index + 1}</i>${formatDay(dueDate)}<b>${formatAmount(amountDue, currency)}</b></li>`,
  );
  const signers = [
    `${rolesOf(agreement).borrower}: ${borrower.name}`,
    `For ${lenderName}`,
    ...guarantors.map(({ name }) => `Guarantor: ${name}`),
    'Witness',
  ];
  // The signatures may fall on a page of their own, which must still say what was signed.
  const signedFor = `We agree to this ${agreementTitle(agreement).toLowerCase()}, with ${formatMoney(agreement.totalDue, currency)} to pay. ${agreementDating(agreement)}.`;
  return pageOf(
    lenderName,
    agreementTitle(agreement),
    agreementDating(agreement),
    `${sections.join('')}<h2>Schedule (${escape(currency)})</h2>` +
      (started ? '' : `<p class="words">${ESTIMATED_DATES}</p>`) +
      `<ol>${schedule.join('')}</ol><h2>Terms</h2><p class="words">${escape(wording)}</p>` +
      `<div class="signing"><h2>Signatures and dates</h2><p class="words">${escape(signedFor)}</p>${signatureLines(signers)}</div>`,
  );
}

export function clearanceParagraphs(clearance: Clearance, currency: string): string[] {
  const { clientName, nationalId, accountNo, itemDescription, serialNumber } = clearance;
  const principal = formatMoney(clearance.principal, currency);
  const goods = present([itemDescription, serialNumber && `serial number ${serialNumber}`]).join(', ');
  const what =
    clearance.product === 'cash_loan'
      ? `a loan of ${principal}`
      : `a sale (${goods}) with ${principal} on credit`;
  return [
    `${clientName}${nationalId && `, national ID ${nationalId},`} has paid account ${accountNo} in full.`,
    `It was ${what}, which started on ${formatDay(clearance.startedOn)} and was paid off on ${formatDay(clearance.repaidOn)}.`,
    'Nothing more is owed on it. This letter speaks of no other account.',
  ];
}

export function clearanceAsHtml(
  clearance: Clearance,
  { name, currency }: { name: string; currency: string },
): string {
  const paragraphs = ['To whom it may concern', ...clearanceParagraphs(clearance, currency)];
  const body = paragraphs.map((text) => `<p class="letter">${escape(text)}</p>`).join('');
  return pageOf(
    name,
    'Clearance letter',
    formatDay(clearance.issuedOn),
    body + signatureLines([`For ${name}`]),
  );
}
