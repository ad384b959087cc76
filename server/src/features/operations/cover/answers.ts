import { found, type GuarantorAnswer, Refusal } from '@lending/core';
import type { Caller } from '../../../caller';
import type { Change } from '../../../change';
import { wholeOrganization } from '../../../db/scope';
import { setAnswer } from '../../books/guarantors/naming';
import { readGuarantors } from '../../books/guarantors/queries';
import { lockApplication } from '../applications/queries';
import { auditApplication } from '../applications/steps';

/** An edit of the application gives its guarantors new ids, so nobody answers for terms that they were not shown. */
export async function answerGuarantee(
  change: Change,
  { scope }: Caller,
  id: string,
  answer: GuarantorAnswer,
): Promise<Record<string, never>> {
  const { tx } = change;
  const named = await tx.selectFrom('guarantors').selectAll().where('id', '=', id).executeTakeFirst();
  const mine = !scope.clientId || named?.clientId === scope.clientId;
  const { applicationId } = found(mine ? named : undefined, 'Request');
  // The guarantor may not see the application, which is somebody else's.
  const application = await lockApplication(
    tx,
    scope.clientId ? wholeOrganization(scope.orgId) : scope,
    applicationId,
  );
  const guarantor = found(
    (await readGuarantors(tx, applicationId)).find((each) => each.id === id),
    'Request',
  );
  if (guarantor.answer === answer) return {};
  if (application.status !== 'submitted')
    throw new Refusal('conflict', 'This application is not waiting for an answer');
  if (answer === 'signed' && guarantor.answer)
    throw new Refusal('conflict', `${guarantor.name} has already ${guarantor.answer} in their own app`);
  await setAnswer(tx, id, answer);
  const after = { guarantor: guarantor.name, amount: guarantor.amount };
  await auditApplication(change, application, { action: `guarantee_${answer}`, after });
  return {};
}
