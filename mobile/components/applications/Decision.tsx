import { type ReactElement, useState } from 'react';
import { type Application, applicationRoutes } from '@lending/core';
import { Button, Notice, Row, Stack, toast } from '@/components/base';
import { ReasonSheet } from '@/components/form';
import { useConfirm } from '@/hooks/useConfirm';
import { useSend } from '@/hooks/useSend';
import { useMoney } from '@/hooks/useSession';
import { termWords } from './ApplicationRow';

/** A manager's Approve and Reject. */
export function Decision({ application }: { application: Application }): ReactElement {
  const { money } = useMoney();
  const confirm = useConfirm();
  const approval = useSend(applicationRoutes.approve);
  const [rejecting, setRejecting] = useState(false);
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
      <Row>
        <Button
          grow
          kind="outlined"
          tone="bad"
          label="Reject"
          needsConnection
          onPress={() => setRejecting(true)}
        />
        <Button
          grow
          label="Approve"
          busy={approval.busy}
          disabled={!application.canApprove}
          needsConnection
          onPress={approve}
        />
      </Row>
      {rejecting && (
        <ReasonSheet
          danger
          route={applicationRoutes.reject}
          options={{ params: { id }, seen: { revision, status } }}
          title="Reject application"
          message="Staff see the reason. The client does not."
          action="Reject application"
          done="Application rejected"
          onClose={() => setRejecting(false)}
        />
      )}
    </Stack>
  );
}
