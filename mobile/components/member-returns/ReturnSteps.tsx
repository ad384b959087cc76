import { type ReactElement, useState } from 'react';
import { type MemberReturn, memberReturnRoutes } from '@lending/core';
import { Button, Notice, Row, toast } from '@/components/base';
import { ReasonSheet } from '@/components/form';
import { useConfirm } from '@/hooks/useConfirm';
import { useGo } from '@/hooks/useGo';
import { useSend } from '@/hooks/useSend';
import { useMoney } from '@/hooks/useSession';
import { countOf } from '@/utils/plural';

export function PostingSteps({ shown }: { shown: MemberReturn }): ReactElement {
  const go = useGo();
  const confirm = useConfirm();
  const { money } = useMoney();
  const posting = useSend(memberReturnRoutes.post);
  const discarding = useSend(memberReturnRoutes.discard);
  const params = { id: shown.id };

  async function post(): Promise<void> {
    const title = `Pay ${money(shown.net)} to ${countOf(shown.memberCount, 'member')}?`;
    const message = 'Each is texted, and can then withdraw it.';
    if (!(await confirm({ title, message, action: 'Yes, post it' }))) return;
    if ((await posting.send({ params })).ok) toast.success('Posted');
  }

  async function discard(): Promise<void> {
    if (!(await confirm({ title: 'Discard this return?', action: 'Yes, discard it', danger: true }))) return;
    if (!(await discarding.send({ params })).ok) return;
    toast.success('Discarded');
    go.replace('MemberReturns');
  }
  return (
    <>
      <Notice pinned tone="accent" message={shown.needsAnother} />
      <Notice pinned tone="bad" message={(discarding.failure ?? posting.failure)?.message} />
      <Row>
        <Button
          grow
          kind="outlined"
          tone="bad"
          label="Discard"
          busy={discarding.busy}
          needsConnection
          onPress={discard}
        />
        <Button
          grow
          label="Post"
          busy={posting.busy}
          disabled={shown.needsAnother !== null}
          needsConnection
          onPress={post}
        />
      </Row>
    </>
  );
}

export function PostedSteps({ shown }: { shown: MemberReturn }): ReactElement {
  const go = useGo();
  const { money } = useMoney();
  const [reversing, setReversing] = useState(false);
  const params = { id: shown.id };
  return (
    <>
      {shown.basis === 'pool' && (
        <Button icon="people" label="Share out in cash" onPress={() => go.open('ShareOut', params)} />
      )}
      <Notice
        tone="neutral"
        message={shown.needsAnother && 'If this was a mistake, another manager can reverse it.'}
      />
      {shown.needsAnother === null && (
        <Button
          kind="outlined"
          tone="bad"
          label="Reverse"
          needsConnection
          onPress={() => setReversing(true)}
        />
      )}
      {reversing && (
        <ReasonSheet
          route={memberReturnRoutes.reverse}
          options={{ params }}
          title="Reverse this return"
          message={`${money(shown.net)} is taken back from ${countOf(shown.memberCount, 'member')}, and each is texted. Every one of them must still have the money.`}
          action="Reverse it"
          danger
          done="Reversed"
          onClose={() => setReversing(false)}
        />
      )}
    </>
  );
}
