import { type ReactElement, useState } from 'react';
import moment from 'moment';
import {
  type CopyFilter,
  formatDay,
  ADMINS,
  homeRoutes,
  MANAGERS,
  type PortfolioFilter,
  type StaffHome,
} from '@lending/core';
import { Card, Chart, EmptyState, Loaded, Page } from '@/components/base';
import { CollectionRow } from '@/components/collections/CollectionRow';
import { BranchFilter, PortfolioPicker } from '@/components/form';
import { QueueNotice } from '@/components/offline/QueueNotice';
import { ResolvedCashNotices } from '@/components/offline/ResolvedCashNotices';
import { useGo } from '@/hooks/useGo';
import { useHomeStanding } from '@/hooks/useHomeStanding';
import { useRead } from '@/hooks/useRead';
import { useHasRole, useMe } from '@/hooks/useSession';
import { EarnedCard } from './EarnedCard';
import { AdministratorCards } from './AdministratorCards';
import { HomeFigures } from './HomeFigures';
import { WaitingCard } from './WaitingCard';

export function StaffHomeScreen(): ReactElement {
  const { organization } = useMe();
  const administrator = useHasRole(ADMINS);
  const manager = useHasRole(MANAGERS);
  const [branchId, setBranchId] = useState<string>();
  const [portfolio, setPortfolio] = useState<PortfolioFilter>({});
  // All three are named, so that a list which was open with another filter lets go of it.
  const whose = { branchId, officerId: portfolio.officerId, groupId: portfolio.groupId };
  const home = useRead(homeRoutes.get, { query: whose });
  const standing = useHomeStanding(home, whose);
  return (
    <Page title="Home" subtitle={organization.name} reads={[home]}>
      <QueueNotice />
      <ResolvedCashNotices />
      {administrator && <AdministratorCards />}
      {manager && <BranchFilter value={branchId} onChange={setBranchId} />}
      <PortfolioPicker value={portfolio} onChange={setPortfolio} />
      {standing && !home.data ? (
        <HomeFigures standing={standing} whose={whose} />
      ) : (
        <Loaded read={home}>
          {(data) =>
            'dueToday' in data && (
              <>
                <HomeFigures home={data} standing={standing ?? data} whose={whose} />
                <WaitingCard waiting={data.waiting} branchId={branchId} />
                <EarnedCard home={data} filter={whose} />
                <RecentCollections home={data} whose={whose} />
              </>
            )
          }
        </Loaded>
      )}
    </Page>
  );
}

function RecentCollections({ home, whose }: { home: StaffHome; whose: CopyFilter }): ReactElement {
  const go = useGo();
  const [latest] = home.latestCollections;
  if (!latest) {
    const [message, action] =
      home.openCount > 0
        ? [
            'Payments appear here as they come in.',
            { label: 'Record payment', onPress: () => go.open('Accounts') },
          ]
        : [
            'Register a client, then take their application.',
            { label: 'New client', onPress: () => go.open('NewClient') },
          ];
    return (
      <Card>
        <EmptyState
          icon="cash-outline"
          title="No payments in the last 7 days"
          message={message}
          action={action}
        />
      </Card>
    );
  }
  return (
    <>
      <Card title="Collected in the last 7 days">
        <Chart
          points={home.recentDays.map(({ day, collected }) => ({
            label: moment.utc(day).format('ddd'),
            longLabel: formatDay(day),
            value: collected,
          }))}
        />
      </Card>
      <Card
        rows
        title="Latest payments"
        onViewAll={() => go.open('Collections', { ...whose, day: latest.day })}
      >
        {home.latestCollections.map((collection) => (
          <CollectionRow key={collection.number} collection={collection} />
        ))}
      </Card>
    </>
  );
}
