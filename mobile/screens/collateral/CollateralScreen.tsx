import { type ReactElement, useState } from 'react';
import {
  type Collateral,
  type CollateralDetail,
  COLLATERAL_TYPE_LABELS,
  collateralRoutes,
  isGuarded,
  MANAGERS,
} from '@lending/core';
import { HistoryCard } from '@/components/audit/HistoryCard';
import { Badge, Button, Card, IconButton, Loaded, Page, Sheet, StatementRow } from '@/components/base';
import { custodyBadge } from '@/components/collateral/CollateralRow';
import { CustodyActions } from '@/components/collateral/CustodyActions';
import { MoveSheet } from '@/components/collateral/MoveSheet';
import { StoredPhoto } from '@/components/collateral/Photo';
import { useClock } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useHistory } from '@/hooks/useHistory';
import { useRead } from '@/hooks/useRead';
import { useHasRole, useMoney } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';

function LinkRow({
  item: { accountId, accountNo, applicationId, inUse },
}: {
  item: Pick<Collateral, 'accountId' | 'accountNo' | 'applicationId' | 'inUse'>;
}): ReactElement {
  const go = useGo();
  if (accountId) {
    return (
      <StatementRow
        label="Linked account"
        note={inUse ? undefined : 'Now closed'}
        value={accountNo}
        onPress={() => go.open('Account', { id: accountId })}
      />
    );
  }
  if (!applicationId) return <StatementRow label="Linked account" value="None" />;
  return (
    <StatementRow
      label="Linked to"
      value="An application"
      onPress={() => go.open('Application', { id: applicationId })}
    />
  );
}

function EarlierPhoto({
  id,
  photo,
}: {
  id: string;
  photo: CollateralDetail['earlierPhotos'][number];
}): ReactElement {
  const { formatInstant } = useClock();
  const [open, setOpen] = useState(false);
  const note = `Replaced ${formatInstant(photo.replacedAt)}`;
  return (
    <>
      <StatementRow
        label="Earlier photo"
        note={note}
        value="View"
        tone="accent"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Earlier photo" onClose={() => setOpen(false)}>
          <StoredPhoto item={{ id, photoId: photo.photoId }} />
        </Sheet>
      )}
    </>
  );
}

function Details({ item }: { item: CollateralDetail }): ReactElement {
  const go = useGo();
  const { money } = useMoney();
  return (
    <>
      {item.photoId !== null && (
        <Card compact>
          <StoredPhoto item={item} />
        </Card>
      )}
      <Card rows title={item.description} right={<Badge {...custodyBadge(item.custody)} />}>
        <StatementRow label="Type" value={COLLATERAL_TYPE_LABELS[item.type]} />
        <StatementRow label="Estimated value" value={money(item.estimatedValue)} />
        <StatementRow
          label="Client"
          value={item.clientName}
          onPress={() => go.open('Client', { id: item.clientId })}
        />
        {!item.inUse && <LinkRow item={item} />}
        {item.backs.map((loan) => (
          <LinkRow key={loan.applicationId} item={{ ...loan, inUse: true }} />
        ))}
        {item.inUse && (
          <StatementRow
            label="Principal that it backs"
            tone={item.totalBacked > item.estimatedValue ? 'warning' : undefined}
            value={money(item.totalBacked)}
          />
        )}
        {item.custodyReason !== null && (
          <StatementRow label={`Why it is ${item.custody}`} value={item.custodyReason} />
        )}
        {item.photoId === null && (
          <StatementRow
            label="Photo"
            value="Add one"
            tone="accent"
            onPress={() => go.open('EditCollateral', { id: item.id })}
          />
        )}
        {item.earlierPhotos.map((photo) => (
          <EarlierPhoto key={photo.photoId} id={item.id} photo={photo} />
        ))}
      </Card>
    </>
  );
}

export function CollateralScreen({ route: { params } }: ScreenProps<'Collateral'>): ReactElement {
  const go = useGo();
  const manager = useHasRole(MANAGERS);
  const item = useRead(collateralRoutes.get, { params });
  const history = useHistory(params.id);
  const [moving, setMoving] = useState<Collateral['backs'][number]>();
  return (
    <Page
      title="Collateral"
      right={
        item.data &&
        (manager || !isGuarded(item.data)) && (
          <IconButton
            icon="create-outline"
            label="Edit collateral"
            onPress={() => go.open('EditCollateral', params)}
          />
        )
      }
      reads={[item, history]}
      footer={manager && item.data && <CustodyActions item={item.data} />}
    >
      <Loaded read={item}>
        {(loaded) => (
          <>
            <Details item={loaded} />
            {manager &&
              loaded.backs
                .filter(({ accountId }) => accountId !== null)
                .map((loan) => (
                  <Button
                    key={loan.applicationId}
                    kind="outlined"
                    label={
                      loaded.backs.length > 1 ? `Move from ${loan.accountNo}` : 'Move to another account'
                    }
                    needsConnection
                    onPress={() => setMoving(loan)}
                  />
                ))}
            {moving && <MoveSheet item={loaded} from={moving} onClose={() => setMoving(undefined)} />}
            <HistoryCard history={history} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
