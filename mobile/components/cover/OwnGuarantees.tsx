import type { ReactElement } from 'react';
import { coverRoutes, type Guarantee, potNameOf } from '@lending/core';
import { Button, Card, Notice, Row, Text, toast } from '@/components/base';
import { GuaranteesCard } from '@/components/guarantors/GuarantorCards';
import { useConfirm } from '@/hooks/useConfirm';
import { useSend } from '@/hooks/useSend';
import { useMe, useMoney } from '@/hooks/useSession';
import { isRefusal } from '@/services/failure';

function RequestCard({ request }: { request: Guarantee }): ReactElement {
  const { organization } = useMe();
  const { money } = useMoney();
  const confirm = useConfirm();
  const answering = useSend(coverRoutes.answer);
  const { id, borrowerName, amount, principal, termWords, pledged, answer } = request;
  const agreed = answer === 'agreed' || answer === 'signed';
  const risk = pledged
    ? `${money(amount)} of your ${potNameOf(organization, 'deposits')} is locked once the loan is approved, and freed as it is repaid. If they do not pay, it can be taken.`
    : `If they do not pay, you can be asked for ${money(amount)}.`;

  async function reply(agree: boolean): Promise<void> {
    const question = agree
      ? { title: `Guarantee ${borrowerName}?`, message: risk, action: 'Yes, I agree' }
      : { title: `Decline to guarantee ${borrowerName}?`, action: 'Yes, decline' };
    if (!(await confirm(question))) return;
    const outcome = await answering.send({ params: { id }, body: { agree } });
    if (outcome.ok) toast.success(agree ? 'You agreed' : 'You declined');
    // An edited application replaces this card, and would take a notice with it.
    else if (isRefusal(outcome.failure, 'not_found'))
      toast.error('This request has changed. Look at it again.');
  }
  return (
    <Card
      title={
        agreed ? `You agreed to guarantee ${borrowerName}` : `${borrowerName} asks you to be a guarantor`
      }
    >
      <Text>
        For {money(amount)} of a loan of {money(principal)}, over {termWords}.
      </Text>
      <Text variant="caption">{agreed ? 'You can change your mind until it is approved.' : risk}</Text>
      <Notice tone="bad" message={answering.failure?.message} />
      <Row>
        <Button
          grow
          kind="outlined"
          label="Decline"
          disabled={answering.busy}
          needsConnection
          onPress={() => reply(false)}
        />
        {!agreed && (
          <Button grow label="Agree" disabled={answering.busy} needsConnection onPress={() => reply(true)} />
        )}
      </Row>
    </Card>
  );
}

/** On a member's Home: the requests that they can still answer. */
export function GuaranteeRequests({ guarantees = [] }: { guarantees?: Guarantee[] }): ReactElement {
  return (
    <>
      {guarantees
        .filter(({ open, answer }) => open && answer !== 'declined')
        .map((request) => (
          <RequestCard key={request.id} request={request} />
        ))}
    </>
  );
}

/** The loans that they already stand behind, which are not theirs to open. */
export function OwnGuarantees({ guarantees = [] }: { guarantees?: Guarantee[] }): ReactElement {
  const standing = guarantees.filter(({ open, answer }) => !open && answer !== 'declined');
  return (
    <GuaranteesCard
      guarantees={standing.map((each) => ({ ...each, accountId: null, applicationId: null }))}
    />
  );
}
