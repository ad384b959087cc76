import { type Checklist, CHECKLIST_STEPS, type ChecklistStep } from '@lending/core';
import type { Caller } from '../../../caller';
import type { Context } from '../../../context';
import type { Db } from '../../../db/tables';
import { getStoredSettings } from '../../people/providers/queries';

export async function startChecklist(tx: Db, orgId: string): Promise<void> {
  await tx
    .insertInto('checklistSteps')
    .values(CHECKLIST_STEPS.map((step) => ({ orgId, step })))
    .execute();
}

export async function readChecklist(
  { store: { db }, sms }: Context,
  { organization, id }: Caller,
): Promise<Checklist> {
  const orgId = organization.id;
  const exists = async (query: {
    limit(rows: number): { execute(): Promise<unknown[]> };
  }): Promise<boolean> => (await query.limit(1).execute()).length > 0;
  const isDone: Record<ChecklistStep, () => Promise<boolean>> = {
    staff: () => exists(db.selectFrom('staff').select('id').where('orgId', '=', orgId).where('id', '!=', id)),
    sms: async () => sms !== null,
    payments: async () =>
      organization.bankAccountNumber !== null ||
      (await getStoredSettings(db, orgId)).gatewaySettings !== null ||
      exists(db.selectFrom('payCodes').select('id').where('orgId', '=', orgId)),
    loanTypes: () => exists(db.selectFrom('loanTypes').select('id').where('orgId', '=', orgId)),
    import: () =>
      exists(
        db.selectFrom('applications').select('id').where('orgId', '=', orgId).where('imported', '=', true),
      ),
  };
  const listed = await db.selectFrom('checklistSteps').select('step').where('orgId', '=', orgId).execute();
  const stepsLeft: ChecklistStep[] = [];
  for (const step of CHECKLIST_STEPS) {
    if (listed.some((row) => row.step === step) && !(await isDone[step]())) stepsLeft.push(step);
  }
  return { stepsLeft };
}

export async function skipStep(context: Context, caller: Caller, step: ChecklistStep): Promise<Checklist> {
  await context.store.transact((tx) =>
    tx
      .deleteFrom('checklistSteps')
      .where('orgId', '=', caller.organization.id)
      .where('step', '=', step)
      .execute(),
  );
  return readChecklist(context, caller);
}
