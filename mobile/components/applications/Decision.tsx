import type { ReactElement } from 'react';
import { type Application, applicationRoutes } from '@lending/core';
import { Button, Notice, Row, Stack, Text, toast } from '@/components/base';
import { useConfirm } from '@/hooks/useConfirm';
import { useSend } from '@/hooks/useSend';
import { useMoney } from '@/hooks/useSession';
import { termWords } from './ApplicationRow';
import { TurnDownButton } from './TurnDownButton';

/** A manager's Approve and Reject. */
export function Decision({ application }: { application: Application }): ReactElement {
  const { money } = useMoney();
  const confirm = useConfirm();
  const approval = useSend(applicationRoutes.approve);
  const { id, revision, status, clientName, principal, termMonths, monthlyRatePct } = application;

  async function approve(): Promise<void> {
    const message = `${money(principal)} for ${clientName}, over ${termWords(termMonths)} at ${monthlyRatePct}% a month. Nothing is paid out yet.`;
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
