import type { ReactElement } from 'react';
import { formatPhone, type Guarantee, type Guarantor, type GuarantorAnswer } from '@lending/core';
import { type BadgeProps, CallButton, Card, MoneyRow } from '@/components/base';
import { useGo } from '@/hooks/useGo';
import { useMoney } from '@/hooks/useSession';

const ANSWERS: Record<GuarantorAnswer, BadgeProps> = {
  signed: { label: 'Signed', tone: 'good' },
  agreed: { label: 'Agreed in the app', tone: 'good' },
  declined: { label: 'Declined', tone: 'bad' },
};

const STANDINGS: Record<Guarantee['standing'], BadgeProps> = {
  applied: { label: 'Not started', tone: 'neutral' },
  running: { label: 'Up to date', tone: 'good' },
  overdue: { label: 'Overdue', tone: 'warning' },
  defaulted: { label: 'Defaulted', tone: 'bad' },
  written_off: { label: 'Written off', tone: 'bad' },
};

export function GuarantorsCard({ guarantors = [] }: { guarantors?: Guarantor[] }): ReactElement | null {
  const { amount } = useMoney();
  if (guarantors.length === 0) return null;
  return (
    <Card rows title="Guarantors">
      {guarantors.map(({ id, name, phone, answer, ...guarantor }) => (
        <MoneyRow
          key={id}
          title={name}
          note={formatPhone(phone)}
          amount={amount(guarantor.amount)}
          badge={answer && ANSWERS[answer]}
          actions={<CallButton disc name={name} phone={phone} />}
        />
      ))}
    </Card>
  );
}

/** The loans of others that a client stands behind. */
export function GuaranteesCard({ guarantees }: { guarantees: Guarantee[] }): ReactElement | null {
  const go = useGo();
  const { amount } = useMoney();
  if (guarantees.length === 0) return null;

  function openerOf({ accountId, applicationId }: Guarantee): (() => void) | undefined {
    if (accountId) return () => go.open('Account', { id: accountId });
    return applicationId ? () => go.open('Application', { id: applicationId }) : undefined;
  }
  return (
    <Card rows title="Guarantor for">
      {guarantees.map((guarantee) => (
        <MoneyRow
          key={guarantee.id}
          title={guarantee.borrowerName ?? 'A client of another branch'}
          note={guarantee.locked > 0 ? `${amount(guarantee.locked)} is locked` : null}
          amount={amount(guarantee.amount)}
          badge={guarantee.answer === 'declined' ? ANSWERS.declined : STANDINGS[guarantee.standing]}
          onPress={openerOf(guarantee)}
        />
      ))}
    </Card>
  );
}
