import { type ReactElement, useState } from 'react';
import { type Check, CHECK_LABELS, checkRoutes, formatDay, MANAGERS } from '@lending/core';
import { type BadgeProps, Button, MoneyRow } from '@/components/base';
import { ReasonSheet } from '@/components/form';
import { useClock } from '@/hooks/useClock';
import { useHasRole, useMoney } from '@/hooks/useSession';
import { feeWords, isFeeOwed } from './feeStanding';

const RESULT_BADGES: Record<Check['result'], BadgeProps> = {
  pass: { label: 'Passed', tone: 'good', icon: 'checkmark' },
  fail: { label: 'Did not pass', tone: 'bad', icon: 'close' },
  error: { label: 'No answer, not counted', tone: 'warning' },
};

export function badgeOf({ result, onOtherDetails }: Check): BadgeProps {
  const badge = RESULT_BADGES[result];
  return onOtherDetails && result !== 'error'
    ? { label: `${badge.label}, on other details`, tone: 'warning' }
    : badge;
}

export function CheckRow({ check }: { check: Check }): ReactElement {
  const { amount, money } = useMoney();
  const { dayOf } = useClock();
  const manager = useHasRole(MANAGERS);
  const [waiving, setWaiving] = useState(false);
  const { id, kind, fee, score, providerRef } = check;
  return (
    <>
      <MoneyRow
        icon={kind === 'credit' ? 'speedometer' : 'id-card'}
        title={CHECK_LABELS[kind]}
        note={formatDay(dayOf(check.createdAt))}
        meta={[score !== null && `Score ${score}`, providerRef].filter(Boolean).join(' • ')}
        amount={fee > 0 ? amount(fee) : undefined}
        amountTone={isFeeOwed(check) ? 'warning' : 'neutral'}
        amountNote={feeWords(check)}
        badge={badgeOf(check)}
      />
      {manager && isFeeOwed(check) && (
        <Button small kind="text" label="Waive fee" needsConnection onPress={() => setWaiving(true)} />
      )}
      {waiving && (
        <ReasonSheet
          route={checkRoutes.waiveFee}
          options={{ params: { id } }}
          title="Waive fee"
          message={`The client will no longer owe ${money(fee)} for this check.`}
          action={`Waive ${money(fee)}`}
          done="Fee waived"
          onClose={() => setWaiving(false)}
        />
      )}
    </>
  );
}
