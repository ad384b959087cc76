import type { NewSetupCode, SetupCode } from '@lending/core';
import type { Caller } from '../../../caller';
import { makeChange } from '../../../change';
import type { Context } from '../../../context';
import { lockClient } from '../clients/queries';
import { signOutEverywhere } from './devices';
import { drawSetupCode, issueSetupCode } from './setup-codes';

export async function giveClientSetupCode(
  context: Context,
  caller: Caller,
  id: string,
  asked: NewSetupCode,
): Promise<SetupCode> {
  const code = await drawSetupCode();
  return makeChange(context, caller, async (change) => {
    await lockClient(change.tx, caller.scope, id);
    return issueSetupCode(change, { kind: 'client', id }, code, asked);
  });
}

export function endClientSessions(context: Context, caller: Caller, id: string): Promise<{ ended: number }> {
  return makeChange(context, caller, async (change) => {
    await lockClient(change.tx, caller.scope, id);
    return signOutEverywhere(change, { kind: 'client', id });
  });
}
