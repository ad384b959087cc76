import { type ReactElement, useState } from 'react';
import { collectionRoutes } from '@lending/core';
import { Card, Page, PagedList, StatementRow } from '@/components/base';
import { CollectionRow } from '@/components/collections/CollectionRow';
import { BranchFilter, DayBox } from '@/components/form';
import { useToday } from '@/hooks/useClock';
import { useUnsyncedAmount } from '@/hooks/useOffline';
import { useList } from '@/hooks/useRead';
import { useMoney } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';

export function CollectionsScreen({ route: { params } }: ScreenProps<'Collections'>): ReactElement {
  const today = useToday();
  const { money } = useMoney();
  const [day, setDay] = useState<string | null>(params?.day ?? today);
  const [branchId, setBranchId] = useState(params?.branchId);
  const collections = useList(collectionRoutes.list, { query: { day: day ?? today, branchId } });
  const unsynced = useUnsyncedAmount(day ?? today);
  const total = collections.firstPage?.total;
  return (
    <Page
      title={(day ?? today) === today ? 'Collections today' : 'Collections'}
      reads={[collections]}
      scroll={false}
    >
      <PagedList
        joined
        list={collections}
        keyOf={({ number }) => String(number)}
        renderItem={(collection) => <CollectionRow collection={collection} />}
        empty={{
          icon: 'cash-outline',
          title: 'No payments on this day',
          message: 'Choose another day above.',
        }}
        header={
          <>
            <BranchFilter value={branchId} onChange={setBranchId} />
            <Card compact>
              <DayBox label="Day" value={day} max={today} onChange={setDay} />
              <StatementRow total label="Collected" value={total === undefined ? null : money(total)} />
              {unsynced > 0 && (
                <StatementRow label="Not synced" note="On this phone" value={money(unsynced)} />
              )}
            </Card>
          </>
        }
      />
    </Page>
  );
}
