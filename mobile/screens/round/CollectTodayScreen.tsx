import { type ReactElement, useState } from 'react';
import { formatDay, formatPhone, groupThousands, type PortfolioFilter, sum } from '@lending/core';
import { Card, IconButton, Page, PagedList, Stack, SummaryStrip, Text, toast } from '@/components/base';
import type { EmptyProps } from '@/components/base/States';
import { BranchFilter, PortfolioPicker } from '@/components/form';
import { LeftOutNotice } from '@/components/offline/CopyCard';
import { reasonFor, StopRow } from '@/components/round/StopRow';
import { useToday } from '@/hooks/useClock';
import { useOneTapCash } from '@/hooks/useOneTapCash';
import { usePortfolios } from '@/hooks/usePortfolios';
import { type RoundStop, useRound } from '@/hooks/useRound';
import { useMe, useMoney } from '@/hooks/useSession';
import { printHtml } from '@/services/sharing';
import { syncSoon } from '@/store/offline/sync';
import { type Column, tableAsHtml } from '@/utils/table';

const NOBODY: EmptyProps = {
  icon: 'checkmark-circle',
  title: 'Nobody to visit today',
  message: 'Clients appear here when they are due, overdue, or have promised to pay.',
};
const NO_COPY: EmptyProps = {
  icon: 'cloud-download',
  title: 'Getting your accounts',
  message:
    'This needs a connection the first time. If it takes long, look under More, then Offline payments.',
};

export function CollectTodayScreen(): ReactElement {
  const me = useMe();
  const today = useToday();
  const { money, currency } = useMoney();
  const { officers, groups } = usePortfolios();
  const [branchId, setBranchId] = useState<string>();
  const [chosen, choose] = useState<PortfolioFilter>();
  const portfolio = chosen ?? { officerId: officers.find(({ id }) => id === me.id)?.id };
  const { stops, copiedAt, accountOf } = useRound({ branchId, ...portfolio }, groups);
  const { undoable, take, undo } = useOneTapCash();

  const listed = stops ?? [];
  const left = listed.filter(({ account, taken }) => !taken && !(account.id in undoable));
  const grouped = listed.some(({ groupName }) => groupName);
  const firsts = new Set(
    listed.filter((stop, index) => grouped && stop.groupName !== listed[index - 1]?.groupName),
  );
  const list = {
    data: listed,
    failure: undefined,
    fetching: false,
    fetchedAt: copiedAt,
    refresh: async () => syncSoon(),
  };

  function takeFrom({ account: { id }, expected }: RoundStop): unknown {
    const account = accountOf(id);
    return account && take(account, expected, today);
  }

  async function print(): Promise<void> {
    const columns: Column<RoundStop>[] = [
      ...(grouped ? [{ title: 'Group', value: ({ groupName }: RoundStop) => groupName }] : []),
      { title: 'Client', value: ({ account }) => account.clientName },
      { title: 'Phone', value: ({ account }) => formatPhone(account.clientPhone) },
      { title: 'Account', value: ({ account }) => account.accountNo },
      { title: 'Why', value: (stop) => (stop.taken ? 'Paid today' : reasonFor(stop, today)) },
      { title: 'To collect', kind: 'money', value: ({ expected }) => expected },
      { title: 'Collected', kind: 'money', value: ({ taken }) => taken?.amount },
    ];
    const heading = `${me.organization.name}: collect on ${formatDay(today)}`;
    await printHtml(tableAsHtml(heading, columns, listed, currency)).catch(() =>
      toast.error('Printing did not start. Try again.'),
    );
  }

  return (
    <Page
      title="Collect today"
      reads={[list]}
      scroll={false}
      right={listed.length > 0 && <IconButton icon="print-outline" label="Print the list" onPress={print} />}
    >
      <PagedList
        list={list}
        keyOf={({ account }) => account.id}
        empty={stops ? NOBODY : NO_COPY}
        header={
          <>
            <BranchFilter value={branchId} onChange={setBranchId} />
            <PortfolioPicker value={portfolio} onChange={choose} />
            <LeftOutNotice />
            {listed.length > 0 && (
              <Card compact>
                <SummaryStrip
                  figures={[
                    {
                      label: 'Paid',
                      value: `${groupThousands(listed.length - left.length)} of ${groupThousands(listed.length)}`,
                      tone: 'good',
                    },
                    { label: 'Still to collect', value: money(sum(left.map(({ expected }) => expected))) },
                  ]}
                />
              </Card>
            )}
          </>
        }
        renderItem={(stop) => (
          <Stack gap="sm">
            {firsts.has(stop) && (
              <Text role="heading" aria-level={2} variant="strong">
                {stop.groupName ?? 'No group'}
              </Text>
            )}
            <StopRow
              stop={stop}
              undoable={undoable[stop.account.id]}
              onTake={() => takeFrom(stop)}
              onUndo={() => undo(stop.account.id)}
            />
          </Stack>
        )}
      />
    </Page>
  );
}
