import type { ReactElement } from 'react';
import { formatDay, type RefusedCash, refusedCashRoutes } from '@lending/core';
import { Button, Card, DividedRows, MoneyRow, Notice, Row, toast } from '@/components/base';
import { useCardSheet } from '@/hooks/useCardSheet';
import { type Question, useConfirm } from '@/hooks/useConfirm';
import { useGo } from '@/hooks/useGo';
import { useSend } from '@/hooks/useSend';
import { useMoney } from '@/hooks/useSession';
import { MoveCashSheet } from './MoveCashSheet';
import { ReturnCashSheet } from './ReturnCashSheet';

/** The account takes what it still owes and the rest is held, so the words follow how much that is. */
function applyWords(cash: RefusedCash, money: (amount: number) => string): Question & { label: string } {
  const saved = cash.forPots > 0 ? ` ${money(cash.forPots)} goes into their savings.` : '';
  if (!cash.accountId)
    return {
      label: 'Pay it in',
      title: 'Pay this cash in?',
      message: saved.trim(),
      action: 'Yes, pay it in',
    };
  const repayment = cash.amount - cash.feesIncluded - cash.forPots;
  const fits = Math.min(repayment, cash.balance ?? 0);
  const fees = cash.feesIncluded > 0 ? ` ${money(cash.feesIncluded)} is for check fees.` : '';
  const rest = fits < repayment ? ` ${money(repayment - fits)} is held for ${cash.clientName}.` : '';
  if (fits === 0 && repayment > 0) {
    const message = `Nothing is owed on account ${cash.accountNo}.${saved}${fees}${rest}`;
    return { label: 'Hold for the client', title: 'Hold this cash?', message, action: 'Yes, hold it' };
  }
  const message = `${money(fits)} goes to account ${cash.accountNo}.${saved}${fees}${rest}`;
  const label = rest ? 'Apply what fits' : 'Apply to account';
  return { label, title: 'Apply this cash?', message, action: 'Yes, apply it' };
}

export function RefusedCashCard({ cash }: { cash: RefusedCash }): ReactElement {
  const go = useGo();
  const confirm = useConfirm();
  const { money, amount } = useMoney();
  const applying = useSend(refusedCashRoutes.apply);
  const [sheet, setSheet] = useCardSheet<'move' | 'return'>();
  const close = (): void => setSheet(undefined);
  const params = { id: cash.id };
  const { accountId, balance } = cash;
  const { label, ...question } = applyWords(cash, money);

  async function apply(): Promise<void> {
    if (!(await confirm(question))) return;
    if ((await applying.send({ params, body: { seen: { balance } } })).ok) toast.success('Payment recorded');
  }

  return (
    <Card compact>
      <DividedRows>
        <MoneyRow
          icon="cash-outline"
          title={cash.clientName}
          amount={amount(cash.amount)}
          note={`${cash.accountNo}${balance === null ? '' : `, balance ${amount(balance)}`}\nTaken by ${cash.recordedByName}`}
          meta={`${cash.provisionalCode} • ${formatDay(cash.paidOn)}`}
          onPress={accountId ? () => go.open('Account', { id: accountId }) : undefined}
        />
      </DividedRows>
      <Notice message={cash.reason} />
      <Notice tone="bad" message={applying.failure?.message} />
      {(accountId || cash.forPots > 0) && (
        <Button small label={label} busy={applying.busy} needsConnection onPress={apply} />
      )}
      <Row>
        <Button small grow kind="outlined" label="Move" needsConnection onPress={() => setSheet('move')} />
        <Button
          small
          grow
          kind="outlined"
          label="Cash returned"
          needsConnection
          onPress={() => setSheet('return')}
        />
      </Row>
      {sheet === 'move' && <MoveCashSheet cash={cash} onClose={close} />}
      {sheet === 'return' && <ReturnCashSheet cash={cash} onClose={close} />}
    </Card>
  );
}
