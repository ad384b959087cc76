import type { ReactElement } from 'react';
import { Choices, FieldCard } from '@/components/form';
import type { ShownAccount } from '@/utils/unsynced';

export type Portion = 'due' | 'payoff' | 'other';

/** What the repayment is called in a breakdown. */
export function portionLabel(
  { overdueAmount, penaltiesDue, recoverable }: ShownAccount,
  portion: Portion,
): string {
  if (portion === 'due' && recoverable) return 'Unpaid';
  if (portion === 'due') return overdueAmount + penaltiesDue > 0 ? 'Due now' : 'Instalment';
  return portion === 'payoff' ? 'Pay off' : 'Repayment';
}

interface Props {
  account: ShownAccount;
  value: Portion;
  disabled?: boolean;
  onChange: (portion: Portion) => void;
}

export function PortionChoices({ account, value, disabled, onChange }: Props): ReactElement {
  const portions: Portion[] =
    account.payoff && account.payoff.amount !== account.toCollect
      ? ['due', 'payoff', 'other']
      : ['due', 'other'];
  const labelOf = (portion: Portion): string =>
    portion === 'other' ? 'Other amount' : portionLabel(account, portion);
  return (
    <FieldCard label="How much to pay">
      <Choices
        look="segments"
        label="How much to pay"
        options={portions.map((portion) => ({ value: portion, label: labelOf(portion) }))}
        chosen={[value]}
        disabled={disabled}
        onPress={onChange}
      />
    </FieldCard>
  );
}
