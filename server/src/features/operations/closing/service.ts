import { type CloseBooksBody, type Closing, fieldRefusal } from '@lending/core';
import type { Caller } from '../../../caller';
import { makeChange } from '../../../change';
import type { Context } from '../../../context';
import { requireAsSeen } from '../../../seen';
import { recordAudit } from '../../base/audit/record';
import { setClosedThrough } from '../../books/journal/closing';

export function closeBooks(context: Context, caller: Caller, body: CloseBooksBody): Promise<Closing> {
  const { through, reason, seen } = body;
  return makeChange(context, caller, async (change) => {
    if (through && through >= change.today) throw fieldRefusal('through', 'Choose a day before today');
    const before = await setClosedThrough(change, through);
    requireAsSeen({ through: before }, seen, { through });
    if (before !== through) {
      await recordAudit(change, {
        entity: 'organization',
        entityId: change.organization.id,
        action: (through ?? '') < (before ?? '') ? 'books_reopened' : 'books_closed',
        reason: reason || null,
        before: { closedThrough: before },
        after: { closedThrough: through },
      });
    }
    return { through };
  });
}
