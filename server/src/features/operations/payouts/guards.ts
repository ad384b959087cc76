import { awaitsCustomer, Refusal } from '@lending/core';
import { sql, type SqlBool } from 'kysely';
import type { Db, Row } from '../../../db/tables';
import { findLivePayout } from './queries';

/** Only a definite failure allows another attempt. */
export async function requireNoLivePayout(db: Db, account: Row<'accounts'>): Promise<void> {
  if (account.disbursedAt) throw new Refusal('conflict', 'This application has already been disbursed');
  const live = await findLivePayout(db, account.id);
  if (!live) return;
  throw new Refusal(
    'conflict',
    awaitsCustomer(live)
      ? 'A payout is already waiting for the customer to confirm it'
      : 'A payout is already on its way. Wait for the provider to answer.',
  );
}

/** Refuses while an attempt that we called failed may have moved money after all. */
export async function requireNoDoubt(db: Db, applicationId: string): Promise<void> {
  const doubtful = await db
    .selectFrom('payouts')
    .innerJoin('transfers', 'transfers.id', 'payouts.id')
    .select('payouts.id')
    .where('payouts.applicationId', '=', applicationId)
    .where('payouts.status', '=', 'failed')
    .where((row) =>
      row.or([
        row('payouts.problem', 'is not', null),
        row('transfers.problem', 'is not', null),
        row('transfers.state', '=', 'verifying'),
      ]),
    )
    .executeTakeFirst();
  if (doubtful) {
    throw new Refusal(
      'conflict',
      'An earlier transfer for this loan may have arrived. A manager must settle that first.',
    );
  }
}

/** The same for a member, whose pots may not yet show what an earlier withdrawal took. */
export async function requireNoWithdrawalInDoubt(db: Db, clientId: string): Promise<void> {
  const doubtful = await db
    .selectFrom('payouts')
    .innerJoin('transfers', 'transfers.id', 'payouts.id')
    .select('payouts.id')
    .where('payouts.clientId', '=', clientId)
    .where('payouts.accountId', 'is', null)
    .where(
      sql<SqlBool>`(payouts.problem is not null
        or payouts.status = 'failed' and (transfers.problem is not null or transfers.state = 'verifying'))`,
    )
    .executeTakeFirst();
  if (doubtful) {
    throw new Refusal(
      'conflict',
      'An earlier withdrawal may have arrived after it failed. A manager must settle that first.',
    );
  }
}
