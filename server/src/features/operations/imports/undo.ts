import { setTimeout as sleep } from 'node:timers/promises';
import { accountNoOf, type PastImport, Refusal } from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { Scope } from '../../../db/scope';
import type { Db, Row } from '../../../db/tables';
import { inLendersTurn } from '../../base/spreadsheets/turns';
import type { Entry } from '../../books/journal/post';
import { readStandingEntries } from '../../books/journal/queries';
import { lockAccount } from '../../books/loans/balance';
import { getMember, lockMember } from '../../books/savings/members';
import { restsOnOpening, undoOpening } from '../../books/savings/opening';
import { cancelRefusal, cancelStarted } from '../payouts/cancel';
import { getImport, lockImports, markImportUndone } from './records';

/** On SQLite a payment waits behind a whole batch. */
const STEPS_PER_BATCH = 25;
const PAUSE_MS = 3;

/** One loan, or one member's opening balances. */
interface Step {
  /** Throws where something rests on it. */
  check(db: Db): Promise<void>;
  undo(change: Change): Promise<void>;
}

const refusal = (what: string, why: string): Refusal =>
  new Refusal('conflict', `This import cannot be undone, because of ${what}. ${why}`);

function loanStep(scope: Scope, id: string, reason: string): Step {
  async function requireFree(db: Db, account: Row<'accounts'>): Promise<void> {
    const why = account.frozenOn
      ? 'A top-up is on its way to settle it.'
      : (await cancelRefusal(db, account))?.message;
    if (why) throw refusal(`account ${accountNoOf(account.number)}`, why);
  }
  return {
    check: async (db) =>
      requireFree(
        db,
        await db.selectFrom('accounts').selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
      ),
    async undo(change) {
      const account = await lockAccount(change.tx, scope, id);
      if (account.cancelledAt) return;
      await requireFree(change.tx, account);
      await cancelStarted(change, account, reason, { quietly: true });
    },
  };
}

function memberStep(scope: Scope, entry: Entry & { clientId: string }): Step {
  const { clientId } = entry;
  async function check(db: Db): Promise<void> {
    if (!(await restsOnOpening(db, clientId))) return;
    const { memberNo } = await getMember(db, scope, clientId);
    throw refusal(`member ${memberNo}`, 'Their money has since moved, or is locked or set aside.');
  }
  return {
    check,
    async undo(change) {
      await lockMember(change.tx, scope, clientId);
      const mirror = change.tx.selectFrom('journal').select('number').where('reverses', '=', entry.number);
      if (await mirror.executeTakeFirst()) return;
      await check(change.tx);
      await undoOpening(change, entry);
    },
  };
}

async function readSteps(db: Db, scope: Scope, id: string, reason: string): Promise<Step[]> {
  const accounts = await db
    .selectFrom('journal')
    .innerJoin('accounts', 'accounts.number', 'journal.accountNumber')
    .select('accounts.id')
    .where('sourceId', '=', id)
    .where('kind', '=', 'import')
    .where('cancelledAt', 'is', null)
    .orderBy('journal.number')
    .execute();
  const openings = await readStandingEntries(db, { sourceId: id, kind: 'pot_opening' });
  return [
    ...accounts.map((account) => loanStep(scope, account.id, reason)),
    ...openings.flatMap(({ clientId, ...entry }) =>
      clientId ? memberStep(scope, { ...entry, clientId }) : [],
    ),
  ];
}

/**
 * Checks everything first, and then goes a batch at a time, so that other work carries on. If it is interrupted, or
 * a payment arrives meanwhile, asking again does the rest. Clients and member numbers stay, and only members are texted.
 */
export function undoImport(
  context: Context,
  caller: Caller,
  id: string,
  reason: string,
): Promise<PastImport> {
  const { db } = context.store;
  const { scope } = caller;
  return inLendersTurn(scope.orgId, async () => {
    await getImport(db, scope.orgId, id);
    const steps = await readSteps(db, scope, id, reason);
    for (const [place, step] of steps.entries()) {
      await step.check(db);
      if (place % STEPS_PER_BATCH === 0) await sleep(0);
    }
    while (steps.length > 0) {
      const batch = steps.splice(0, STEPS_PER_BATCH);
      await makeChange(
        context,
        caller,
        async (change) => {
          await lockImports(change);
          for (const step of batch) await step.undo(change);
        },
        'long',
      );
      await sleep(PAUSE_MS);
    }
    await makeChange(context, caller, (change) => markImportUndone(change, id, reason));
    return getImport(db, scope.orgId, id);
  });
}
