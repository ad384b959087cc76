import { type ReactElement, useState } from 'react';
import {
  type Account,
  formatDay,
  LOAN_CHANGE_LABELS,
  loanChangeRoutes,
  unpaidInterestOf,
} from '@lending/core';
import { Notice, StatementRow } from '@/components/base';
import { ReasonSheet } from '@/components/form';
import { useRescheduling } from '@/hooks/useRescheduling';
import { useAttemptId } from '@/hooks/useSend';
import { useMoney } from '@/hooks/useSession';
import { BeforeAndAfter } from './BeforeAndAfter';
import { ReschedulingFigures } from './ReschedulingFigures';

export interface ChangeSheetProps {
  account: Account;
  onClose: () => void;
  /** Leaves the menu for the account. */
  onSaved: () => void;
}

export function WriteOffSheet({ account, onClose, onSaved }: ChangeSheetProps): ReactElement {
  const { money } = useMoney();
  const [id] = useAttemptId();
  const { balance, principalBalance, penaltiesDue } = account;
  return (
    <ReasonSheet
      danger
      route={loanChangeRoutes.writeOff}
      options={{ params: { id: account.id }, extra: { id }, seen: { balance }, onSaved }}
      title="Write off"
      message="The account closes and stays on the client's record. Anything they pay later is recorded as a recovery."
      action={`Write off ${money(balance)}`}
      done="Written off"
      onClose={onClose}
    >
      <BeforeAndAfter before={balance} after={0}>
        <StatementRow dense label="Money lent and lost" value={money(principalBalance)} />
        <StatementRow
          dense
          label={penaltiesDue > 0 ? 'Interest and penalties never paid' : 'Interest never paid'}
          value={money(unpaidInterestOf(account) + penaltiesDue)}
        />
      </BeforeAndAfter>
    </ReasonSheet>
  );
}

export function RollOverSheet({ account, onClose, onSaved }: ChangeSheetProps): ReactElement {
  const [id] = useAttemptId();
  const monthlyRatePct = account.rescheduledRatePct ?? account.monthlyRatePct;
  const plan = useRescheduling(account)({ instalmentCount: 1, monthlyRatePct });
  const extra = { id, balanceAfter: plan?.ok ? plan.balanceAfter : undefined };
  return (
    <ReasonSheet
      route={loanChangeRoutes.rollOver}
      options={{ params: { id: account.id }, extra, seen: { balance: account.balance }, onSaved }}
      title="Roll over"
      message={`What is unpaid of the amount lent runs for one more period from today, at ${monthlyRatePct}% a month.`}
      action="Roll over"
      done="Rolled over"
      onClose={onClose}
    >
      <Notice message={plan?.ok === false ? plan.message : undefined} />
      <ReschedulingFigures account={account} plan={plan} />
    </ReasonSheet>
  );
}

export function UndoSheet({ account, onClose, onSaved }: ChangeSheetProps): ReactElement | null {
  const { money } = useMoney();
  // Kept, so that a retry after a lost reply never undoes the change before it.
  const [change] = useState(account.changes?.find(({ undoable }) => undoable));
  if (!change) return null;
  const { balance } = account;
  const effect = change.balanceBefore - change.balanceAfter;
  const reworked = account.terms.penalty ? ' Penalties for late payment are then worked out again.' : '';
  return (
    <ReasonSheet
      danger
      route={loanChangeRoutes.undo}
      options={{ params: { id: change.id }, seen: { balance }, onSaved }}
      title="Undo the last change"
      message={`The loan goes back to how it was, and the customer gets an SMS.${reworked}`}
      action="Undo it"
      done="Undone"
      onClose={onClose}
    >
      <BeforeAndAfter before={balance} after={balance + effect}>
        <StatementRow
          dense
          label={`Undo: ${LOAN_CHANGE_LABELS[change.kind]}`}
          note={formatDay(change.day)}
          value={money(effect)}
        />
      </BeforeAndAfter>
    </ReasonSheet>
  );
}
