import type { ReactElement } from 'react';
import { accountRoutes, formatDay } from '@lending/core';
import { Button, Card, Loaded, MoneyRow, Notice, Page, Row, StatementRow, toast } from '@/components/base';
import { CHANNEL_ICONS } from '@/components/payments/paymentLook';
import { ShareButton } from '@/components/payments/ShareButton';
import { useOwnCash } from '@/hooks/useOffline';
import { useRead } from '@/hooks/useRead';
import { useMe, useMoney } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';
import { printHtml } from '@/services/sharing';
import { isWaiting } from '@/store/offline/selectors';
import { describeLine, statementAsHtml, statementAsText, statementFacts } from '@/utils/paymentPapers';
import { describeCash } from '@/utils/queuedCash';

export function StatementScreen({ route: { params } }: ScreenProps<'Statement'>): ReactElement {
  const { organization } = useMe();
  const { currency, money, amount } = useMoney();
  const read = useRead(accountRoutes.statement, { params: { id: params.accountId } });
  const { data } = read;
  const lacking = useOwnCash().filter(
    (item) =>
      item.accountId === params.accountId &&
      isWaiting(item) &&
      !data?.lines.some(({ paymentId }) => paymentId === item.id),
  );
  const footer = data && (
    <Row>
      <ShareButton label="Share" text={statementAsText(organization, data)} />
      <Button
        grow
        icon="print-outline"
        label="Print"
        onPress={() =>
          printHtml(statementAsHtml(organization, data)).catch(() =>
            toast.error('Printing did not start. Use Share instead.'),
          )
        }
      />
    </Row>
  );
  return (
    <Page title="Statement" reads={[read]} footer={footer}>
      <Loaded read={read}>
        {(statement) => (
          <>
            {lacking.length > 0 && (
              <Notice
                title="Not synced"
                message={`This statement leaves out ${describeCash(lacking, currency)} waiting to be sent.`}
              />
            )}
            <Card rows>
              {statementFacts(statement, currency).map(([label, value]) => (
                <StatementRow key={label} dense label={label} value={value} />
              ))}
            </Card>
            <Card rows>
              {statement.lines.map((line, index) => (
                <MoneyRow
                  key={index}
                  icon={
                    line.kind === 'reversal'
                      ? 'arrow-undo'
                      : line.channel
                        ? CHANNEL_ICONS[line.channel]
                        : 'albums'
                  }
                  title={formatDay(line.day)}
                  note={describeLine(line)}
                  amount={amount(line.amount)}
                  amountTone={line.amount < 0 ? 'bad' : 'good'}
                  amountNote={`${amount(line.balance)} left`}
                />
              ))}
              <StatementRow
                total
                label="Balance"
                note={`On ${formatDay(statement.asOf)}`}
                value={money(statement.account.balance)}
              />
            </Card>
          </>
        )}
      </Loaded>
    </Page>
  );
}
