import type { ReactElement, ReactNode } from 'react';
import { formatDay, type Membership, type Pot, type ShownPot, totalOfPots } from '@lending/core';
import { Card, type IconName, MoneyRow, StatementRow, Text } from '@/components/base';
import { useGo } from '@/hooks/useGo';
import { useMoney } from '@/hooks/useSession';

export const POT_ICONS: Record<Pot, IconName> = {
  shares: 'pie-chart',
  deposits: 'layers',
  savings: 'wallet',
};

/** The parts of a balance that cannot be taken out, where there are any. */
export function heldParts({ locked, setAside, verifying }: ShownPot): [label: string, amount: number][] {
  const parts: [string, number][] = [
    ['Locked for loans', locked],
    ['Waiting to go out', setAside],
    ['Being verified', verifying],
  ];
  return parts.filter(([, amount]) => amount > 0);
}

/** Each pot opens its own page. `children` are more rows. */
export function PotsCard({
  member,
  title,
  children,
}: {
  member: Membership;
  title: string;
  children?: ReactNode;
}): ReactElement {
  const go = useGo();
  const { amount, money } = useMoney();
  const { clientId, memberNo, leftOn, depositDue } = member;
  return (
    <Card
      rows
      title={title}
      right={<Text variant="caption">{leftOn ? `Left ${formatDay(leftOn)}` : `No. ${memberNo}`}</Text>}
    >
      {member.pots.map((shown) => {
        const notes = heldParts(shown).map(([label, part]) => `${label}: ${amount(part)}`);
        if (shown.pot === 'deposits' && depositDue > 0)
          notes.push(`Expected this month: ${amount(depositDue)}`);
        return (
          <MoneyRow
            key={shown.pot}
            icon={POT_ICONS[shown.pot]}
            discTone="accent"
            title={shown.name}
            note={notes.join('\n')}
            amount={amount(shown.balance)}
            amountTone="accent"
            onPress={() => go.open('Pot', { clientId, pot: shown.pot })}
          />
        );
      })}
      {member.pots.length > 1 && <StatementRow label="In all" value={money(totalOfPots(member))} />}
      {member.canBorrow !== null && (
        <StatementRow
          label="Could borrow"
          note="Guarantors cover what deposits do not"
          value={money(member.canBorrow)}
        />
      )}
      {children}
    </Card>
  );
}
