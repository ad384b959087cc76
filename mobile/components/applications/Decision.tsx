import type { ReactElement } from 'react';
import { type Application, applicationRoutes, costOf, rateWords, termsWords } from '@lending/core';
import { Button, Notice, Row, Stack, Text, toast } from '@/components/base';
import { useToday } from '@/hooks/useClock';
import { useConfirm } from '@/hooks/useConfirm';
import { useSend } from '@/hooks/useSend';
import { useMoney } from '@/hooks/useSession';
import { TurnDownButton } from './TurnDownButton';

/** A manager's Approve and Reject. */
export function Decision({ application }: { application: Application }): ReactElement {
  const { money } = useMoney();
  const today = useToday();
  const confirm = useConfirm();
  const approval = useSend(applicationRoutes.approve);
  const { id, revision, status, clientName, principal } = application;

  async function approve(): Promise<void> {
    const { yearlyRatePct } = costOf(application, today);
    const message = `${money(principal)} for ${clientName}, over ${termsWords(application)} at ${rateWords(application)}. Its true yearly cost is ${yearlyRatePct}%. Nothing is paid out yet.`;
    if (!(await confirm({ title: 'Approve this application?', message, action: 'Yes, approve' }))) return;
    const outcome = await approval.send({ params: { id }, body: { seen: { revision, status } } });
    if (outcome.ok) toast.success('Application approved');
  }

  return (
    <Stack gap="sm">
      <Notice tone="bad" message={approval.failure?.message} />
      <Notice tone="accent" message={application.approvalNote} />
      {application.needsResubmitting && (
        <Text variant="caption">You are the only manager. Ask an officer to resubmit it in their name.</Text>
      )}
      <Row>
        <TurnDownButton application={application} step="reject" />
        <Button
          grow
          label="Approve"
          busy={approval.busy}
          disabled={!application.canApprove}
          needsConnection
          onPress={approve}
        />
      </Row>
    </Stack>
  );
}
