import {
  allowsStep,
  type Application,
  type ApplicationEdits,
  type NewApplication,
  incompleteProblem,
  Refusal,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { Row } from '../../../db/tables';
import { newId } from '../../../ids';
import { requireAsSeen } from '../../../seen';
import { differences } from '../../base/audit/record';
import { idReused } from '../../base/ids/id-use';
import {
  describeGuarantors,
  guarantorsInWords,
  isSameNaming,
  replaceGuarantors,
  withoutConsent,
} from '../../books/guarantors/naming';
import { readGuarantors } from '../../books/guarantors/queries';
import { loanTermsOf, storedTerms } from '../../books/loans/terms';
import { lockClient } from '../../people/clients/queries';
import { offerCover } from './cover';
import { requireMayBorrow, requireSerialFree } from './guards';
import { requireMayTakeOver } from './makers';
import { addPledges, pledgedIds, replacePledges, requirePledgeable } from './pledges';
import { bankAccountOf, getApplication, lockApplication } from './queries';
import { requireSettleable } from './settling';
import { auditApplication, reopenApplication, requireStep } from './steps';
import { auditedTerms, editedTerms, isSameRequest, newTerms } from './terms';

export function createApplication(
  context: Context,
  caller: Caller,
  fields: NewApplication,
): Promise<Application> {
  const { id = newId(), clientId, collateralIds = [], guarantors = [] } = fields;
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const client = await lockClient(tx, caller.scope, clientId);
    const { orgId, branchId, dob } = client;
    const first = await tx.selectFrom('applications').selectAll().where('id', '=', id).executeTakeFirst();
    if (first) {
      const saved = { ...first, draft: first.status === 'draft', pledged: (await pledgedIds(tx, id)).join() };
      const pledged = [...new Set(collateralIds)].sort().join();
      const differs = differences(saved, { clientId, draft: fields.draft ?? false, pledged });
      const sameGuarantors = isSameNaming(await readGuarantors(tx, id), guarantors);
      if (differs || !sameGuarantors || !isSameRequest(first, fields)) throw idReused();
      return getApplication(tx, caller, id);
    }

    const terms = await newTerms(change, fields);
    const incomplete = incompleteProblem(client);
    if (incomplete) throw new Refusal('conflict', incomplete);
    await requireMayBorrow(change, caller.scope, branchId, dob);
    await requireSerialFree(change, { ...terms, id });
    await requireSettleable(change, { ...terms, clientId });
    await requirePledgeable(tx, { clientId }, collateralIds);
    const named = await describeGuarantors(change, caller.scope, clientId, guarantors);
    if (!fields.draft) await offerCover(change, { ...terms, id, clientId }, named);
    const status = fields.draft ? 'draft' : 'submitted';
    await tx
      .insertInto('applications')
      .values({
        ...terms,
        id,
        orgId,
        branchId,
        clientId,
        status,
        imported: false,
        createdBy: caller.id,
        createdAt: change.now,
      })
      .execute();
    await addPledges(tx, id, collateralIds);
    await replaceGuarantors(tx, id, named);
    const action = fields.draft ? 'drafted' : 'submitted';
    await auditApplication(
      change,
      { id, clientId },
      {
        action,
        after: { ...auditedTerms(terms), collateralIds, guarantors: guarantorsInWords(change, named) },
      },
    );
    return getApplication(tx, caller, id);
  });
}

function statusAfterEdit({ status }: Row<'applications'>, draft: boolean | undefined): 'draft' | 'submitted' {
  return status === 'draft' && draft !== false ? 'draft' : 'submitted';
}

/** With `draft: false` the application is submitted in the caller's name, even where nothing in it changed. */
export function editApplication(
  context: Context,
  caller: Caller,
  id: string,
  { seen, ...edits }: ApplicationEdits,
): Promise<Application> {
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const application = await lockApplication(tx, caller.scope, id);
    requireStep(application, 'edit');
    const pledged = await pledgedIds(tx, id);
    const stored = {
      ...application,
      ...loanTermsOf(application),
      bankAccount: bankAccountOf(application),
      collateralIds: pledged,
      guarantors: await readGuarantors(tx, id),
    };
    requireAsSeen(stored, seen, edits);
    const terms = await editedTerms(change, application, edits);
    const collateralIds = [...new Set(edits.collateralIds ?? pledged)].sort();
    const status = statusAfterEdit(application, edits.draft);
    const before = {
      ...application,
      ...storedTerms(stored),
      collateralIds: pledged.join(),
      guarantors: guarantorsInWords(change, stored.guarantors),
    };
    const { serialKey: _key, ...shown } = terms;
    // A guarantor agreed to the loan as it then was.
    const standing = differences(before, shown) ? stored.guarantors.map(withoutConsent) : stored.guarantors;
    const named = edits.guarantors
      ? await describeGuarantors(change, caller.scope, application.clientId, edits.guarantors, standing)
      : standing;
    const after = {
      ...shown,
      collateralIds: collateralIds.join(),
      guarantors: guarantorsInWords(change, named),
    };
    const handover = { status, createdBy: caller.id };
    const edited = differences(before, after) ?? !isSameNaming(stored.guarantors, named);
    const changed = edited || (edits.draft === false && differences(before, handover));
    if (!changed) return getApplication(tx, caller, id);

    if (!edited && allowsStep(application.status, 'turnDown')) await requireMayTakeOver(change, application);
    await requireMayBorrow(change, caller.scope, application.branchId, application.clientDob);
    await requirePledgeable(tx, application, collateralIds);
    await requireSerialFree(change, { ...terms, id });
    await requireSettleable(change, { ...application, ...terms });
    await tx.updateTable('applications').set(terms).where('id', '=', id).execute();
    await replacePledges(tx, id, collateralIds);
    await replaceGuarantors(tx, id, named);
    await reopenApplication(change, application, status);
    if (status === 'submitted') await offerCover(change, { ...application, ...terms }, named);
    const submission = application.status === 'draft' ? 'submitted' : 'resubmitted';
    await auditApplication(change, application, {
      action: status === 'draft' ? 'edited' : submission,
      ...differences(before, { ...after, ...handover }),
    });
    return getApplication(tx, caller, id);
  });
}

export function discardDraft(context: Context, caller: Caller, id: string): Promise<Record<string, never>> {
  return makeChange(context, caller, async (change) => {
    const { tx } = change;
    const application = await lockApplication(tx, caller.scope, id);
    requireStep(application, 'discard');
    await replacePledges(tx, id, []);
    await replaceGuarantors(tx, id, []);
    await tx.deleteFrom('applications').where('id', '=', id).execute();
    await auditApplication(change, application, { action: 'discarded' });
    return {};
  });
}
