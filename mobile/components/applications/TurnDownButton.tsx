import { type ReactElement, useState } from 'react';
import { type Application, applicationRoutes } from '@lending/core';
import { Button } from '@/components/base';
import { ReasonSheet } from '@/components/form';

const LABELS = { reject: 'Reject', withdraw: 'Withdraw' };
const DONE = { reject: 'Application rejected', withdraw: 'Application withdrawn' };

interface Props {
  application: Application;
  step: keyof typeof LABELS;
}

/** Belongs in a `Row`. */
export function TurnDownButton({ application: { id, revision, status }, step }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const action = `${LABELS[step]} application`;
  return (
    <>
      <Button
        grow
        kind="outlined"
        tone="bad"
        label={LABELS[step]}
        needsConnection
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ReasonSheet
          danger
          route={applicationRoutes[step]}
          options={{ params: { id }, seen: { revision, status } }}
          title={action}
          message="Staff see the reason. The client does not."
          action={action}
          done={DONE[step]}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
