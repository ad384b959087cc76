import { type ReactElement, type ReactNode, useState } from 'react';
import { type Disbursement, payoutRoutes } from '@lending/core';
import { Button, Card, Page } from '@/components/base';
import { ReasonSheet } from '@/components/form';
import { PayoutRow } from '@/components/payouts/PayoutRow';
import type { Reading } from '@/hooks/useRead';
import { PayoutProblem } from './PayoutProblem';
import { StrayNotice } from './StrayPayout';

export interface DisburseProps {
  loan: Disbursement;
  read: Reading<Disbursement>;
}

function CancelButton({ accountId, loan }: { accountId: string; loan: Disbursement }): ReactElement {
  const [cancelling, setCancelling] = useState(false);
  return (
    <>
      <Button
        kind="outlined"
        tone="bad"
        label="Cancel this payout"
        needsConnection
        onPress={() => setCancelling(true)}
      />
      {cancelling && (
        <ReasonSheet
          danger
          route={payoutRoutes.cancel}
          options={{ params: { id: accountId }, seen: { attempts: loan.attempts } }}
          title="Cancel this payout"
          message={`The account closes with nothing owed, and the application ${loan.outdatedReason ? 'goes back for review' : 'can be disbursed again'}.`}
          action="Cancel payout"
          done="Payout cancelled"
          onClose={() => setCancelling(false)}
        />
      )}
    </>
  );
}

/** What every stage shows around its own part: problems above, and earlier attempts and Cancel below. */
export function DisbursePage({
  loan,
  read,
  footer,
  children,
}: DisburseProps & { footer?: ReactNode; children: ReactNode }): ReactElement {
  const { stage, accountId, payouts } = loan;
  const failed = payouts.filter(({ status }) => status === 'failed');
  return (
    <Page title="Disburse" subtitle={loan.clientName} reads={[read]} footer={footer}>
      {payouts.map((payout) => payout.problem !== null && <PayoutProblem key={payout.id} payout={payout} />)}
      <StrayNotice loan={loan} />
      {children}
      {failed.length > 0 && (
        <Card rows title="Earlier attempts">
          {failed.map((payout) => (
            <PayoutRow key={payout.id} payout={payout} reader="staff" title={`By ${payout.createdByName}`} />
          ))}
        </Card>
      )}
      {accountId && (stage === 'failed' || stage === 'waiting_for_customer') && (
        <CancelButton accountId={accountId} loan={loan} />
      )}
    </Page>
  );
}
