import type { ReactElement } from 'react';
import { auditRoutes } from '@lending/core';
import { AuditRow } from '@/components/audit/AuditRow';
import { Page, PagedList } from '@/components/base';
import { useBranches } from '@/hooks/useBranches';
import { useList } from '@/hooks/useRead';
import type { ScreenProps } from '@/navigation/screen';

export function HistoryScreen({ route: { params } }: ScreenProps<'History'>): ReactElement {
  const branches = useBranches().data;
  const history = useList(auditRoutes.list, { query: { entityId: params.entityId } });
  return (
    <Page title="History" subtitle={history.data?.[0]?.subject?.name} reads={[history]} scroll={false}>
      <PagedList
        joined
        list={history}
        empty={{ icon: 'time', title: 'No changes yet' }}
        renderItem={(entry) => <AuditRow entry={entry} branches={branches} />}
      />
    </Page>
  );
}
