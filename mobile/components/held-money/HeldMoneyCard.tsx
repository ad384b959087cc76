import type { ReactElement } from 'react';
import { formatDay, type HeldMoney } from '@lending/core';
import { Button, Card, DividedRows, MoneyRow, Row } from '@/components/base';
import { useCardSheet } from '@/hooks/useCardSheet';
import { useClock } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useMoney } from '@/hooks/useSession';
import { ApplySheet, RecoverSheet, RefundSheet } from './HeldMoneySheets';

const SHEETS = { apply: ApplySheet, refund: RefundSheet, recover: RecoverSheet };

export function HeldMoneyCard({ held }: { held: HeldMoney }): ReactElement {
  const go = useGo();
  const { amount } = useMoney();
  const { dayOf } = useClock();
  const [sheet, setSheet] = useCardSheet<keyof typeof SHEETS>();
  const OpenSheet = sheet && SHEETS[sheet];
  const owed = held.owedByClient > 0;
  return (
    <Card compact>
      <DividedRows>
        <MoneyRow
          icon="wallet"
          title={held.clientName}
          amount={amount(owed ? held.owedByClient : held.amount)}
          amountTone={owed ? 'bad' : 'accent'}
          note={
            owed ? 'Owed by the client: it was refunded, then the payment was reversed' : 'Owed to the client'
          }
          meta={`${held.receiptNo} • ${formatDay(dayOf(held.createdAt))}`}
          onPress={() => go.open('Receipt', { id: held.paymentId })}
        />
      </DividedRows>
      {owed ? (
        <Button small label="Client paid it back" needsConnection onPress={() => setSheet('recover')} />
      ) : (
        <Row>
          <Button
            small
            grow
            kind="outlined"
            label="Refund"
            needsConnection
            onPress={() => setSheet('refund')}
          />
          {held.openAccounts.length > 0 && (
            <Button small grow label="Apply to account" needsConnection onPress={() => setSheet('apply')} />
          )}
        </Row>
      )}
      {OpenSheet && <OpenSheet held={held} onClose={() => setSheet(undefined)} />}
    </Card>
  );
}
