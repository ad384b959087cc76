import { type Day, type Guarantee, type Guarantor, termsWords } from '@lending/core';
import { sql } from 'kysely';
import type { Scope } from '../../../db/scope';
import type { Db, Row } from '../../../db/tables';

export function readGuarantors(db: Db, applicationId: string): Promise<Guarantor[]> {
  return db
    .selectFrom('guarantors')
    .leftJoin('clients', 'clients.id', 'guarantors.clientId')
    .select([
      'guarantors.id',
      'clientId',
      sql<string>`coalesce(clients."fullName", guarantors.name)`.as('name'),
      sql<string>`coalesce(clients.phone, guarantors.phone)`.as('phone'),
      sql<string>`coalesce(clients."nationalId", guarantors."nationalId", '')`.as('nationalId'),
      'amount',
      'answer',
    ])
    .where('applicationId', '=', applicationId)
    .orderBy('guarantors.number')
    .execute();
}

type Loan = {
  [Name in 'status' | 'closedAs' | 'bookedOn' | 'oldestUnpaidDue']: Row<'accounts'>[Name] | null;
};

function standingOf(
  { status, closedAs, bookedOn, oldestUnpaidDue }: Loan,
  today: Day,
): Guarantee['standing'] {
  if (closedAs === 'written_off') return closedAs;
  if (status === 'defaulted') return status;
  if (!bookedOn) return 'applied';
  return oldestUnpaidDue && oldestUnpaidDue < today ? 'overdue' : 'running';
}

/** What a client stands behind, including what they signed for before they were registered. */
export async function readGuarantees(
  db: Db,
  scope: Scope,
  client: { id: string; nationalIdKey: string | null },
  today: Day,
): Promise<Guarantee[]> {
  const rows = await db
    .selectFrom('guarantors')
    .innerJoin('applications', 'applications.id', 'guarantors.applicationId')
    .innerJoin('clients', 'clients.id', 'applications.clientId')
    .leftJoin('accounts', (join) =>
      join.onRef('accounts.applicationId', '=', 'applications.id').on('accounts.cancelledAt', 'is', null),
    )
    .select(['guarantors.id', 'amount', 'answer', 'guarantors.applicationId', 'accounts.id as accountId'])
    .select(['fullName', 'applications.orgId', 'applications.branchId'])
    .select(['accounts.status', 'closedAs', 'bookedOn', 'oldestUnpaidDue'])
    .select(['applications.status as stage', 'applications.principal', 'applications.savingsMultiple'])
    .select(['applications.frequency', 'applications.instalmentCount', 'applications.termMonths'])
    .select(({ selectFrom }) =>
      selectFrom('covers')
        .select('held')
        .whereRef('covers.applicationId', '=', 'applications.id')
        .where('covers.clientId', '=', client.id)
        .as('held'),
    )
    .where((eb) =>
      eb('guarantors.clientId', '=', client.id).or('guarantors.nationalIdKey', '=', client.nationalIdKey),
    )
    .where('applications.status', 'not in', ['draft', 'rejected'])
    .where((eb) => eb('closedAs', 'is', null).or('closedAs', '=', 'written_off'))
    .orderBy('guarantors.number', 'desc')
    .execute();
  return rows
    .filter(({ orgId }) => orgId === scope.orgId)
    .map(({ id, amount, answer, applicationId, accountId, fullName, branchId, ...loan }) => ({
      id,
      amount,
      answer,
      principal: loan.principal,
      termWords: termsWords({ ...loan, instalmentCount: loan.instalmentCount ?? loan.termMonths }),
      open: loan.stage === 'submitted',
      pledged: loan.savingsMultiple !== null,
      locked: loan.held ?? 0,
      standing: standingOf(loan, today),
      ...((scope.branchIds?.includes(branchId) ?? true)
        ? { borrowerName: fullName, applicationId, accountId }
        : { borrowerName: null, applicationId: null, accountId: null }),
    }));
}
