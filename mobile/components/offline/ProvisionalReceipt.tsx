import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatDay, potNameOf, potsIn, provisionalCodeOf, sum } from '@lending/core';
import {
  Badge,
  Button,
  Card,
  Disc,
  MainAmount,
  Notice,
  Page,
  Row,
  StatementRow,
  Text,
} from '@/components/base';
import { ShareButton } from '@/components/payments/ShareButton';
import { useGo } from '@/hooks/useGo';
import { useMe, useMoney } from '@/hooks/useSession';
import type { QueuedCash } from '@/services/storedQueue';
import { cashTaken, provisionalReceiptAsText } from '@/utils/queuedCash';
import { queuedBadge, refusalWords } from './queuedLook';

export function ProvisionalReceipt({ item }: { item: QueuedCash }): ReactElement {
  const go = useGo();
  const { organization } = useMe();
  const { money } = useMoney();
  const badge = queuedBadge(item);
  const total = cashTaken(item);
  const { accountId, pot, pots } = item;
  const fees = sum(item.fees.map(({ fee }) => fee));
  const footer = (
    <Row>
      <ShareButton label="Share receipt" text={provisionalReceiptAsText(organization, item)} />
      <Button grow label="Done" onPress={go.back} />
    </Row>
  );
  return (
    <Page title="Receipt" footer={footer}>
      <Card style={styles.headline}>
        <Disc icon={badge.icon} tone={badge.tone} size={56} />
        <MainAmount value={money(total)} />
        <Badge label={badge.label} tone={badge.tone} />
        {!item.refusal && (
          <Text variant="caption" center>
            Saved on this phone. It will be sent by itself, so do not enter it again.
          </Text>
        )}
      </Card>
      <Notice tone="bad" message={refusalWords(item)} />
      <Card rows>
        <StatementRow
          dense
          copyable
          label="Provisional code"
          note="Give this to the customer"
          value={provisionalCodeOf(item.id)}
        />
        <StatementRow label="From" value={item.clientName} />
        <StatementRow
          label={pot ? 'Into' : 'Account'}
          value={item.accountNo}
          onPress={() =>
            pot ? go.backTo('Pot', { clientId: accountId, pot }) : go.backTo('Account', { id: accountId })
          }
        />
        <StatementRow label="Paid on" value={formatDay(item.paidOn)} />
        {item.reference ? <StatementRow label="Reference" value={item.reference} /> : null}
        <StatementRow label="Taken by" value={item.takenByName} />
        {potsIn(pots).map((part) => (
          <StatementRow key={part} label={potNameOf(organization, part)} value={money(pots?.[part] ?? 0)} />
        ))}
        {fees > 0 && <StatementRow label="Check fees" value={money(fees)} />}
        {!item.refusal && <StatementRow label="Balance once sent" value={money(item.balanceAfter)} />}
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({ headline: { alignItems: 'center' } });
