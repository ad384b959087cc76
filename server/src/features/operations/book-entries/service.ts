import assert from 'node:assert';
import {
  type BookEntry,
  type BookEntryBody,
  bookEntryPostingsOf,
  fieldRefusal,
  Refusal,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { makeChange } from '../../../change';
import type { Context } from '../../../context';
import { differences, recordAudit } from '../../base/audit/record';
import { findIdUse, idReused } from '../../base/ids/id-use';
import { mirrorOf, postEntry } from '../../books/journal/post';
import { readStandingEntries } from '../../books/journal/queries';
import { narrowToBranch } from '../../people/branches/queries';
import { getBookEntry } from './queries';

export function recordBookEntry(context: Context, caller: Caller, body: BookEntryBody): Promise<BookEntry> {
  const { id, kind, amount, channel, branchId = null, note = null } = body;
  const { orgId } = caller.scope;
  const details = {
    kind,
    amount,
    channel,
    toChannel: kind === 'transfer' ? (body.toChannel ?? null) : null,
    branchId,
    note,
  };
  return makeChange(context, caller, async (change) => {
    const { tx, today, now, actor } = change;
    await narrowToBranch(tx, caller.scope, branchId ?? undefined);
    const earlier = await tx.selectFrom('bookEntries').selectAll().where('id', '=', id).executeTakeFirst();
    if (earlier) {
      if (differences(earlier, { ...details, orgId, happenedOn: body.happenedOn })) throw idReused();
      return getBookEntry(tx, orgId, id);
    }
    if (await findIdUse(tx, id)) throw idReused();
    const { happenedOn = today } = body;
    if (happenedOn > today) throw fieldRefusal('happenedOn', 'The date cannot be in the future');

    const postings = bookEntryPostingsOf(details);
    const entry = await postEntry(change, { kind, amount, branchId, happenedOn, sourceId: id, postings });
    assert(actor.id, 'an administrator records it');
    await tx
      .insertInto('bookEntries')
      .values({
        ...details,
        id,
        orgId,
        happenedOn,
        entryNumber: entry.number,
        recordedBy: actor.id,
        createdAt: now,
      })
      .execute();
    await recordAudit(change, {
      entity: 'book_entry',
      entityId: id,
      action: 'recorded',
      after: { ...details, happenedOn },
    });
    return getBookEntry(tx, orgId, id);
  });
}

export function reverseBookEntry(
  context: Context,
  caller: Caller,
  id: string,
  reason: string,
): Promise<BookEntry> {
  const { orgId } = caller.scope;
  return makeChange(context, caller, async (change) => {
    const { tx, now } = change;
    const { kind, amount, happenedOn } = await getBookEntry(tx, orgId, id);
    const reversed = await tx
      .updateTable('bookEntries')
      .set({ reversedAt: now, reversalReason: reason })
      .where('id', '=', id)
      .where('reversedAt', 'is', null)
      .returning('id')
      .executeTakeFirst();
    if (!reversed) throw new Refusal('conflict', 'This entry has already been reversed');
    const [entry] = await readStandingEntries(tx, { sourceId: id, kind });
    assert(entry, 'a book entry stands until it is reversed');
    // On the day that it was counted, which is later than its own if that day was closed.
    await postEntry(
      change,
      await mirrorOf(change, entry, { kind: 'book_entry_reversed', happenedOn: entry.day }),
    );
    await recordAudit(change, {
      entity: 'book_entry',
      entityId: id,
      action: 'reversed',
      reason,
      before: { kind, amount, happenedOn },
    });
    return getBookEntry(tx, orgId, id);
  });
}
