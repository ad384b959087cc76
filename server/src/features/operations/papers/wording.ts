import type { Wording, WordingEdits } from '@lending/core';
import type { Caller } from '../../../caller';
import { makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { Db } from '../../../db/tables';
import { requireAsSeen } from '../../../seen';
import { differences, recordAudit } from '../../base/audit/record';
import { addWording, latestWordingNumber, readWording } from '../../books/agreements/wording';

export async function getWording(db: Db, orgId: string): Promise<Wording> {
  return readWording(db, await latestWordingNumber(db, orgId));
}

export function editWording(
  context: Context,
  caller: Caller,
  { seen, ...edits }: WordingEdits,
): Promise<Wording> {
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const { id } = change.organization;
    await tx.selectFrom('organizations').select('id').where('id', '=', id).forNoKeyUpdate().execute();
    const present = await getWording(tx, id);
    requireAsSeen(present, seen, edits);
    const changed = differences(present, edits);
    if (!changed) return present;
    const wording = { ...present, ...changed.after };
    await addWording(tx, id, wording);
    await recordAudit(change, {
      entity: 'organization',
      entityId: id,
      action: 'wording_changed',
      ...changed,
    });
    return wording;
  });
}
