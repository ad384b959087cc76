import { type ReactElement, useState } from 'react';
import { formatDay, memberRoutes, type PotLine, STAFF } from '@lending/core';
import {
  Button,
  Card,
  DividedRows,
  MainAmount,
  MoneyRow,
  Page,
  PagedList,
  Row,
  StatementRow,
  Text,
} from '@/components/base';
import { PotPage, type PotProps } from '@/components/members/PotPage';
import { heldParts } from '@/components/members/PotsCard';
import { TransferSheet } from '@/components/members/TransferSheet';
import { QueuedRow } from '@/components/offline/QueuedRow';
import { useGo } from '@/hooks/useGo';
import { useOwnCash } from '@/hooks/useOffline';
import { useList } from '@/hooks/useRead';
import { useHasRole, useMoney } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';

function Standing({ member, shown }: PotProps): ReactElement {
  const { money } = useMoney();
  const parts = heldParts(shown);
  const queued = useOwnCash().filter(
    ({ accountId, pots }) => accountId === member.clientId && pots?.[shown.pot],
  );
  return (
    <>
      <Card>
        <Text variant="caption">Balance</Text>
        <MainAmount value={money(shown.balance)} />
        {parts.length > 0 && (
          <DividedRows>
            {parts.map(([label, part]) => (
              <StatementRow key={label} dense label={label} value={money(part)} />
            ))}
            <StatementRow dense label="Free" tone="good" value={money(shown.free)} />
          </DividedRows>
        )}
      </Card>
      {queued.length > 0 && (
        <Card rows title="On this phone">
          {queued.map((item) => (
            <QueuedRow key={item.id} item={item} title="Cash" />
          ))}
        </Card>
      )}
    </>
  );
}

function Statement(props: PotProps): ReactElement {
  const { member, shown, read } = props;
  const go = useGo();
  const staff = useHasRole(STAFF);
  const { amount } = useMoney();
  const [moving, setMoving] = useState(false);
  const { pot, name, free, takesPayments } = shown;
  const place = { clientId: member.clientId, pot };
  const lines = useList(memberRoutes.statement, { params: { id: member.clientId, pot }, query: {} });
  const staysIn = pot === 'shares' && !member.leftOn;
  const open = ({ paymentId }: PotLine): void => void (paymentId && go.open('Receipt', { id: paymentId }));
  const footer = (takesPayments || free > 0) && (
    <Row>
      {!staysIn && (
        <Button
          grow
          kind="outlined"
          label="Withdraw"
          needsConnection
          disabled={free === 0}
          onPress={() => go.open('Withdraw', place)}
        />
      )}
      {takesPayments && (
        <Button
          grow
          label="Pay in"
          needsConnection={!staff}
          onPress={() => go.open(staff ? 'PayIn' : 'PotCheckout', place)}
        />
      )}
    </Row>
  );
  const mayMove = free > 0 && (staff || pot !== 'shares');
  return (
    <Page
      title={name}
      subtitle={`${member.memberNo} • ${member.clientName}`}
      reads={[read, lines]}
      scroll={false}
      footer={footer}
      broad
    >
      <PagedList
        joined
        list={lines}
        header={
          <>
            <Standing {...props} />
            {(mayMove || (staff && takesPayments)) && (
              <Row>
                {mayMove && (
                  <Button
                    grow
                    small
                    kind="outlined"
                    label={pot === 'shares' ? 'Transfer' : 'Repay a loan'}
                    needsConnection
                    onPress={() => setMoving(true)}
                  />
                )}
                {staff && takesPayments && (
                  <Button
                    grow
                    small
                    kind="outlined"
                    label="Send a prompt"
                    needsConnection
                    onPress={() => go.open('PotCheckout', place)}
                  />
                )}
              </Row>
            )}
          </>
        }
        empty={{
          icon: 'receipt-outline',
          title: 'Nothing paid in yet',
          message: 'Every payment and withdrawal will be listed here.',
        }}
        table={{
          name: `${name} of ${member.clientName} (${member.memberNo})`,
          onOpen: open,
          columns: [
            { title: 'Date', kind: 'day', value: ({ day }) => day },
            { title: 'Details', width: 2, value: ({ description }) => description },
            { title: 'In', kind: 'money', value: (line) => (line.amount > 0 ? line.amount : null) },
            { title: 'Out', kind: 'money', value: (line) => (line.amount < 0 ? -line.amount : null) },
            { title: 'Balance', kind: 'money', value: ({ balance }) => balance },
          ],
        }}
        renderItem={(line) => (
          <MoneyRow
            icon={line.amount > 0 ? 'arrow-down' : 'arrow-up'}
            discTone={line.amount > 0 ? 'good' : 'bad'}
            title={line.description}
            note={formatDay(line.day)}
            amount={`${line.amount > 0 ? '+' : '−'}${amount(Math.abs(line.amount))}`}
            amountTone={line.amount > 0 ? 'good' : 'bad'}
            amountNote={`Balance ${amount(line.balance)}`}
            onPress={line.paymentId ? () => open(line) : undefined}
          />
        )}
      />
      {moving && <TransferSheet member={member} shown={shown} onClose={() => setMoving(false)} />}
    </Page>
  );
}

export function PotScreen({ route: { params } }: ScreenProps<'Pot'>): ReactElement {
  return <PotPage title="Savings" params={params} page={Statement} />;
}
