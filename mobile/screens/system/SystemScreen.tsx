import type { ReactElement } from 'react';
import { type Finding, SUBJECT_LABELS } from '@lending/core';
import { Badge, type BadgeProps, Card, Loaded, Notice, Page, Text } from '@/components/base';
import { useServerStatus } from '@/hooks/useServerStatus';

const BADGES: Record<Finding['state'], BadgeProps | null> = {
  good: { label: 'Good', tone: 'good', icon: 'checkmark-circle' },
  unused: null,
  bad: { label: 'Needs attention', tone: 'bad', icon: 'alert-circle' },
};

export function SystemScreen(): ReactElement {
  const status = useServerStatus();
  return (
    <Page title="System" reads={[status]}>
      <Loaded read={status}>
        {(findings) => (
          <>
            {findings.map(({ subject, state, words, cure }) => (
              <Card
                key={subject}
                compact
                title={SUBJECT_LABELS[subject]}
                right={BADGES[state] && <Badge {...BADGES[state]} />}
              >
                <Text variant="caption">{words}</Text>
                <Notice title="For whoever runs your server" message={cure?.replaceAll('`', '')} />
              </Card>
            ))}
          </>
        )}
      </Loaded>
    </Page>
  );
}
