import { type DisburseRequest, fieldRefusal, found, Refusal } from '@lending/core';
import type { Caller } from '../../caller';
import { makeChange } from '../../change';
import type { Context } from '../../context';
import { inScope } from '../../db/scope';
import { recordAudit } from '../audit/record';
import { createAccount, startAccount } from '../ledger/opening';

export function disburse(
  context: Context,
  caller: Caller,
  applicationId: string,
  { id, channel, net, reference, charge }: DisburseRequest,
): Promise<{ accountId: string }> {
  return makeChange(context, caller, async (change) => {
    const { tx, now } = change;
    const application = found(
      await tx
        .selectFrom('applications')
        .selectAll()
        .where('id', '=', applicationId)
        .where(inScope(caller.scope, 'applications'))
        .forUpdate()
        .executeTakeFirst(),
      'Application',
    );
    const earlier =
      (await tx
        .selectFrom('payouts')
        .select(['applicationId', 'accountId'])
        .where('id', '=', id)
        .executeTakeFirst()) ??
      (await tx
        .selectFrom('accounts')
        .select(['applicationId', 'id as accountId'])
        .where('id', '=', id)
        .executeTakeFirst());
    if (earlier?.applicationId === applicationId) return { accountId: earlier.accountId };
    if (earlier) throw new Refusal('id_reused', 'This id was already used for another disbursement');
    if (application.status !== 'approved')
      throw new Refusal('conflict', 'Only an approved application can be disbursed');

    const { orgId, clientId, principal: gross, product } = application;
    const account = await createAccount(change, application, product === 'credit_sale' ? id : undefined);
    if (product === 'cash_loan') {
      if (!channel) throw fieldRefusal('channel', 'Choose mobile money or bank');
      if (!reference) throw fieldRefusal('reference', 'Enter the reference of the transfer');
      if (!net || net <= 0 || net > gross || (charge ?? gross - net) !== gross - net)
        throw fieldRefusal('net', 'The amount received must be the loan less the charge, and above 0');
      await tx
        .insertInto('payouts')
        .values({
          id,
          orgId,
          clientId,
          applicationId,
          accountId: account.id,
          channel,
          source: 'outside',
          gross,
          charge: gross - net,
          net,
          status: 'sent',
          confirmBy: 'staff',
          confirmedAt: now,
          reference,
          createdBy: caller.id,
          createdAt: now,
          endedAt: now,
        })
        .execute();
    }
    await tx
      .updateTable('applications')
      .set({ status: 'disbursed' })
      .where('id', '=', applicationId)
      .execute();
    await recordAudit(change, { entity: 'application', entityId: applicationId, action: 'disbursed' });
    await startAccount(change, account);
    return { accountId: account.id };
  });
}
