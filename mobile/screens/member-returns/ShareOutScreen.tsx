import { type ReactElement, useCallback } from 'react';
import { useForm } from 'react-hook-form';
import { formatAmount, memberReturnRoutes, type ShareOut } from '@lending/core';
import {
  type BadgeProps,
  Button,
  Card,
  Loaded,
  MoneyRow,
  Notice,
  Page,
  toast,
  Unfolding,
} from '@/components/base';
import { StaffField } from '@/components/cash/StaffField';
import { useConfirm } from '@/hooks/useConfirm';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useMe, useMoney } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';

type Item = ShareOut['items'][number];

const BADGES: Record<Item['state'], BadgeProps | null> = {
  free: null,
  waiting: { label: 'Waiting', tone: 'warning' },
  paid: { label: 'Paid', tone: 'good' },
};

function standingOf({ toAsk, toPay, askedByMe, items }: ShareOut): string {
  if (toPay > 0)
    return askedByMe
      ? 'You asked for these, so another manager must pay them.'
      : 'Count out each amount, and then record them all as paid.';
  if (toAsk > 0)
    return 'Each member takes their part of the pool, with what is free in the pot that earned it. Shares stay.';
  return items.length > 0 ? 'Everyone has been paid.' : 'No member has anything free to take.';
}

export function ShareOutScreen({ route: { params } }: ScreenProps<'ShareOut'>): ReactElement {
  const confirm = useConfirm();
  const { money, currency } = useMoney();
  const read = useRead(memberReturnRoutes.shareOut, { params });
  const form = useForm({ defaultValues: { handedOverBy: useMe().id } });
  const asking = useSend(memberReturnRoutes.askShareOut);
  const paying = useSend(memberReturnRoutes.payShareOut);
  const { toAsk = 0, toPay = 0, askedByMe = false } = read.data ?? {};
  const mayPay = toPay > 0 && !askedByMe;
  const renderItem = useCallback(
    ({ clientId, clientName, amount, state }: Item) => (
      <MoneyRow
        key={clientId}
        title={clientName}
        amount={formatAmount(amount, currency)}
        badge={BADGES[state]}
      />
    ),
    [currency],
  );

  async function ask(): Promise<void> {
    const message = 'The amounts are set aside and each member is texted. Another manager then pays them.';
    if (!(await confirm({ title: `Share out ${money(toAsk)}?`, message, action: 'Yes, ask for it' }))) return;
    if ((await asking.send({ params, body: { seen: { toAsk } } })).ok) toast.success('Withdrawals asked for');
  }

  async function pay(): Promise<void> {
    const message = 'It leaves their pots, and each member is texted.';
    if (!(await confirm({ title: `Was ${money(toPay)} handed out?`, message, action: 'Yes, all paid' })))
      return;
    if ((await paying.send({ params, body: { ...form.getValues(), seen: { toPay } } })).ok)
      toast.success('Share-out paid');
  }

  const footer = (mayPay || toAsk > 0) && (
    <>
      <Notice pinned tone="bad" message={(mayPay ? paying : asking).failure?.message} />
      {mayPay ? (
        <Button label={`Pay ${money(toPay)}`} busy={paying.busy} needsConnection onPress={pay} />
      ) : (
        <Button label={`Ask for ${money(toAsk)}`} busy={asking.busy} needsConnection onPress={ask} />
      )}
    </>
  );
  return (
    <Page title="Share-out" reads={[read]} footer={footer}>
      <Loaded read={read}>
        {(shareOut) => (
          <>
            <Notice tone="accent" message={standingOf(shareOut)} />
            {mayPay && (
              <StaffField
                control={form.control}
                name="handedOverBy"
                label="Handed over by"
                hint="It comes off their cash count"
              />
            )}
            {shareOut.items.length > 0 && (
              <Card rows>
                <Unfolding items={shareOut.items} renderItem={renderItem} />
              </Card>
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
