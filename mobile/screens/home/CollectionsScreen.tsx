import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { collectionRoutes, paidByLabel, type PaymentChannel, type PortfolioFilter } from '@lending/core';
import { Card, FilterPills, Notice, Page, PagedList, StatementRow } from '@/components/base';
import { CollectionRow } from '@/components/collections/CollectionRow';
import { type Recorder, SharesCard } from '@/components/collections/SharesCard';
import { BranchFilter, DayBox, PortfolioPicker } from '@/components/form';
import { CHANNEL_OPTIONS } from '@/components/payments/paymentLook';
import { useToday } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useUnsyncedAmount } from '@/hooks/useOffline';
import { useList } from '@/hooks/useRead';
import { useMoney } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';
import { space } from '@/theme';

const CHANNELS = [{ value: undefined, label: 'All' }, ...CHANNEL_OPTIONS];

export function CollectionsScreen({ route: { params } }: ScreenProps<'Collections'>): ReactElement {
  const go = useGo();
  const today = useToday();
  const { money } = useMoney();
  const [day, setDay] = useState<string | null>(params?.day ?? today);
  const [branchId, setBranchId] = useState(params?.branchId);
  const [portfolio, setPortfolio] = useState<PortfolioFilter>({
    officerId: params?.officerId,
    groupId: params?.groupId,
  });
  const [recorder, setRecorder] = useState<Recorder>();
  const [channel, setChannel] = useState<PaymentChannel>();
  const collections = useList(collectionRoutes.list, {
    query: { day: day ?? today, branchId, ...portfolio, recordedBy: recorder?.id, channel },
  });
  const unsynced = useUnsyncedAmount(day ?? today);
  const shares = collections.firstPage?.shares?.filter((share) => !channel || share.channel === channel);
  const total = collections.firstPage?.total;
  return (
    <Page
      title={(day ?? today) === today ? 'Collections today' : 'Collections'}
      reads={[collections]}
      scroll={false}
      broad
    >
      <PagedList
        joined
        list={collections}
        keyOf={({ number }) => String(number)}
        renderItem={(collection) => <CollectionRow collection={collection} />}
        table={{
          name: 'Collections',
          onOpen: ({ paymentId }) => paymentId && go.open('Receipt', { id: paymentId }),
          columns: [
            { title: 'Receipt', value: ({ receiptNo }) => receiptNo },
            { title: 'Client', width: 2, value: ({ clientName }) => clientName },
            {
              title: 'Paid by',
              value: ({ kind, channel }) => (kind === 'reversal' ? 'Reversed' : paidByLabel(channel)),
            },
            { title: 'Day', kind: 'day', value: (row) => row.day },
            { title: 'Amount', kind: 'money', value: ({ amount }) => amount },
          ],
        }}
        empty={{
          icon: 'cash-outline',
          title: 'No payments on this day',
          message:
            recorder || channel
              ? 'Choose another day, person or channel above.'
              : 'Choose another day above.',
        }}
        header={
          <>
            <View style={styles.filters}>
              <BranchFilter value={branchId} onChange={setBranchId} />
              <PortfolioPicker value={portfolio} onChange={setPortfolio} />
              <FilterPills label="Paid by" options={CHANNELS} value={channel} onChange={setChannel} />
            </View>
            <Card compact>
              <DayBox label="Day" value={day} max={today} onChange={setDay} />
              <StatementRow total label="Collected" value={total === undefined ? null : money(total)} />
              {unsynced > 0 && (
                <StatementRow label="Not synced" note="On this phone" value={money(unsynced)} />
              )}
            </Card>
            {recorder ? (
              <Notice
                tone="accent"
                icon="person"
                message={`Only ${recorder.name}`}
                action={{ label: 'Show everyone', onPress: () => setRecorder(undefined) }}
              />
            ) : (
              <SharesCard shares={shares ?? []} onChoose={setRecorder} />
            )}
          </>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ filters: { width: '100%', gap: space.md } });
