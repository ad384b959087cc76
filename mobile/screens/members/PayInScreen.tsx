import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { earliestPotDay, memberRoutes, potPaymentRefusal } from '@lending/core';
import { Page } from '@/components/base';
import { AmountField, SaveButton } from '@/components/form';
import { PotPage, type PotProps } from '@/components/members/PotPage';
import { PotPartsFields } from '@/components/members/PotPartsFields';
import { HowPaidFields } from '@/components/payments/HowPaidFields';
import { useToday } from '@/hooks/useClock';
import { useTakingPayment } from '@/hooks/usePaymentForm';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useAttemptId } from '@/hooks/useSend';
import { useMe, useMoney } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';
import { withPotParts } from '@/utils/potParts';

const TITLE = 'Pay in';

function PayIn({ member, shown: { pot, name, balance }, read }: PotProps): ReactElement {
  const today = useToday();
  const { organization } = useMe();
  const { money } = useMoney();
  const [id] = useAttemptId();
  const { clientId, clientName, depositDue } = member;
  const form = useRouteForm(memberRoutes.pay, {
    params: { id: clientId, pot },
    defaults: { channel: 'cash', reference: '', paidOn: today },
    extra: ({ amount, pots }) => ({ id, ...withPotParts({ pots: { ...pots, [pot]: amount } }) }),
    check: ({ pots = {}, paidOn }) => {
      if (!paidOn) return { paidOn: 'Enter the day it was paid' };
      if (!pots[pot]) return { amount: 'Enter an amount above 0' };
      return potPaymentRefusal(member, { pots, paidOn }, { today, names: organization })?.details.fields;
    },
    ...useTakingPayment({ id: clientId, pot, accountNo: name, clientName, balance, unpaidFees: [] }, id),
  });
  const { control } = form;
  const [amount, pots] = useWatch({ control, name: ['amount', 'pots'] });
  const total = withPotParts({ amount, pots }).amount;
  return (
    <Page
      title={TITLE}
      subtitle={`${name} • ${clientName}`}
      reads={[read]}
      footer={
        <SaveButton form={form} label={total > 0 ? `Save payment of ${money(total)}` : 'Save payment'} />
      }
    >
      <AmountField
        control={control}
        name="amount"
        label="Amount"
        hint={
          pot === 'deposits' && depositDue > 0
            ? `${money(depositDue)} is still expected this month`
            : undefined
        }
      />
      <PotPartsFields control={control} except={pot} />
      <HowPaidFields control={control} earliest={earliestPotDay(today)} />
    </Page>
  );
}

export function PayInScreen({ route: { params } }: ScreenProps<'PayIn'>): ReactElement {
  return <PotPage title={TITLE} params={params} page={PayIn} />;
}
