import type { ReactElement } from 'react';
import { payoutRoutes } from '@lending/core';
import { Button, Card, Notice, Stack, StatementRow } from '@/components/base';
import { RepaymentTerms } from '@/components/payouts/RepaymentTerms';
import { useConfirm } from '@/hooks/useConfirm';
import { useAttemptId, useSend } from '@/hooks/useSend';
import { useMoney } from '@/hooks/useSession';
import { DisbursePage, type DisburseProps } from './DisbursePage';

export function HandOver({ loan, read }: DisburseProps): ReactElement {
  const { money } = useMoney();
  const confirm = useConfirm();
  const [id] = useAttemptId();
  const { send, busy, failure } = useSend(payoutRoutes.disburse);
  async function handOver(): Promise<void> {
    const question = {
      title: `Does ${loan.clientName} have the goods?`,
      message: 'Repayments run from today. This cannot be undone.',
      action: 'Yes, start the account',
    };
    if (await confirm(question))
      await send({ params: { id: loan.applicationId }, body: { id, seen: { revision: loan.revision } } });
  }
  const footer = (
    <Stack gap="sm">
      <Notice tone="bad" message={failure?.message} />
      <Button label="Hand over goods" needsConnection busy={busy} onPress={handOver} />
    </Stack>
  );
  return (
    <DisbursePage loan={loan} read={read} footer={footer}>
      <Notice tone="accent" message="No money is sent for a credit sale." />
      <Card rows>
        <StatementRow label="Item" value={loan.itemDescription} />
        <StatementRow total label="Price" value={money(loan.principal)} />
      </Card>
      <RepaymentTerms title="What they will repay" terms={loan} />
    </DisbursePage>
  );
}
