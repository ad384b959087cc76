import { type ReactElement, useState } from 'react';
import { type Cover, coverRoutes, MANAGERS } from '@lending/core';
import { Button, Card, Row, StatementRow } from '@/components/base';
import { ReasonSheet } from '@/components/form';
import { useRead } from '@/hooks/useRead';
import { useAttemptId } from '@/hooks/useSend';
import { useHasRole, useMoney } from '@/hooks/useSession';

interface SheetProps {
  accountId: string;
  cover: Cover;
  onClose: () => void;
}

function TakeSheet({ accountId, cover: { takeable, items }, onClose }: SheetProps): ReactElement {
  const { money } = useMoney();
  const [id] = useAttemptId();
  const parts = items
    .filter((item) => item.takeable > 0)
    .map((item) => `${item.name}: ${money(item.takeable)}`);
  return (
    <ReasonSheet
      route={coverRoutes.take}
      options={{ params: { id: accountId }, extra: { id }, seen: { takeable } }}
      title="Take deposits"
      message={`${parts.join('\n')}\nEach is texted. This cannot be undone.`}
      action={`Take ${money(takeable)}`}
      danger
      done="Deposits taken"
      onClose={onClose}
    />
  );
}

function ReleaseSheet({ accountId, cover: { takeable }, onClose }: SheetProps): ReactElement {
  return (
    <ReasonSheet
      route={coverRoutes.release}
      options={{ params: { id: accountId }, seen: { takeable } }}
      title="Release deposits"
      message="The borrower and the guarantors can then withdraw them, and nothing covers this loan. This cannot be undone."
      action="Release them"
      danger
      done="Deposits released"
      onClose={onClose}
    />
  );
}

/** For staff, on a loan that goes by deposits. */
export function CoverCard({ accountId }: { accountId: string }): ReactElement | null {
  const { amount } = useMoney();
  const manager = useHasRole(MANAGERS);
  const [step, setStep] = useState<'take' | 'release'>();
  const { data: cover } = useRead(coverRoutes.get, { params: { id: accountId } });
  if (!cover || cover.items.length === 0) return null;
  const sheet = { accountId, cover, onClose: () => setStep(undefined) };
  return (
    <>
      <Card rows title={cover.frozen ? 'Deposits frozen by the default' : 'Deposits locked'}>
        {cover.items.map(({ clientId, name, own, locked, taken, amount: first }) => (
          <StatementRow
            key={clientId}
            dense
            label={name}
            note={`${own ? 'Borrower' : 'Guarantor'}, ${taken > 0 ? `${amount(taken)} taken` : `${amount(first)} at first`}`}
            value={amount(locked)}
          />
        ))}
      </Card>
      {manager && cover.frozen && cover.takeable > 0 && (
        <Row>
          <Button
            grow
            kind="outlined"
            tone="bad"
            label="Take deposits"
            needsConnection
            onPress={() => setStep('take')}
          />
          {cover.items.some(({ locked }) => locked > 0) && (
            <Button grow kind="outlined" label="Release" needsConnection onPress={() => setStep('release')} />
          )}
        </Row>
      )}
      {step === 'take' && <TakeSheet {...sheet} />}
      {step === 'release' && <ReleaseSheet {...sheet} />}
    </>
  );
}
