import {
  type AskedTerms,
  askedOf,
  fieldRefusal,
  fieldsRefusal,
  found,
  itemProblem,
  keyOf,
  type LoanType,
  type NewApplication,
  offerFor,
  plainTermsOf,
  typeAsCopied,
} from '@lending/core';
import type { Change } from '../../../change';
import type { Row } from '../../../db/tables';
import { differences } from '../../base/audit/record';
import { loanTermsOf, type StoredTerms, storedTerms } from '../../books/loans/terms';
import { findLoanType } from '../loan-types/queries';
import { bankAccountOf } from './queries';

type Application = Row<'applications'>;
type Fields = Omit<NewApplication, 'id' | 'clientId'>;
type Priced = StoredTerms & Pick<Application, 'product' | 'loanTypeId'>;
type Details = Pick<
  Application,
  | 'settlesAccountId'
  | 'itemDescription'
  | 'serialNumber'
  | 'serialKey'
  | 'bankName'
  | 'bankAccountNumber'
  | 'bankAccountName'
>;

/** Only a credit sale has an item, and only a cash loan is paid into a bank. */
function detailsOf(product: Application['product'], fields: Partial<Fields>): Details {
  const problem = itemProblem({ ...fields, product });
  if (problem) throw fieldRefusal('itemDescription', problem);
  if (product === 'credit_sale' && fields.settlesAccountId)
    throw fieldRefusal('settlesAccountId', 'Only a cash loan can settle an earlier one');
  const sale = product === 'credit_sale' ? fields : null;
  const bank = sale ? null : fields.bankAccount;
  return {
    itemDescription: sale?.itemDescription ?? null,
    serialNumber: sale?.serialNumber ?? null,
    serialKey: sale?.serialNumber ? keyOf(sale.serialNumber) : null,
    settlesAccountId: fields.settlesAccountId ?? null,
    bankName: bank?.bankName ?? null,
    bankAccountNumber: bank?.accountNumber ?? null,
    bankAccountName: bank?.accountName ?? null,
  };
}

async function typeNamed({ tx, organization }: Change, id: string): Promise<LoanType> {
  return found(await findLoanType(tx, organization.id, id), 'Loan type');
}

async function typeOnOffer(change: Change, id: string | null | undefined): Promise<LoanType | null> {
  const type = id ? await typeNamed(change, id) : null;
  if (type && !type.active)
    throw fieldRefusal('loanTypeId', `${type.name} has been retired. Choose another loan type`);
  return type;
}

function price({ organization, today }: Change, asked: AskedTerms, type: LoanType | null): Priced {
  const offer = offerFor(asked, type, organization, today);
  if (!offer.ok) throw fieldsRefusal(offer.problems);
  return { ...storedTerms(offer.terms), product: offer.product, loanTypeId: type?.id ?? null };
}

export async function newTerms(change: Change, fields: Fields): Promise<Priced & Details> {
  const priced = price(change, fields, await typeOnOffer(change, fields.loanTypeId));
  return { ...priced, ...detailsOf(priced.product, fields) };
}

/** What an edit leaves of the earlier request. Another type brings its own product and rate. */
function keptBy(
  edits: Partial<Fields>,
  asked: AskedTerms,
  type: LoanType | null,
  retyped: boolean,
): AskedTerms {
  const product = type?.product ?? edits.product ?? asked.product;
  const repriced = retyped || (edits.monthlyRatePct ?? edits.termRatePct) != null;
  return {
    ...asked,
    product,
    ...((edits.termMonths ?? edits.instalmentCount) != null && { termMonths: null, instalmentCount: null }),
    ...(repriced && { monthlyRatePct: null, termRatePct: null, instalmentAmount: null }),
    ...(product !== asked.product && { deposit: null }),
  };
}

/** Terms that an edit does not touch stay as they were copied, whatever has become of their type. */
export async function editedTerms(
  change: Change,
  stored: Application,
  edits: Partial<Fields>,
): Promise<Priced & Details> {
  const { product, loanTypeId } = stored;
  const copy = { ...loanTermsOf(stored), product, loanTypeId };
  const asked = askedOf(copy);
  const retyped = edits.loanTypeId !== undefined && edits.loanTypeId !== loanTypeId;
  const type =
    retyped || !loanTypeId
      ? await typeOnOffer(change, edits.loanTypeId)
      : typeAsCopied(await typeNamed(change, loanTypeId), copy);
  const wanted = { ...keptBy(edits, asked, type, retyped), ...edits };
  const priced =
    retyped || differences(wanted, asked) ? price(change, wanted, type) : { ...stored, ...storedTerms(copy) };
  const details = {
    itemDescription: stored.itemDescription,
    serialNumber: stored.serialNumber,
    settlesAccountId: stored.settlesAccountId,
  };
  return {
    ...storedTerms(loanTermsOf(priced)),
    product: priced.product,
    loanTypeId: priced.loanTypeId,
    ...detailsOf(priced.product, { ...details, bankAccount: bankAccountOf(stored), ...edits }),
  };
}

/** Whether this is the request that made the application. Its type, or the day, may have changed since. */
export function isSameRequest(saved: Application, fields: Fields): boolean {
  const byRate = fields.instalmentAmount == null;
  return !differences(
    { ...saved, instalmentCount: loanTermsOf(saved).instalmentCount },
    {
      ...detailsOf(fields.product ?? saved.product, fields),
      product: fields.product,
      loanTypeId: fields.loanTypeId ?? null,
      principal: fields.principal,
      instalmentCount: fields.instalmentCount ?? fields.termMonths ?? 0,
      monthlyRatePct: byRate ? (fields.monthlyRatePct ?? undefined) : undefined,
      termRatePct: byRate ? (fields.termRatePct ?? undefined) : undefined,
      instalmentAmount: fields.instalmentAmount ?? null,
      firstDueOn: fields.firstDueOn ?? null,
      deposit: fields.deposit ?? 0,
    },
  );
}

/** Leaves out the terms that every plain loan has. */
export function auditedTerms({ serialKey: _key, ...terms }: Priced & Details): object {
  const { product, principal, termMonths, monthlyRatePct } = terms;
  const special = differences(storedTerms(plainTermsOf(terms)), terms)?.after ?? {};
  const given = Object.entries(special).filter(([, value]) => value !== null);
  return { product, principal, termMonths, monthlyRatePct, ...Object.fromEntries(given) };
}
