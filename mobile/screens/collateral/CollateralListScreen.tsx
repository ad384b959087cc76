import { type ReactElement, useState } from 'react';
import { collateralRoutes, CUSTODIES, type Custody, CUSTODY_LABELS } from '@lending/core';
import { FilterPills, Page, PagedList } from '@/components/base';
import { CollateralRow } from '@/components/collateral/CollateralRow';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';
import type { ScreenProps } from '@/navigation/screen';

const FILTERS = [
  { value: undefined, label: 'All' },
  ...CUSTODIES.map((value) => ({ value, label: CUSTODY_LABELS[value] })),
];

export function CollateralListScreen({ route: { params } }: ScreenProps<'CollateralList'>): ReactElement {
  const go = useGo();
  const [custody, setCustody] = useState<Custody>();
  const collateral = useList(collateralRoutes.list, { query: { custody, clientId: params?.clientId } });
  const onPress = (): void => go.open('NewCollateral', params);
  return (
    <Page title="Collateral" add={{ label: 'New collateral', onPress }} reads={[collateral]} scroll={false}>
      <PagedList
        list={collateral}
        header={<FilterPills label="Custody" options={FILTERS} value={custody} onChange={setCustody} />}
        empty={
          custody
            ? {
                icon: 'shield-checkmark',
                title: `Nothing is ${custody}`,
                message: 'Choose All to see the rest.',
              }
            : {
                icon: 'shield-checkmark',
                title: 'No collateral yet',
                action: { label: 'Add collateral', onPress },
              }
        }
        renderItem={(item) => <CollateralRow item={item} />}
      />
    </Page>
  );
}
