import assert from 'node:assert';
import { credit, type Day, debit } from '@lending/core';
import type { Change } from '../../../change';
import type { Row } from '../../../db/tables';
import { mirrorOf, postEntry } from './post';
import { readStandingEntries } from './queries';

interface UnmatchedMoney {
  /** The record that lists it for a manager. */
  id: string;
  branchId: string | null;
  channel: Row<'payments'>['channel'];
  amount: number;
  paidOn: Day;
}

/** Money that has arrived and cannot yet be anyone's payment. */
export async function receiveUnmatched(change: Change, money: UnmatchedMoney): Promise<void> {
  const { id, branchId, channel, amount, paidOn } = money;
  await postEntry(change, {
    kind: 'unmatched_received',
    branchId,
    amount,
    sourceId: id,
    // A phone's clock may have been ahead.
    happenedOn: paidOn < change.today ? paidOn : change.today,
    postings: [debit(channel, amount), credit('unmatched', amount)],
  });
}

/**
 * Takes it out again: given back, or on the day of the payment that it becomes. That payment is then like any other,
 * and reversing it does not bring the money back here.
 */
export async function releaseUnmatched(
  change: Change,
  id: string,
  kind: 'unmatched_assigned' | 'unmatched_returned',
  day = change.today,
): Promise<void> {
  const [received] = await readStandingEntries(change.tx, { sourceId: id, kind: 'unmatched_received' });
  assert(received, 'unmatched money is released once');
  const happenedOn = day > received.day ? day : received.day;
  await postEntry(change, await mirrorOf(change, received, { kind, happenedOn }));
}
