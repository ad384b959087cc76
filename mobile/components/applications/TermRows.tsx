import type { ReactElement } from 'react';
import { type LoanTerms, penaltyWords } from '@lending/core';
import { StatementRow } from '@/components/base';
import { useMoney } from '@/hooks/useSession';

/** The terms that only some loans have, for `<Card rows>`. */
export function TermRows({
  terms,
  serialNumber,
}: {
  terms: LoanTerms;
  serialNumber: string | null;
}): ReactElement {
  const { money } = useMoney();
  const { principal, deposit, feeAmount, penalty, rebate } = terms;
  return (
    <>
      {serialNumber !== null && <StatementRow dense label="Serial number" value={serialNumber} />}
      {deposit > 0 && (
        <StatementRow
          dense
          label="Deposit"
          note={`On a cash price of ${money(principal + deposit)}`}
          value={money(deposit)}
        />
      )}
      {feeAmount > 0 && (
        <StatementRow dense label="Fee" note="Kept back from the payout" value={money(feeAmount)} />
      )}
      {penalty && (
        <StatementRow dense label="Late penalty" note={penaltyWords(penalty)} value={`${penalty.pct}%`} />
      )}
      {rebate && <StatementRow dense label="Paying off early" value="Saves interest" />}
    </>
  );
}
