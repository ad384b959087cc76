import { type ReactElement, useState } from 'react';
import {
  COLLATERAL_TYPE_LABELS,
  collateralRoutes,
  CUSTODIES,
  type Custody,
  CUSTODY_LABELS,
} from '@lending/core';
import { FilterPills, Page, PagedList, SearchBox } from '@/components/base';
import type { EmptyProps } from '@/components/base/States';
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
  const [search, setSearch] = useState('');
  const collateral = useList(collateralRoutes.list, {
    query: { custody, clientId: params?.clientId, search: search || undefined },
  });
  const onPress = (): void => go.open('NewCollateral', params);

  function empty(): EmptyProps {
    if (search)
      return {
        icon: 'search',
        title: 'No item matches',
        message: 'Check the spelling, or try another filter.',
      };
    const icon = 'shield-checkmark';
    return custody
      ? { icon, title: `Nothing is ${custody}`, message: 'Choose All to see the rest.' }
      : { icon, title: 'No collateral yet', action: { label: 'Add collateral', onPress } };
  }

  return (
    <Page
      title="Collateral"
      add={{ label: 'New collateral', onPress }}
      reads={[collateral]}
      scroll={false}
      broad
    >
      <PagedList
        list={collateral}
        header={
          <>
            <SearchBox label="Description or owner" onSearch={setSearch} />
            <FilterPills label="Custody" options={FILTERS} value={custody} onChange={setCustody} />
          </>
        }
        empty={empty()}
        table={{
          name: 'Collateral',
          onOpen: ({ id }) => go.open('Collateral', { id }),
          columns: [
            { title: 'Description', width: 2, value: ({ description }) => description },
            { title: 'Type', value: ({ type }) => COLLATERAL_TYPE_LABELS[type] },
            { title: 'Owner', width: 1.5, value: ({ clientName }) => clientName },
            { title: 'Account', value: ({ accountNo }) => accountNo },
            { title: 'Custody', value: (item) => CUSTODY_LABELS[item.custody] },
            { title: 'Value', kind: 'money', value: ({ estimatedValue }) => estimatedValue },
          ],
        }}
        renderItem={(item) => <CollateralRow item={item} />}
      />
    </Page>
  );
}
