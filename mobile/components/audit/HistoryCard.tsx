import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Loaded, Text } from '@/components/base';
import { useGo } from '@/hooks/useGo';
import type { History } from '@/hooks/useHistory';
import { AuditRow } from './AuditRow';
import { space } from '@/theme';

/** A record's latest changes, for staff. */
export function HistoryCard({ history }: { history: History }): ReactElement {
  const go = useGo();
  const { entityId, branches } = history;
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
