import type { ReactElement } from 'react';
import { type Membership, potWithdrawalRoutes, potWordsOf, STAFF, totalOfPots } from '@lending/core';
import { Button, EmptyState, Loaded, Notice, Page, Stack, toast } from '@/components/base';
import { PotPage, type PotProps } from '@/components/members/PotPage';
import { WithdrawalForm } from '@/components/members/WithdrawalForm';
import { useGo } from '@/hooks/useGo';
import { useMember } from '@/hooks/useMember';
import { useAttemptId, useSend } from '@/hooks/useSend';
import { useHasRole, useMe, useMoney } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';
import { send } from '@/store/send';

function Withdraw({ member, shown: { pot, name, free } }: PotProps): ReactElement {
  const go = useGo();
  const staff = useHasRole(STAFF);
  return (
    <WithdrawalForm
      title="Withdraw"
      member={member}
      source={`From ${name}`}
      most={free}
      request={(body) => send(potWithdrawalRoutes.ask, { params: { id: member.clientId, pot }, body })}
      onAsked={(id) => go.replace(staff ? 'PotWithdrawal' : 'Withdrawal', { id })}
    />
  );
}

export function WithdrawScreen({ route: { params } }: ScreenProps<'Withdraw'>): ReactElement {
  return <PotPage title="Withdraw" params={params} page={Withdraw} />;
}

const LEAVE = 'End membership';

function LeaveWithNothing({ member }: { member: Membership }): ReactElement {
  const go = useGo();
  const [id] = useAttemptId();
  const leave = useSend(potWithdrawalRoutes.leave);
  async function end(): Promise<void> {
    const outcome = await leave.send({ params: { id: member.clientId }, body: { id, channel: 'cash' } });
    if (!outcome.ok) return;
    toast.success('Membership ended');
    go.back();
  }
  const footer = (
    <Stack gap="sm">
      <Notice tone="bad" message={leave.failure?.message} />
      <Button tone="bad" label="End it now" busy={leave.busy} needsConnection onPress={end} />
    </Stack>
  );
  return (
    <Page title={LEAVE} subtitle={member.clientName} footer={footer}>
      <EmptyState icon="wallet" title="Nothing to pay out" message="They stay a client, and get an SMS." />
    </Page>
  );
}

export function LeaveScreen({ route: { params } }: ScreenProps<'Leave'>): ReactElement {
  const go = useGo();
  const { organization } = useMe();
  const { money } = useMoney();
  const read = useMember(params.clientId);
  const member = read.data;
  if (!member) {
    return (
      <Page title={LEAVE} reads={[read]}>
        <Loaded read={read}>{() => null}</Loaded>
      </Page>
    );
  }
  const total = totalOfPots(member);
  if (total === 0) return <LeaveWithNothing member={member} />;
  return (
    <WithdrawalForm
      whole
      title={LEAVE}
      member={member}
      source={`From ${potWordsOf(organization, member)}`}
      most={total}
      request={(body) => send(potWithdrawalRoutes.leave, { params: { id: member.clientId }, body })}
      onAsked={(id) => go.replace('PotWithdrawal', { id })}
    >
      <Notice
        tone="accent"
        message={`All ${money(total)} is paid out as one withdrawal, and the membership ends when it is paid. They must have no open loan, and guarantee none.`}
      />
    </WithdrawalForm>
  );
}
