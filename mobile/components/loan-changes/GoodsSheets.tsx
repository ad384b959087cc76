import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { type Goods, goodsRoutes, payoutRoutes, proceedsOf } from '@lending/core';
import { Card, Notice, Sheet, StatementRow, toast } from '@/components/base';
import { AmountField, ChoiceField, DateField, ReasonSheet, SaveButton, TextField } from '@/components/form';
import { CHANNEL_OPTIONS } from '@/components/payouts/channelOptions';
import { useToday } from '@/hooks/useClock';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useAttemptId } from '@/hooks/useSend';
import { useMoney } from '@/hooks/useSession';
import { BeforeAndAfter } from './BeforeAndAfter';
import type { ChangeSheetProps } from './ReasonSheets';

type Props = ChangeSheetProps & { goods: Goods };

export function CancelSheet({ account, onClose, onSaved }: ChangeSheetProps): ReactElement {
  const { money } = useMoney();
  const { balance, principal, loanNo, terms } = account;
  const next =
    loanNo === null
      ? 'Its application can then be edited or disbursed again.'
      : 'Its application is rejected.';
  return (
    <ReasonSheet
      danger
      route={payoutRoutes.cancel}
      options={{ params: { id: account.id }, seen: { balance }, onSaved }}
      title="Cancel this account"
      message={`It leaves the reports and any cash count, as if it had never been recorded. ${next}`}
      action="Cancel the account"
      done="Account cancelled"
      onClose={onClose}
    >
      <BeforeAndAfter before={balance} after={0}>
        <StatementRow dense label="Recorded as lent" value={money(principal)} />
        {terms.deposit > 0 && (
          <StatementRow dense label="Deposit" note="Its receipt is reversed" value={money(terms.deposit)} />
        )}
      </BeforeAndAfter>
    </ReasonSheet>
  );
}

export function ReturnSheet({ account, goods: { paid, deposit }, onClose, onSaved }: Props): ReactElement {
  const { money } = useMoney();
  const [id] = useAttemptId();
  const form = useRouteForm(goodsRoutes.takeReturn, {
    params: { id: account.id },
    defaults: { kept: 0, channel: 'cash', reason: '' },
    extra: { id },
    seen: { balance: account.balance },
    check: ({ kept = 0 }) => ({ kept: kept > paid ? `Only ${money(paid)} was paid` : undefined }),
    onSaved: () => {
      toast.success('Return recorded');
      onSaved();
    },
  });
  const { control } = form;
  const kept = useWatch({ control, name: 'kept' }) ?? 0;
  return (
    <Sheet title="Goods returned" unsaved={form.unsaved} busy={form.busy} onClose={onClose}>
      {paid > 0 && (
        <AmountField control={control} name="kept" label="Amount you keep" hint="For use or damage" />
      )}
      <BeforeAndAfter before={account.balance} after={0}>
        <StatementRow
          dense
          label="Paid so far"
          note={deposit > 0 ? 'With the deposit' : undefined}
          value={money(paid)}
        />
        <StatementRow
          dense
          label="To give back"
          note="Kept as held money until it is refunded"
          value={kept <= paid ? money(paid - kept) : null}
        />
      </BeforeAndAfter>
      {kept < paid && (
        <ChoiceField
          control={control}
          name="channel"
          label="To be given back by"
          look="segments"
          options={CHANNEL_OPTIONS}
        />
      )}
      <TextField control={control} name="reason" label="Reason" multiline />
      <SaveButton form={form} label="Record return" tone="bad" needsConnection />
    </Sheet>
  );
}

export function RepossessSheet({ account, goods, onClose, onSaved }: Props): ReactElement {
  const { money } = useMoney();
  const today = useToday();
  const [id] = useAttemptId();
  const form = useRouteForm(goodsRoutes.repossess, {
    params: { id: account.id },
    defaults: { repossessedOn: today, condition: '', reason: '' },
    extra: { id },
    seen: { balance: account.balance },
    onSaved: () => {
      toast.success('Repossession recorded');
      onSaved();
    },
  });
  const { control } = form;
  return (
    <Sheet title="Repossess the goods" unsaved={form.unsaved} busy={form.busy} onClose={onClose}>
      <Notice
        title={`${goods.paidPct}% of the full price of ${money(goods.fullPrice)} has been paid`}
        message="Past some share, the law where you work may require a court order. Check that first."
      />
      <Card rows>
        <StatementRow
          dense
          label="Still owed"
          note="Reminders and penalties stop"
          value={money(account.balance)}
        />
      </Card>
      <DateField
        control={control}
        name="repossessedOn"
        label="Taken back on"
        min={account.disbursedOn ?? undefined}
        max={today}
      />
      <TextField control={control} name="condition" label="Condition of the goods" />
      <TextField control={control} name="reason" label="Reason" multiline />
      <SaveButton form={form} label="Record repossession" tone="bad" needsConnection />
    </Sheet>
  );
}

export function SaleSheet({ account, goods, onClose, onSaved }: Props): ReactElement {
  const { money } = useMoney();
  const [id] = useAttemptId();
  // Kept, so that a retry after a lost reply names the same item.
  const [forSale] = useState(goods.forSale);
  const owed = account.balance + (account.recoverable ?? 0);
  const form = useRouteForm(goodsRoutes.sell, {
    params: { id: account.id },
    defaults: {
      collateralId: forSale[0]?.collateralId,
      costs: 0,
      channel: 'cash',
      reference: '',
      reason: '',
    },
    extra: ({ channel }) => ({ id, ...(channel === 'cash' && { reference: null }) }),
    seen: { balance: account.balance },
    onSaved: () => {
      toast.success('Sale recorded');
      onSaved();
    },
  });
  const { control } = form;
  const [price, costs, channel] = useWatch({ control, name: ['price', 'costs', 'channel'] });
  const proceeds = price > (costs ?? 0) ? proceedsOf(price, costs ?? 0, owed) : undefined;
  const items = forSale.map(({ collateralId, description }) => ({ value: collateralId, label: description }));
  return (
    <Sheet title="Record a sale" unsaved={form.unsaved} busy={form.busy} onClose={onClose}>
      <ChoiceField control={control} name="collateralId" label="What was sold" options={items} />
      <AmountField control={control} name="price" label="Sold for" />
      <AmountField control={control} name="costs" label="Costs of selling" />
      <BeforeAndAfter before={owed} after={proceeds && owed - proceeds.applied}>
        {proceeds && <StatementRow dense label="Price less costs" value={money(proceeds.net)} />}
        {proceeds && proceeds.held > 0 && (
          <StatementRow dense label="Held for the customer" value={money(proceeds.held)} />
        )}
      </BeforeAndAfter>
      <ChoiceField
        control={control}
        name="channel"
        label="The buyer paid by"
        look="segments"
        options={CHANNEL_OPTIONS}
      />
      {channel !== 'cash' && (
        <TextField
          control={control}
          name="reference"
          label="Reference"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <TextField control={control} name="reason" label="Who bought it, and how" multiline />
      <SaveButton form={form} label="Record sale" needsConnection />
    </Sheet>
  );
}
