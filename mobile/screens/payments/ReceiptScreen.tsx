import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  CHANNEL_LABELS,
  formatDay,
  MANAGERS,
  type Payment,
  paymentRoutes,
  refusedCashRoutes,
  STAFF,
} from '@lending/core';
import {
  Badge,
  Button,
  Card,
  Disc,
  Loaded,
  MainAmount,
  Notice,
  Page,
  Row,
  StatementRow,
  Text,
} from '@/components/base';
import { RefusedCashReceipt } from '@/components/cash/RefusedCashReceipt';
import { PayoffPrompts } from '@/components/collateral/AccountCollateral';
import { ReasonSheet } from '@/components/form';
import { ProvisionalReceipt } from '@/components/offline/ProvisionalReceipt';
import { paymentBadge } from '@/components/payments/paymentLook';
import { ShareButton } from '@/components/payments/ShareButton';
import { useGo } from '@/hooks/useGo';
import { useQueuedCash, useStoredPayment } from '@/hooks/useOffline';
import { useRead } from '@/hooks/useRead';
import { useHasRole, useMe, useMoney } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';
import { isRefusal } from '@/services/failure';
import { receiptAsText, receiptFigures } from '@/utils/paymentPapers';

export function ReceiptScreen({ route: { params } }: ScreenProps<'Receipt'>): ReactElement {
  const queued = useQueuedCash(params.id);
  return queued ? <ProvisionalReceipt item={queued} /> : <StoredReceipt id={params.id} />;
}

function StoredReceipt({ id }: { id: string }): ReactElement {
  const go = useGo();
  const { organization } = useMe();
  const read = useStoredPayment(id);
  const payment = read.data;
  const mayBeRefused = useHasRole(STAFF) && isRefusal(read.failure, 'not_found');
  const refused = useRead(refusedCashRoutes.get, { params: { id } }, { skip: !mayBeRefused });
  // A prompt that was never paid has no receipt to hand out.
  const counted = payment && payment.balanceAfter !== null;
  const footer = (
    <Row>
      {counted && <ShareButton label="Share receipt" text={receiptAsText(organization, payment)} />}
      <Button grow label="Done" onPress={go.back} />
    </Row>
  );
  return (
    <Page title={payment && !counted ? 'Payment' : 'Receipt'} reads={[read]} footer={footer}>
      {mayBeRefused && !refused.failure ? (
        <Loaded read={refused}>{(cash) => <RefusedCashReceipt cash={cash} />}</Loaded>
      ) : (
        <Loaded read={read}>{(loaded) => <ReceiptBody payment={loaded} />}</Loaded>
      )}
    </Page>
  );
}

function ReceiptBody({ payment }: { payment: Payment }): ReactElement {
  const go = useGo();
  const mayAmend =
    useHasRole(MANAGERS) &&
    payment.source !== 'gateway' &&
    (!payment.purpose || payment.purpose === 'proceeds');
  const { organization } = useMe();
  const { money } = useMoney();
  const badge = paymentBadge(payment);
  const { accountId, accountNo, reversedAt, correctionId, recordedByName, handedInByName } = payment;
  return (
    <>
      <Card style={styles.headline}>
        <Disc icon={badge.icon} tone={badge.tone} size={56} />
        <MainAmount value={money(payment.total)} />
        <Badge label={badge.label} tone={badge.tone} />
      </Card>
      {payment.status === 'failed' && (
        <Notice
          message={
            reversedAt
              ? `This payment no longer counts. ${payment.reversalReason ?? ''}`.trim()
              : payment.failureReason
          }
          action={
            correctionId
              ? { label: 'See the correction', onPress: () => go.replace('Receipt', { id: correctionId }) }
              : undefined
          }
        />
      )}
      {accountId && payment.balanceAfter === 0 && <PayoffPrompts accountId={accountId} />}
      <Card rows>
        {payment.balanceAfter !== null && (
          <StatementRow dense copyable label="Receipt number" value={payment.receiptNo} />
        )}
        <StatementRow label="From" value={payment.clientName} />
        {accountId && accountNo && (
          <StatementRow
            label="Account"
            value={accountNo}
            onPress={() => go.backTo('Account', { id: accountId })}
          />
        )}
        <StatementRow
          label="Paid on"
          note={payment.backDated ? 'Back-dated' : undefined}
          value={formatDay(payment.paidOn)}
        />
        <StatementRow label="Paid by" value={CHANNEL_LABELS[payment.channel]} />
        {payment.reference !== '' && (
          <StatementRow dense copyable label="Reference" value={payment.reference} />
        )}
        {recordedByName && <StatementRow label="Recorded by" value={recordedByName} />}
        {handedInByName && <StatementRow label="Handed in by" value={handedInByName} />}
        {receiptFigures(payment, organization).map(([label, value]) => (
          <StatementRow key={label} label={label} value={value} />
        ))}
      </Card>
      {mayAmend && !correctionId && !payment.purpose && (
        <Button
          kind="outlined"
          icon="create-outline"
          label="Correct this payment"
          needsConnection
          onPress={() => go.replace('CorrectPayment', { id: payment.id })}
        />
      )}
      {mayAmend && !reversedAt && <Reverse payment={payment} />}
    </>
  );
}

function Reverse({ payment }: { payment: Payment }): ReactElement {
  const { money } = useMoney();
  const isOwn = [payment.recordedBy, payment.handedInBy].includes(useMe().id);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="outlined"
        tone="bad"
        icon="arrow-undo-outline"
        label="Reverse payment"
        needsConnection
        onPress={() => setAsking(true)}
      />
      {isOwn && (
        <Text variant="caption" center>
          You recorded it, so you can correct or reverse it only if there is no other manager.
        </Text>
      )}
      {asking && (
        <ReasonSheet
          danger
          route={paymentRoutes.reverse}
          options={{ params: { id: payment.id } }}
          title="Reverse payment"
          message={`The ${money(payment.total)} will no longer count, and ${payment.clientName} will get an SMS. This cannot be undone. If money was paid, use Correct this payment instead.`}
          action="Reverse it"
          done="Payment reversed"
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ headline: { alignItems: 'center' } });
