import { type ReactElement, useCallback } from 'react';
import { type Agreement, formatAmount, formatDay, paperRoutes } from '@lending/core';
import { Card, Loaded, Notice, Page, StatementRow, Text, Unfolding } from '@/components/base';
import { PrintButton } from '@/components/papers/PrintButton';
import { useRead } from '@/hooks/useRead';
import { useMoney } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';
import { agreementAsHtml, agreementDating, agreementSections, ESTIMATED_DATES } from '@/utils/loanPapers';

function AgreementBody({ agreement }: { agreement: Agreement }): ReactElement {
  const { currency } = useMoney();
  const { instalments, started, wording } = agreement;
  const renderInstalment = useCallback(
    ({ dueDate, amountDue }: Agreement['instalments'][number]) => (
      <StatementRow
        key={dueDate}
        dense
        label={formatDay(dueDate)}
        value={formatAmount(amountDue, currency)}
      />
    ),
    [currency],
  );
  return (
    <>
      {agreementSections(agreement, currency).map(({ title, facts }) => (
        <Card key={title} rows title={title}>
          {facts.map((fact, index) => (
            <StatementRow key={index} dense {...fact} />
          ))}
        </Card>
      ))}
      <Card title="Terms">
        <Text>{wording}</Text>
      </Card>
      <Notice tone="accent" message={started ? null : ESTIMATED_DATES} />
      <Card rows title="Schedule">
        <Unfolding items={instalments} renderItem={renderInstalment} />
      </Card>
    </>
  );
}

export function AgreementScreen({ route: { params } }: ScreenProps<'Agreement'>): ReactElement {
  const { currency } = useMoney();
  const read = useRead(paperRoutes.agreement, { params: { id: params.applicationId } });
  const { data } = read;
  return (
    <Page
      title="Agreement"
      subtitle={data && agreementDating(data)}
      reads={[read]}
      footer={data && <PrintButton html={() => agreementAsHtml(data, currency)} />}
    >
      <Loaded read={read}>{(agreement) => <AgreementBody agreement={agreement} />}</Loaded>
    </Page>
  );
}
