import type { ReactElement } from 'react';
import { type AccountSummary, STAFF } from '@lending/core';
import { Notice } from '@/components/base';
import { useGo } from '@/hooks/useGo';
import { useHasRole, useMoney } from '@/hooks/useSession';

/** Cash that was paid but is not yet in the balance, so that nobody asks for it or enters it again. */
export function RefusedCashNotice({
  account: { refusedCash },
}: {
  account: AccountSummary;
}): ReactElement | null {
  const go = useGo();
  const staff = useHasRole(STAFF);
  const { money } = useMoney();
  if (!refusedCash) return null;
  return (
    <Notice
      title={`${money(refusedCash)} in cash is waiting for a manager`}
      message={`It was received, but is not in the balance yet. Do not ${staff ? 'enter' : 'pay'} it again.`}
      action={
        go.canOpen('RefusedCash') ? { label: 'Resolve', onPress: () => go.open('RefusedCash') } : undefined
      }
    />
  );
}

export function HeldMoneyNotice({ account }: { account: AccountSummary | undefined }): ReactElement | null {
  const go = useGo();
  const staff = useHasRole(STAFF);
  const { money } = useMoney();
  if (!account?.heldForClient) return null;
  return (
    <Notice
      tone="accent"
      icon="wallet"
      title={`${money(account.heldForClient)} is held for ${staff ? account.clientName : 'you'}`}
      message="More was paid than was owed. A manager refunds it or pays it to an account."
      action={go.canOpen('HeldMoney') ? { label: 'Resolve', onPress: () => go.open('HeldMoney') } : undefined}
    />
  );
}
