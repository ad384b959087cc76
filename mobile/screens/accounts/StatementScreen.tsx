import type { ReactElement } from 'react';
import { accountRoutes, formatDay, type StatementLine } from '@lending/core';
import { Card, type IconName, Loaded, MoneyRow, Notice, Page, Row, StatementRow } from '@/components/base';
import { PrintButton } from '@/components/papers/PrintButton';
import { CHANNEL_ICONS } from '@/components/payments/paymentLook';
import { ShareButton } from '@/components/payments/ShareButton';
import { usePhonePayments } from '@/hooks/useOffline';
import { useRead } from '@/hooks/useRead';
import { useMe, useMoney } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';
import {
  amountOfLine,
  describeLine,
  statementAsHtml,
  statementAsText,
  statementFacts,
} from '@/utils/paymentPapers';
import { describeStatementGap } from '@/utils/statementGap';

const LINE_ICONS: Partial<Record<StatementLine['kind'], IconName>> = {
  reversal: 'arrow-undo',
  penalty: 'alert-circle',
  change: 'swap-horizontal',
};

export function StatementScreen({ route: { params } }: ScreenProps<'Statement'>): ReactElement {
  const { organization } = useMe();
  const { currency, money, amount } = useMoney();
  const read = useRead(accountRoutes.statement, { params: { id: params.accountId } });
  const { data } = read;
  const phone = usePhonePayments();
  const gap = data && describeStatementGap(data, phone, { fetchedAt: read.fetchedAt, currency });
  const footer = data && (
    <Row>
      <ShareButton label="Share" text={statementAsText(organization, data, gap)} />
      <PrintButton grow html={() => statementAsHtml(organization, data, gap)} />
    </Row>
  );
  return (
    <Page title="Statement" reads={[read]} footer={footer}>
      <Loaded read={read}>
        {(statement) => (
          <>
            <Notice title="Not up to date" message={gap} />
            <Card rows>
              {statementFacts(statement, currency).map(([label, value]) => (
                <StatementRow key={label} dense label={label} value={value} />
              ))}
            </Card>
            <Card rows>
              {statement.lines.map((line, index) => (
                <MoneyRow
                  key={index}
                  icon={LINE_ICONS[line.kind] ?? (line.channel ? CHANNEL_ICONS[line.channel] : 'albums')}
                  title={formatDay(line.day)}
                  note={describeLine(line)}
                  amount={amountOfLine(line, currency)}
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
