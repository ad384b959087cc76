import type { ReactElement } from 'react';
import { type Collateral, collateralRoutes, MANAGERS } from '@lending/core';
import { Card, Notice } from '@/components/base';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';
import { useHasRole } from '@/hooks/useSession';
import { CollateralRow } from './CollateralRow';

/** One notice for each of an account's items that is still held and no longer backs anything. */
export function ReleasePrompts({ items = [] }: { items?: Collateral[] }): ReactElement {
  const go = useGo();
  const manager = useHasRole(MANAGERS);
  return (
    <>
      {items
        .filter(({ custody, inUse }) => custody === 'held' && !inUse)
        .map(({ id, description }) => (
          <Notice
            key={id}
            message={`This account is closed, and we still hold "${description}". ${manager ? 'Release it to the client.' : 'Ask a manager to release it.'}`}
            action={{ label: 'Open item', onPress: () => go.open('Collateral', { id }) }}
          />
        ))}
    </>
  );
}

/** The same on the receipt of the payment that closed the account. */
export function PayoffPrompts({ accountId }: { accountId: string }): ReactElement {
  const go = useGo();
  const { data } = useList(
    collateralRoutes.list,
    { query: { accountId } },
    { skip: !go.canOpen('Collateral') },
  );
  return <ReleasePrompts items={data} />;
}

export function AccountCollateral({ items = [] }: { items?: Collateral[] }): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <Card rows title="Collateral">
      {items.map((item) => (
        <CollateralRow key={item.id} item={item} inCard />
      ))}
    </Card>
  );
}
