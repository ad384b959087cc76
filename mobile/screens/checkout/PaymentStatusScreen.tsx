import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { isBeingChecked, type Payment, potsIn, STAFF } from '@lending/core';
import { BankDetailsCard } from '@/components/accounts/AccountFacts';
import {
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
import { StandInLink } from '@/components/checkout/StandInLink';
import { paymentBadge } from '@/components/payments/paymentLook';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useGo } from '@/hooks/useGo';
import { type FollowedPayment, usePaymentStatus } from '@/hooks/usePaymentStatus';
import { useHasRole, useMe, useMoney, useOnline } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';
import { isOutOfReach } from '@/services/failure';
import { paymentParts } from '@/utils/paymentPapers';

export function PaymentStatusScreen({ route: { params } }: ScreenProps<'PaymentStatus'>): ReactElement {
  const { read, slow } = usePaymentStatus(params.id);
  const payment = read.data;
  const online = useOnline();
  const cutOff = !online || (read.failure !== undefined && !isOutOfReach(read.failure));
  const unknown = !payment || payment.status === 'pending';
  return (
    <Page
      title="Payment"
      subtitle={payment?.accountNo ?? undefined}
      reads={[read]}
      footer={payment && <NextSteps payment={payment} />}
    >
      {cutOff && unknown && (
        <Notice
          tone="accent"
          message="We cannot check right now, but the payment goes on without this app. Do not pay again."
        />
      )}
      <Loaded read={read}>{(loaded) => <StatusBody payment={loaded} slow={slow} />}</Loaded>
    </Page>
  );
}

function adviceOn(payment: Payment, staff: boolean): string {
  const { status, reversedAt, failureReason } = payment;
  if (isBeingChecked(payment)) {
    return 'Do not pay again. The provider reports something other than these figures, so a manager must check it. The balance changes after that, and an SMS follows.';
  }
  if (reversedAt) return 'This payment was reversed, so it no longer counts.';
  return {
    pending: staff
      ? 'Ask the customer to enter their mobile money PIN on their own phone.'
      : 'Look at the phone, check the amount, and enter the mobile money PIN.',
    received_verifying: 'It already counts toward the balance. There is nothing more to do.',
    received: 'Thank you. The receipt comes by SMS.',
    failed: `${failureReason ?? 'The payment did not go through'}. The balance has not changed.`,
  }[status];
}

function StatusBody({ payment, slow }: { payment: Payment; slow: boolean }): ReactElement {
  const staff = useHasRole(STAFF);
  const { organization } = useMe();
  const { money } = useMoney();
  const { status, balanceAfter } = payment;
  const { label, icon, tone } = paymentBadge(payment);
  const waiting = status === 'pending' && !isBeingChecked(payment);
  const counts = balanceAfter !== null && status !== 'failed';
  useAnnouncement(label);
  return (
    <>
      <Card style={styles.headline}>
        <View style={styles.disc}>
          <Disc icon={waiting ? 'phone-portrait' : icon} tone={waiting ? 'accent' : tone} size={DISC} />
          {waiting && <ActivityIndicator aria-hidden size={DISC + 8} style={styles.spinner} />}
        </View>
        <Text role="status" variant="figure" tone={waiting ? undefined : tone} center>
          {label}
        </Text>
        <MainAmount value={money(payment.total)} />
        <Text tone="neutral" center>
          {adviceOn(payment, staff)}
        </Text>
      </Card>
      {waiting && slow && (
        <Notice
          title="Do not pay again"
          message="This is taking longer than usual. We keep checking, even if you close the app, and send an SMS when the money arrives."
        />
      )}
      {waiting && <StandInLink />}
      <Card rows>
        {staff && <StatementRow label="From" value={payment.clientName} />}
        {paymentParts(payment, organization).map(([part, value]) => (
          <StatementRow key={part} label={part} value={value} />
        ))}
        {counts && <StatementRow label="New balance" value={money(balanceAfter)} />}
      </Card>
      {status === 'failed' && !staff && payment.accountNo && (
        <BankDetailsCard accountNo={payment.accountNo} />
      )}
    </>
  );
}

function NextSteps({
  payment: { id, status, accountId, clientId, pots, amount, wallet },
}: {
  payment: FollowedPayment;
}): ReactElement {
  const go = useGo();
  if (status === 'pending') return <Button kind="outlined" label="Check later" onPress={go.back} />;
  if (status === 'failed') {
    const again = { amount: String(amount), wallet };
    const [pot = 'savings'] = potsIn(pots);
    return (
      <Row>
        <Button grow kind="outlined" label="Close" onPress={go.back} />
        <Button
          grow
          label="Try again"
          onPress={() =>
            accountId
              ? go.replace('Checkout', { accountId, ...again })
              : go.replace('PotCheckout', { clientId, pot, ...again })
          }
        />
      </Row>
    );
  }
  return (
    <Row>
      <Button grow kind="outlined" label="See receipt" onPress={() => go.replace('Receipt', { id })} />
      <Button grow label="Done" onPress={go.back} />
    </Row>
  );
}

const DISC = 72;

const styles = StyleSheet.create({
  headline: { alignItems: 'center' },
  disc: { width: DISC + 8, height: DISC + 8, alignItems: 'center', justifyContent: 'center' },
  spinner: { position: 'absolute' },
});
