import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { formatPhone, payableOn, type PayCode, repaymentRefusal, sum } from '@lending/core';
import { BankDetailsCard } from '@/components/accounts/AccountFacts';
import { RefusedCashNotice } from '@/components/accounts/MoneyAside';
import { CallButton, Card, Notice, StatementRow } from '@/components/base';
import { type Portion, PortionChoices, portionLabel } from '@/components/checkout/PortionChoices';
import { AmountField, Choices, FieldCard } from '@/components/form';
import { useToday } from '@/hooks/useClock';
import { useMe, useMoney } from '@/hooks/useSession';
import type { ShownAccount } from '@/utils/unsynced';
import { CodeCards } from './CodeCards';

/** Pay, for a lender with no gateway: the customer sends the money from their own wallet, so nothing is confirmed here. */
export function PayByCode({ account, codes }: { account: ShownAccount; codes: PayCode[] }): ReactElement {
  const today = useToday();
  const { name, phone, bankAccountNumber } = useMe().organization;
  const { money, currency } = useMoney();
  const [portion, setPortion] = useState<Portion>('due');
  const [codeId, setCodeId] = useState<string>();
  const { control } = useForm<{ amount: number | null }>({ defaultValues: { amount: null } });
  const typed = useWatch({ control, name: 'amount' });

  // Money sent to a code is an ordinary repayment, which earns no rebate.
  const rebate = account.payoff?.rebate ?? 0;
  const payoff = rebate > 0 ? undefined : account.payoff;
  const owed = payableOn(account);
  const code = codes.find(({ id }) => id === codeId) ?? codes[0];
  const amount = {
    due: account.recoverable ?? account.toCollect,
    payoff: payoff?.amount ?? 0,
    other: typed ?? 0,
  }[portion];
  const label = portionLabel(account, portion);
  const problem = Number.isNaN(amount)
    ? 'Enter the amount in figures, like 50,000'
    : amount > 0 && repaymentRefusal(account, { amount, paidOn: today }, { today, currency })?.message;
  const payable = amount > 0 && !problem;
  const fees = sum(account.unpaidFees.map(({ fee }) => fee));

  return (
    <>
      <RefusedCashNotice account={account} />
      <PortionChoices account={{ ...account, payoff }} value={portion} onChange={setPortion} />
      {portion === 'other' && (
        <AmountField
          control={control}
          name="amount"
          label="Amount to pay"
          hint={`Up to the balance of ${money(owed)}`}
        />
      )}
      <Notice tone="bad" message={problem || undefined} />
      {codes.length > 1 && (
        <FieldCard label="Pay with">
          <Choices
            label="Pay with"
            options={codes.map((one) => ({ value: one.id, label: one.name }))}
            chosen={[code?.id]}
            onPress={setCodeId}
          />
        </FieldCard>
      )}
      {payable && code && <CodeCards account={account} code={code} amount={amount} label={label} />}
      {payable && !code && (
        <Card rows>
          <StatementRow total label={label} value={money(amount)} />
          <StatementRow label="Balance after" value={money(owed - amount)} />
        </Card>
      )}
      <Notice
        tone="accent"
        message={
          code || bankAccountNumber
            ? `Your receipt comes by SMS once ${name} has seen the money. Until then the balance stays as it is, so do not pay twice. Keep your own confirmation.`
            : `Pay your officer, or at the office of ${name}. You will get a receipt by SMS.`
        }
      />
      {rebate > 0 && (
        <Notice
          tone="neutral"
          message={`Paying it all off today would save ${money(rebate)}. Arrange that with your officer.`}
        />
      )}
      {fees > 0 && (
        <Notice
          tone="neutral"
          message={`${money(fees)} in check fees is owed too. It is not in this amount: pay it to your officer.`}
        />
      )}
      <BankDetailsCard accountNo={account.accountNo} />
      {phone && (
        <Card rows title="Need help?" right={<CallButton name={name} phone={phone} />}>
          <StatementRow dense label={name} value={formatPhone(phone)} />
        </Card>
      )}
    </>
  );
}
