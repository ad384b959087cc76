import type { ReactElement } from 'react';
import { billByCode, PAY_CODE_LABELS, payableOn, type PayCode, toMajor } from '@lending/core';
import { Card, Notice, StatementRow } from '@/components/base';
import { useMoney } from '@/hooks/useSession';
import type { ShownAccount } from '@/utils/unsynced';

interface Props {
  account: ShownAccount;
  code: PayCode;
  amount: number;
  /** What the repayment is, such as "Instalment". */
  label: string;
}

/** What it costs to pay to a code, and then the three things to type. */
export function CodeCards({ account, code, amount, label }: Props): ReactElement {
  const { money, currency } = useMoney();
  const { toSend, roundedUpBy, charge, total } = billByCode(amount, code.charges, currency);
  const most = code.charges.at(-1)?.upTo;
  const over = toSend - payableOn(account);
  const rounding =
    over > 0 ? `Rounded up. ${money(over)} will be owed back.` : 'Rounded up to a whole amount.';
  return (
    <>
      <Card rows>
        <StatementRow label={label} note={roundedUpBy > 0 ? rounding : undefined} value={money(toSend)} />
        {charge === null || total === null ? (
          <StatementRow
            label="Mobile money charge"
            note="Your phone shows it before you enter your PIN"
            value="Not known"
          />
        ) : (
          <>
            <StatementRow
              label="Mobile money charge"
              note={`${code.name} adds this by itself`}
              value={money(charge)}
            />
            <StatementRow total label="Total" value={money(total)} />
          </>
        )}
        <StatementRow label="Balance after" value={money(Math.max(0, -over))} />
      </Card>
      {most !== undefined && charge === null && (
        <Notice
          message={`${code.name} may not take more than ${money(most)} at once. Choose Other amount to pay in parts.`}
        />
      )}
      <Card rows title={`Type these in ${code.name}`}>
        <StatementRow dense copyable label={PAY_CODE_LABELS[code.kind]} value={code.code} />
        <StatementRow
          dense
          copyable
          label="Account number"
          note={
            code.kind === 'merchant'
              ? 'As the reference. If none is asked for, pay from your registered number'
              : undefined
          }
          value={account.accountNo}
        />
        <StatementRow dense copyable label="Amount" value={toMajor(toSend, currency).replace(/\.0+$/, '')} />
      </Card>
    </>
  );
}
