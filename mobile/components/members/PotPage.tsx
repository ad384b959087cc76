import type { ReactElement } from 'react';
import type { Membership, ShownPot } from '@lending/core';
import { EmptyState, Loaded, Page } from '@/components/base';
import { useMember } from '@/hooks/useMember';
import type { Reading } from '@/hooks/useRead';

export interface PotProps {
  member: Membership;
  shown: ShownPot;
  read: Reading<Membership>;
}

interface Props<Params> {
  title: string;
  params: Params;
  page: (props: PotProps & { params: Params }) => ReactElement;
}

/** Draws `page` once the member's pot is known, and until then the states of the read. */
export function PotPage<Params extends { clientId: string; pot: string }>({
  title,
  params,
  page: Ready,
}: Props<Params>): ReactElement {
  const read = useMember(params.clientId);
  const shown = read.data?.pots.find(({ pot }) => pot === params.pot);
  if (read.data && shown) return <Ready member={read.data} shown={shown} read={read} params={params} />;
  return (
    <Page title={title} reads={[read]}>
      <Loaded read={read}>
        {() => (
          <EmptyState icon="wallet" title="Nothing is kept here" message="Go back and choose another." />
        )}
      </Loaded>
    </Page>
  );
}
