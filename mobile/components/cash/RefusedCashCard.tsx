import { type ReactElement, useState } from 'react';
import { formatDay, type RefusedCash, refusedCashRoutes } from '@lending/core';
import { Button, Card, DividedRows, MoneyRow, Notice, Row, toast } from '@/components/base';
import { ReasonSheet } from '@/components/form';
import { useConfirm } from '@/hooks/useConfirm';
import { useGo } from '@/hooks/useGo';
import { useSend } from '@/hooks/useSend';
import { useMoney } from '@/hooks/useSession';
import { MoveCashSheet } from './MoveCashSheet';

export function RefusedCashCard({ cash }: { cash: RefusedCash }): ReactElement {
  const go = useGo();
  const confirm = useConfirm();
  const { money, amount } = useMoney();
  const applying = useSend(refusedCashRoutes.apply);
  const [sheet, setSheet] = useState<'move' | 'return'>();
  const close = (): void => setSheet(undefined);
  const params = { id: cash.id };
  const { accountId, balance } = cash;

  async function apply(): Promise<void> {
    const repayment = cash.amount - cash.feesIncluded;
    const fits = Math.min(repayment, balance ?? 0);
    const fees = cash.feesIncluded > 0 ? ` ${money(cash.feesIncluded)} is for check fees.` : '';
    const rest = fits < repayment ? ` ${money(repayment - fits)} is held for ${cash.clientName}.` : '';
    const message = `${money(fits)} goes to account ${cash.accountNo}.${fees}${rest}`;
    if (!(await confirm({ title: 'Apply this cash?', message, action: 'Apply' }))) return;
    if ((await applying.send({ params })).ok) toast.success('Payment recorded');
  }

  return (
    <Card compact>
      <DividedRows>
        <MoneyRow
          icon="cash-outline"
          title={cash.clientName}
          amount={amount(cash.amount)}
          note={`Taken by ${cash.recordedByName} on ${formatDay(cash.paidOn)}`}
          meta={`${cash.provisionalCode} • ${cash.accountNo}${balance === null ? '' : `, balance ${amount(balance)}`}`}
          onPress={accountId ? () => go.open('Account', { id: accountId }) : undefined}
        />
      </DividedRows>
      <Notice message={cash.reason} />
      <Notice tone="bad" message={applying.failure?.message} />
      {accountId && (
        <Button small label="Apply what fits" busy={applying.busy} needsConnection onPress={apply} />
      )}
      <Row>
        <Button small grow kind="outlined" label="Move" onPress={() => setSheet('move')} />
        <Button small grow kind="outlined" label="Cash returned" onPress={() => setSheet('return')} />
      </Row>
      {sheet === 'move' && <MoveCashSheet cash={cash} onClose={close} />}
      {sheet === 'return' && (
        <ReasonSheet
          route={refusedCashRoutes.return}
          options={{ params }}
          name="note"
          label="Who gave it back, and when"
          title="Cash returned"
          message={
            accountId
              ? `${cash.clientName} will get an SMS saying that ${money(cash.amount)} was given back.`
              : `Record that ${money(cash.amount)} was given back to ${cash.clientName}.`
          }
          action="Record the return"
          done="Return recorded"
          onClose={close}
        />
      )}
    </Card>
  );
}
