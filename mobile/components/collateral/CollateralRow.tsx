import type { ReactElement } from 'react';
import {
  type Collateral,
  COLLATERAL_TYPE_LABELS,
  type CollateralType,
  type Custody,
  CUSTODY_LABELS,
} from '@lending/core';
import { type BadgeProps, EntryCard, type IconName, MoneyRow } from '@/components/base';
import { useGo } from '@/hooks/useGo';
import { useMoney } from '@/hooks/useSession';
import type { Tone } from '@/theme';

const ICONS: Record<CollateralType, IconName> = {
  land_title: 'map',
  vehicle: 'car',
  household: 'tv',
  other: 'cube',
};
const TONES: Record<Custody, Tone> = { held: 'accent', released: 'neutral', seized: 'bad' };

const OVERSTRETCHED: BadgeProps = { label: 'Held, worth less than it backs', tone: 'warning' };

export function custodyBadge(custody: Custody): BadgeProps {
  return { label: CUSTODY_LABELS[custody], tone: TONES[custody] };
}

function linkWords({ accountNo, inUse, backs }: Collateral): string {
  if (backs.length > 1) return `${backs.length} loans`;
  if (accountNo) return inUse ? `Account ${accountNo}` : `Account ${accountNo}, now closed`;
  return inUse ? 'On an application' : 'Not linked';
}

/** `inCard` is for a page that already names the client. */
export function CollateralRow({ item, inCard }: { item: Collateral; inCard?: boolean }): ReactElement {
  const go = useGo();
  const { amount } = useMoney();
  const Shape = inCard ? MoneyRow : EntryCard;
  return (
    <Shape
      icon={ICONS[item.type]}
      title={item.description}
      note={inCard ? COLLATERAL_TYPE_LABELS[item.type] : item.clientName}
      meta={linkWords(item) + (item.inUse ? ` • backs ${amount(item.totalBacked)}` : '')}
      amount={amount(item.estimatedValue)}
      badge={
        item.custody === 'held' && item.totalBacked > item.estimatedValue
          ? OVERSTRETCHED
          : custodyBadge(item.custody)
      }
      onPress={() => go.open('Collateral', { id: item.id })}
    />
  );
}
