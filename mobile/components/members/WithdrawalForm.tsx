import { type ReactElement, type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { type Membership, type PayoutQuote, potWithdrawalRoutes, STAFF } from '@lending/core';
import { Button, Notice, Page, Stack, Text } from '@/components/base';
import { AmountField, ChoiceField, SaveButton, TextField } from '@/components/form';
import { CHANNEL_OPTIONS } from '@/components/payouts/channelOptions';
import { PayoutFigures } from '@/components/payouts/PayoutFigures';
import { type BodyOf, useRouteForm } from '@/hooks/useRouteForm';
import { useAttemptId } from '@/hooks/useSend';
import { useHasRole, useMoney } from '@/hooks/useSession';
import { type Failure, isInDoubt, isRefusal, type Outcome } from '@/services/failure';
import { ask } from '@/store/send';

type Asked = BodyOf<typeof potWithdrawalRoutes.quote>;

interface Props {
  title: string;
  member: Membership;
  /** Such as "From Savings". */
  source: string;
  /** The most that may be typed, or with `whole` the amount itself. */
  most: number;
  whole?: boolean;
  children?: ReactNode;
  request: (body: Asked & { id: string; net: number }) => Promise<Outcome<unknown>>;
  onAsked: (id: string) => void;
}

interface Quoted {
  asked: Asked;
  figures: PayoutQuote;
  changed?: boolean;
}

/** Two steps: what and where to, then the gross, charge and net to confirm. */
export function WithdrawalForm({
  title,
  member,
  source,
  most,
  whole,
  children,
  request,
  onAsked,
}: Props): ReactElement {
  const { money } = useMoney();
  const staff = useHasRole(STAFF);
  const [id] = useAttemptId();
  const [quoted, setQuoted] = useState<Quoted>();
  const [failure, setFailure] = useState<Failure>();
  const [busy, setBusy] = useState(false);
  const params = { id: member.clientId };
  const form = useRouteForm(potWithdrawalRoutes.quote, {
    params,
    defaults: { channel: 'mobile_money', bankAccount: { bankName: '', accountNumber: '', accountName: '' } },
    extra: ({ channel, bankAccount, amount }) => ({
      amount: whole ? most : amount,
      bankAccount: channel === 'bank' ? bankAccount : undefined,
    }),
    check: ({ amount }) => (amount > most ? { amount: `Only ${money(most)} is free` } : undefined),
    askBeforeLeaving: false,
    deliver: (body) => ask(potWithdrawalRoutes.quote, { params, body }),
    onSaved: (figures, asked) => setQuoted({ asked, figures }),
  });
  const { control } = form;
  const channel = useWatch({ control, name: 'channel' });
  const subtitle = `${source} • ${member.clientName}`;

  async function confirm({ asked, figures }: Quoted): Promise<void> {
    setBusy(true);
    const outcome = await request({ ...asked, id, net: figures.net });
    setBusy(false);
    if (outcome.ok) return onAsked(id);
    setFailure(outcome.failure);
    const { quote } = outcome.failure as { quote?: PayoutQuote };
    if (quote) setQuoted({ asked, figures: quote, changed: true });
  }

  if (quoted) {
    const { asked, figures, changed } = quoted;
    const footer = (
      <Stack gap="sm">
        <Notice tone={isRefusal(failure, 'quote_changed') ? 'warning' : 'bad'} message={failure?.message} />
        <Button
          icon="lock-closed"
          label={`Ask for ${money(figures.net)}`}
          busy={busy}
          needsConnection
          onPress={() => confirm(quoted)}
        />
        <Button
          small
          kind="text"
          label="Change"
          disabled={busy || isInDoubt(failure)}
          onPress={() => {
            setQuoted(undefined);
            setFailure(undefined);
          }}
        />
      </Stack>
    );
    return (
      <Page title={title} subtitle={subtitle} footer={footer}>
        <PayoutFigures
          figures={figures}
          to={{ channel: asked.channel, walletPhone: member.phone, bankAccount: asked.bankAccount ?? null }}
          grossLabel={source}
          netLabel={staff ? 'Member receives' : 'You will receive'}
          changed={changed}
        />
        <Text variant="caption" center>
          {`It is set aside now, and ${asked.channel === 'cash' ? 'paid at the branch' : 'sent'} once ${staff ? 'a manager other than you' : 'a manager'} approves.`}
        </Text>
      </Page>
    );
  }
  return (
    <Page
      title={title}
      subtitle={subtitle}
      footer={<SaveButton form={form} label="Continue" needsConnection />}
    >
      {children}
      {!whole && <AmountField control={control} name="amount" label="Amount" hint={`Up to ${money(most)}`} />}
      <ChoiceField
        control={control}
        name="channel"
        label="Receive it by"
        look="segments"
        options={CHANNEL_OPTIONS}
      />
      {channel === 'bank' && (
        <>
          <TextField control={control} name="bankAccount.bankName" label="Bank" />
          <TextField
            control={control}
            name="bankAccount.accountNumber"
            label="Account number"
            autoCorrect={false}
          />
          <TextField control={control} name="bankAccount.accountName" label="Name on the account" />
        </>
      )}
    </Page>
  );
}
