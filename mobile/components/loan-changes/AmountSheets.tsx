import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { loanChangeRoutes, sum, unpaidInterestOf, waiverSplitOf } from '@lending/core';
import { Sheet, StatementRow, toast } from '@/components/base';
import { AmountField, SaveButton, TextField } from '@/components/form';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useAttemptId } from '@/hooks/useSend';
import { useMoney } from '@/hooks/useSession';
import { BeforeAndAfter } from './BeforeAndAfter';
import type { ChangeSheetProps } from './ReasonSheets';

interface Props extends ChangeSheetProps {
  route: typeof loanChangeRoutes.waive | typeof loanChangeRoutes.addPenalty;
  words: { title: string; limit: string; reason: string; action: string; done: string };
  most: number;
  /** Which way it moves the balance. */
  sign: 1 | -1;
  rowsFor: (amount: number) => ReactNode;
}

function AmountSheet({ account, route, words, most, sign, rowsFor, onClose, onSaved }: Props): ReactElement {
  const { money } = useMoney();
  const [id] = useAttemptId();
  const { balance } = account;
  const limit = `At most ${money(most)}. ${words.limit}`;
  const form = useRouteForm(route, {
    params: { id: account.id },
    defaults: { reason: '' },
    extra: { id },
    seen: { balance },
    check: ({ amount }) => ({ amount: amount > most ? limit : undefined }),
    onSaved: () => {
      toast.success(words.done);
      onSaved();
    },
  });
  const amount = useWatch({ control: form.control, name: 'amount' });
  const fits = amount > 0 && amount <= most;
  return (
    <Sheet title={words.title} unsaved={form.unsaved} busy={form.busy} onClose={onClose}>
      <AmountField control={form.control} name="amount" label="Amount" hint={limit} />
      <BeforeAndAfter before={balance} after={fits ? balance + sign * amount : undefined}>
        {fits && rowsFor(amount)}
      </BeforeAndAfter>
      <TextField control={form.control} name="reason" label={words.reason} multiline />
      <SaveButton form={form} label={words.action} needsConnection />
    </Sheet>
  );
}

export function PenaltySheet(props: ChangeSheetProps): ReactElement {
  const { money } = useMoney();
  const { principal, penalties = [] } = props.account;
  return (
    <AmountSheet
      {...props}
      route={loanChangeRoutes.addPenalty}
      words={{
        title: 'Add a penalty',
        limit: 'Penalties never come to more than the amount lent.',
        reason: 'Reason, which the customer sees',
        action: 'Add penalty',
        done: 'Penalty added',
      }}
      most={principal - sum(penalties.map(({ amount }) => amount))}
      sign={1}
      rowsFor={(amount) => <StatementRow dense label="Penalty" value={money(amount)} />}
    />
  );
}

export function WaiverSheet(props: ChangeSheetProps): ReactElement {
  const { money } = useMoney();
  const { account } = props;
  function rowsFor(amount: number): ReactNode {
    const { penalties = 0, interest = 0 } = waiverSplitOf(account, amount) ?? {};
    return (
      <>
        {penalties > 0 && <StatementRow dense label="Penalties given up" value={money(-penalties)} />}
        {interest > 0 && (
          <StatementRow
            dense
            label="Interest given up"
            note="Off the last payments"
            value={money(-interest)}
          />
        )}
      </>
    );
  }
  return (
    <AmountSheet
      {...props}
      route={loanChangeRoutes.waive}
      words={{
        title: 'Waive',
        limit: 'The amount lent cannot be waived.',
        reason: 'Reason',
        action: 'Save waiver',
        done: 'Waived',
      }}
      most={account.penaltiesDue + unpaidInterestOf(account)}
      sign={-1}
      rowsFor={rowsFor}
    />
  );
}
