import type { ReactElement } from 'react';
import { formatDay, UNMATCHED_WHY, type UnmatchedMoney } from '@lending/core';
import { Button, Card, DividedRows, MoneyRow, Row, Text } from '@/components/base';
import { CHANNEL_ICONS } from '@/components/payments/paymentLook';
import { useCardSheet } from '@/hooks/useCardSheet';
import { useMoney } from '@/hooks/useSession';
import { AssignSheet, DismissSheet, RefundSheet } from './UnmatchedSheets';

const SHEETS = { assign: AssignSheet, refund: RefundSheet, dismiss: DismissSheet };

export function UnmatchedCard({ money }: { money: UnmatchedMoney }): ReactElement {
  const { amount } = useMoney();
  const [sheet, setSheet] = useCardSheet<keyof typeof SHEETS>();
  const OpenSheet = sheet && SHEETS[sheet];
  const [title = 'No text', ...others] = [money.accountText, money.payer, money.description].filter(Boolean);
  return (
    <Card compact>
      <DividedRows>
        <MoneyRow
          icon={CHANNEL_ICONS[money.channel]}
          title={title}
          note={others.join('\n')}
          amount={amount(money.amount)}
          meta={`${money.reference} • ${formatDay(money.paidOn)}`}
        />
      </DividedRows>
      <Text variant="caption" tone="warning">
        {UNMATCHED_WHY[money.why]}.
      </Text>
      <Button small label="Assign to a client" needsConnection onPress={() => setSheet('assign')} />
      <Row>
        <Button
          small
          grow
          kind="outlined"
          label="Refund"
          needsConnection
          onPress={() => setSheet('refund')}
        />
        <Button
          small
          grow
          kind="outlined"
          label="Not new money"
          needsConnection
          onPress={() => setSheet('dismiss')}
        />
      </Row>
      {OpenSheet && <OpenSheet money={money} onClose={() => setSheet(undefined)} />}
    </Card>
  );
}
