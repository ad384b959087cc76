import { accountNoOf, type AuditEntry } from '@lending/core';
import type { Db } from '../../../db/tables';

type Subject = NonNullable<AuditEntry['subject']>;

function accountSubject({ id, number, fullName }: { id: string; number: number; fullName: string }): Subject {
  return { id, kind: 'account', name: `${fullName}, ${accountNoOf(number)}` };
}

/** What people call each of these ids, where it is a person's, a branch's or an account's. A payment goes by its account. */
export async function findSubjects(db: Db, ids: string[]): Promise<Map<string, Subject>> {
  if (ids.length === 0) return new Map();
  const [clients, staff, branches, accounts, payments] = await Promise.all([
    db.selectFrom('clients').select(['id', 'fullName as name']).where('id', 'in', ids).execute(),
    db.selectFrom('staff').select(['id', 'name']).where('id', 'in', ids).execute(),
    db.selectFrom('branches').select(['id', 'name']).where('id', 'in', ids).execute(),
    db
      .selectFrom('accounts')
      .innerJoin('clients', 'clients.id', 'accounts.clientId')
      .select(['accounts.id', 'accounts.number', 'fullName'])
      .where('accounts.id', 'in', ids)
      .execute(),
    db
      .selectFrom('payments')
      .innerJoin('accounts', 'accounts.id', 'payments.accountId')
      .innerJoin('clients', 'clients.id', 'accounts.clientId')
      .select(['payments.id as paymentId', 'accounts.id', 'accounts.number', 'fullName'])
      .where('payments.id', 'in', ids)
      .execute(),
  ]);
  const subjects: Subject[] = [
    ...clients.map((row): Subject => ({ ...row, kind: 'client' })),
    ...staff.map((row): Subject => ({ ...row, kind: 'staff' })),
    ...branches.map((row): Subject => ({ ...row, kind: 'branch' })),
    ...accounts.map(accountSubject),
  ];
  return new Map([
    ...subjects.map((subject) => [subject.id, subject] as const),
    ...payments.map((row) => [row.paymentId, accountSubject(row)] as const),
  ]);
}
