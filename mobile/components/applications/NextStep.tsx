import type { ReactElement } from 'react';
import {
  allowsStep,
  type Application,
  type ApplicationReview,
  applicationRoutes,
  MANAGERS,
} from '@lending/core';
import { Button, Notice, Row, Stack, toast } from '@/components/base';
import { useConfirm } from '@/hooks/useConfirm';
import { useGo } from '@/hooks/useGo';
import { useSend } from '@/hooks/useSend';
import { useHasRole, useMe } from '@/hooks/useSession';
import { Decision } from './Decision';
import { TurnDownButton } from './TurnDownButton';

/** For a draft, a rejection, or an application that waits for a manager. */
function Submission({ application }: { application: Application }): ReactElement {
  const { id, status, createdBy, revision, needsResubmitting } = application;
  const go = useGo();
  const me = useMe();
  const confirm = useConfirm();
  const submission = useSend(applicationRoutes.submit);
  const removal = useSend(applicationRoutes.discard);

  async function submit(): Promise<void> {
    const question = {
      title: 'Submit it in your name?',
      message: 'It goes to the managers for approval, as made by you.',
      action: 'Yes, submit',
    };
    if (status !== 'draft' && !(await confirm(question))) return;
    if ((await submission.send({ params: { id }, body: { seen: { revision, status } } })).ok)
      toast.success('Application submitted');
  }
  async function discard(): Promise<void> {
    if (!(await confirm({ title: 'Discard this draft?', action: 'Yes, discard', danger: true }))) return;
    if ((await removal.send({ params: { id } })).ok) go.back();
  }

  const submitProps = { busy: submission.busy, needsConnection: true, onPress: submit };
  return (
    <Stack gap="sm">
      <Notice tone="bad" message={(submission.failure ?? removal.failure)?.message} />
      {status === 'submitted' && <Notice tone="accent" message="Waiting for a manager to approve" />}
      {status === 'approved' && <Notice tone="accent" message="Waiting for a manager to disburse" />}
      {needsResubmitting && <Button small kind="text" label="Resubmit in my name" {...submitProps} />}
      {createdBy === me.id && allowsStep(status, 'turnDown') && (
        <Row>
          <TurnDownButton application={application} step="withdraw" />
        </Row>
      )}
      {status === 'rejected' && <Button kind="outlined" label="Submit again" {...submitProps} />}
      {status === 'draft' && (
        <Row>
          <Button
            grow
            kind="outlined"
            tone="bad"
            label="Discard"
            busy={removal.busy}
            needsConnection
            onPress={discard}
          />
          <Button grow label="Submit" {...submitProps} />
        </Row>
      )}
    </Stack>
  );
}

/** What this person can do next with the application. */
export function NextStep({ application }: { application: ApplicationReview }): ReactElement {
  const go = useGo();
  const manager = useHasRole(MANAGERS);
  const { id, status, accountId, awaitingPayout } = application;
  const disburse = (): void => go.open('Disburse', { applicationId: id });
  if (accountId) {
    return (
      <Row>
        {manager && awaitingPayout && <Button grow kind="outlined" label="See payout" onPress={disburse} />}
        <Button grow label="Open account" onPress={() => go.open('Account', { id: accountId })} />
      </Row>
    );
  }
  if (manager && status === 'approved') {
    return (
      <Row>
        <TurnDownButton application={application} step="reject" />
        <Button grow label="Disburse" needsConnection onPress={disburse} />
      </Row>
    );
  }
  return manager && status === 'submitted' ? (
    <Decision application={application} />
  ) : (
    <Submission application={application} />
  );
}
