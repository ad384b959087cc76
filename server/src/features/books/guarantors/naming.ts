import {
  fieldRefusal,
  formatMoney,
  type Guarantor,
  keyOf,
  type NewGuarantor,
  normalizeNationalId,
  normalizePhone,
  phoneProblem,
} from '@lending/core';
import type { Change } from '../../../change';
import type { Scope } from '../../../db/scope';
import type { Db } from '../../../db/tables';
import { newId } from '../../../ids';
import { findClient } from '../../people/clients/queries';

type Named = Omit<Guarantor, 'id'>;

const FIELD = 'guarantors';

const personOf = ({ clientId, nationalId = '' }: Pick<NewGuarantor, 'clientId' | 'nationalId'>): string =>
  clientId ?? keyOf(nationalId);

async function describeClient(tx: Db, scope: Scope, id: string): Promise<Omit<Named, 'amount' | 'answer'>> {
  const client = await findClient(tx, scope, id);
  if (!client) throw fieldRefusal(FIELD, 'This guarantor was not found among your clients', 'not_found');
  return { clientId: id, name: client.fullName, phone: client.phone, nationalId: client.nationalId ?? '' };
}

async function describeOutsider(
  { tx, organization }: Change,
  { name = '', phone = '', nationalId = '' }: NewGuarantor,
  isNew: boolean,
): Promise<Omit<Named, 'amount' | 'answer'>> {
  const problem = phoneProblem(phone, organization.country);
  const number = normalizePhone(phone, organization.country);
  if (problem || !number) throw fieldRefusal(FIELD, `${name}: ${problem}`);
  const registered = await tx
    .selectFrom('clients')
    .select('id')
    .where('orgId', '=', organization.id)
    .where('nationalIdKey', '=', keyOf(nationalId))
    .executeTakeFirst();
  if (registered && isNew) {
    const message = `${name}'s national ID is a client's. Choose them from the clients, or ask a manager`;
    throw fieldRefusal(FIELD, message, 'duplicate');
  }
  return { clientId: null, name, phone: number, nationalId: normalizeNationalId(nationalId) };
}

/**
 * The guarantors that were asked for, checked and in full. One who is `already` named may be in any branch,
 * and keeps their answer while their amount stays.
 */
export async function describeGuarantors(
  change: Change,
  scope: Scope,
  borrowerId: string,
  asked: readonly NewGuarantor[],
  already: readonly Guarantor[] = [],
): Promise<Named[]> {
  const named: Named[] = [];
  for (const guarantor of asked) {
    const { clientId, amount, signed } = guarantor;
    const before = already.find((other) => personOf(other) === personOf(guarantor));
    if (clientId === borrowerId) throw fieldRefusal(FIELD, 'Nobody guarantees their own loan');
    const person = clientId
      ? (before ?? (await describeClient(change.tx, scope, clientId)))
      : await describeOutsider(change, guarantor, !before);
    if (named.some((other) => personOf(other) === personOf(person)))
      throw fieldRefusal(FIELD, `${person.name} is named twice`);
    const kept = before?.amount === amount && (before.answer !== 'signed' || signed !== false);
    const { name, phone, nationalId } = person;
    const answer = signed && before?.answer !== 'declined' ? 'signed' : kept ? before.answer : null;
    named.push({ clientId: person.clientId, name, phone, nationalId, amount, answer });
  }
  return named;
}

/** For the audit trail, and to tell whether anything changed. */
export function guarantorsInWords({ organization }: Change, guarantors: readonly Named[]): string | null {
  const lines = guarantors.map(({ name, phone, nationalId, amount, answer }) => {
    const details = [phone, nationalId && `ID ending ${nationalId.slice(-4)}`, answer].filter(Boolean);
    return `${name} (${details.join(', ')}) for ${formatMoney(amount, organization.currency)}`;
  });
  return lines.join('; ') || null;
}

export function isSameNaming(stored: readonly Named[], asked: readonly NewGuarantor[]): boolean {
  const summary = (list: readonly Pick<NewGuarantor, 'clientId' | 'nationalId' | 'amount'>[]): string =>
    list.map((guarantor) => `${personOf(guarantor)} ${guarantor.amount}`).join();
  return summary(stored) === summary(asked);
}

/** Call it with the borrower locked. */
export async function replaceGuarantors(
  tx: Db,
  applicationId: string,
  named: readonly Named[],
): Promise<void> {
  await tx.deleteFrom('guarantors').where('applicationId', '=', applicationId).execute();
  const rows = named.map(({ clientId, name, phone, nationalId, amount, answer }) => ({
    id: newId(),
    applicationId,
    clientId,
    amount,
    answer,
    ...(!clientId && { name, phone, nationalId, nationalIdKey: keyOf(nationalId) }),
  }));
  if (rows.length > 0) await tx.insertInto('guarantors').values(rows).execute();
}

export function withoutConsent(guarantor: Guarantor): Guarantor {
  return guarantor.answer === 'declined' ? guarantor : { ...guarantor, answer: null };
}

export async function setAnswer(tx: Db, id: string, answer: Guarantor['answer']): Promise<void> {
  await tx.updateTable('guarantors').set({ answer }).where('id', '=', id).execute();
}
