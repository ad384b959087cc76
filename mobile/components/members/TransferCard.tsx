import { type ReactElement, useState } from 'react';
import { MANAGERS, potNameOf, type PotTransfer, potTransferRoutes } from '@lending/core';
import { Button, Card, Notice, Row, Text, toast } from '@/components/base';
import { ReasonSheet } from '@/components/form';
import { useClock } from '@/hooks/useClock';
import { useConfirm } from '@/hooks/useConfirm';
import { useSend } from '@/hooks/useSend';
import { useHasRole, useMe, useMoney } from '@/hooks/useSession';

export function TransferCard({ transfer }: { transfer: PotTransfer }): ReactElement {
  const me = useMe();
  const manager = useHasRole(MANAGERS);
  const { money } = useMoney();
  const { formatInstant } = useClock();
  const ask = useConfirm();
  const approval = useSend(potTransferRoutes.approve);
  const [declining, setDeclining] = useState(false);
  const params = { id: transfer.id };
  const own = transfer.askedBy === me.id;
  const words = `${money(transfer.amount)} from ${potNameOf(me.organization, transfer.pot)} to ${transfer.to}`;
  async function approve(): Promise<void> {
    const message = `${transfer.clientName}: ${words}. This cannot be undone.`;
    if (!(await ask({ title: 'Approve this transfer?', message, action: 'Yes, move it' }))) return;
    if ((await approval.send({ params })).ok) toast.success('Transfer made');
  }
  return (
    <Card compact>
      <Text variant="strong">{transfer.clientName}</Text>
      <Text>{words}</Text>
      <Text variant="meta">{`Asked by ${transfer.askedByName ?? 'the member'} • ${formatInstant(transfer.createdAt)}`}</Text>
      <Notice tone="bad" message={approval.failure?.message} />
      {(manager || own) && (
        <Row>
          <Button
            grow
            small
            kind="outlined"
            tone="bad"
            label="Decline"
            needsConnection
            onPress={() => setDeclining(true)}
          />
          {manager && !own && (
            <Button grow small label="Approve" busy={approval.busy} needsConnection onPress={approve} />
          )}
        </Row>
      )}
      {declining && (
        <ReasonSheet
          danger
          route={potTransferRoutes.decline}
          options={{ params }}
          title="Decline transfer"
          message="The money is free again, and the member gets an SMS."
          action="Decline it"
          done="Transfer declined"
          onClose={() => setDeclining(false)}
        />
      )}
    </Card>
  );
}
