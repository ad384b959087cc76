import { type ReactElement, useState } from 'react';
import pick from 'lodash/pick';
import { type Collateral, collateralRoutes, CUSTODIES, type Custody } from '@lending/core';
import { Button, Row } from '@/components/base';
import { ReasonSheet } from '@/components/form';

const WORDS: Record<Custody, { button: string; title: string; message: string }> = {
  held: {
    button: 'Hold again',
    title: 'Hold this item again',
    message: 'The item is back with us as collateral.',
  },
  released: { button: 'Release', title: 'Release this item', message: 'The item goes back to the client.' },
  seized: {
    button: 'Seize',
    title: 'Seize this item',
    message: 'We keep the item. The balance changes only when a payment is recorded.',
  },
};

function warningOf({ inUse, accountId, accountNo }: Collateral, next: Custody): string | null {
  if (inUse && !accountId) return 'Its application will have to be approved again.';
  if (inUse) return next === 'released' ? 'It is still linked to a loan that is not paid off.' : null;
  if (next !== 'seized') return null;
  return accountNo
    ? `Account ${accountNo} is closed, so nothing is owed on it.`
    : 'It backs no loan, so nothing is owed on it.';
}

export function CustodyActions({ item }: { item: Collateral }): ReactElement {
  const [next, setNext] = useState<Custody>();
  const seen = pick(item, ['custody', 'description', 'estimatedValue', 'inUse']);
  return (
    <Row>
      {CUSTODIES.filter((custody) => custody !== item.custody).map((custody) => (
        <Button
          key={custody}
          grow
          kind="outlined"
          tone={custody === 'seized' ? 'bad' : 'accent'}
          label={WORDS[custody].button}
          needsConnection
          onPress={() => setNext(custody)}
        />
      ))}
      {next && (
        <ReasonSheet
          route={collateralRoutes.changeCustody}
          options={{ params: { id: item.id }, extra: { custody: next }, seen }}
          title={WORDS[next].title}
          message={[WORDS[next].message, warningOf(item, next)].filter(Boolean).join(' ')}
          action={`Mark as ${next}`}
          danger={next === 'seized'}
          done={`Marked as ${next}`}
          onClose={() => setNext(undefined)}
        />
      )}
    </Row>
  );
}
