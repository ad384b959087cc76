import { type ReactElement, useState } from 'react';
import {
  CHECK_KINDS,
  CHECK_LABELS,
  type CheckKind,
  checkLimitMessage,
  checkRoutes,
  type Quota,
} from '@lending/core';
import { Button, DividedRows, Notice, Sheet, StatementRow, toast } from '@/components/base';
import { Choices } from '@/components/form';
import { useAttemptId, useSend } from '@/hooks/useSend';
import { useMoney } from '@/hooks/useSession';
import { isInDoubt } from '@/services/failure';

const KINDS = CHECK_KINDS.map((value) => ({ value, label: CHECK_LABELS[value] }));
const NO_ANSWER = 'The check provider did not answer. Nothing was counted or charged. Try again.';

interface Props {
  clientId: string;
  quota: Quota;
  onClose: () => void;
}

export function RunCheckSheet({ clientId, quota, onClose }: Props): ReactElement {
  const { money } = useMoney();
  const run = useSend(checkRoutes.run);
  const [id, renewId] = useAttemptId();
  const [kind, setKind] = useState<CheckKind>('credit');
  const [unanswered, setUnanswered] = useState(false);
  const fee = quota.nextCheckFee;
  // After a lost reply the check may have run, so the retry must be the same request.
  const inDoubt = isInDoubt(run.failure);

  async function start(): Promise<void> {
    setUnanswered(false);
    const outcome = await run.send({ params: { id: clientId }, body: { id, kind, fee } });
    if (!outcome.ok) return;
    if (outcome.reply.result === 'error') {
      renewId();
      return setUnanswered(true);
    }
    if (outcome.reply.result === 'pass') toast.success(`${CHECK_LABELS[kind]} passed`);
    else toast.error(`${CHECK_LABELS[kind]} did not pass`);
    onClose();
  }

  return (
    <Sheet title="Run check" busy={run.busy} onClose={onClose}>
      <Choices
        label="Kind of check"
        look="segments"
        options={KINDS}
        chosen={[kind]}
        onPress={setKind}
        disabled={run.busy || inDoubt}
      />
      <DividedRows>
        <StatementRow
          label="Fee"
          note={fee > 0 ? "Added to the client's next checkout" : 'The client pays nothing'}
          value={fee > 0 ? money(fee) : 'No fee'}
        />
      </DividedRows>
      <Notice tone="bad" message={unanswered ? NO_ANSWER : run.failure?.message} />
      <Button
        label={kind === 'credit' ? 'Run credit check' : 'Run ID check'}
        busy={run.busy}
        disabled={checkLimitMessage(quota) !== null && !inDoubt}
        needsConnection
        onPress={start}
      />
    </Sheet>
  );
}
