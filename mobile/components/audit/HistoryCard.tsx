import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { auditRoutes } from '@lending/core';
import { Card, Loaded, Text } from '@/components/base';
import { useBranches } from '@/hooks/useBranches';
import { useGo } from '@/hooks/useGo';
import { useRead } from '@/hooks/useRead';
import { AuditRow } from './AuditRow';
import { space } from '@/theme';

const SHOWN = 3;

/** A record's latest changes, for staff. */
export function HistoryCard({ entityId }: { entityId: string }): ReactElement {
  const go = useGo();
  const branches = useBranches().data;
  const history = useRead(auditRoutes.list, { query: { entityId, limit: SHOWN } });
  return (
    <Card
      rows
      title="History"
      onViewAll={history.data?.nextCursor ? () => go.open('History', { entityId }) : undefined}
    >
      <Loaded read={history}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((entry) => <AuditRow key={entry.id} entry={entry} branches={branches} />)
          ) : (
            <Text variant="caption" style={styles.none}>
              No changes yet
            </Text>
          )
        }
      </Loaded>
    </Card>
  );
}

const styles = StyleSheet.create({ none: { paddingTop: space.xs, paddingBottom: space.md } });
