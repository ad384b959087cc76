import { type ReactElement, useState } from 'react';
import { APPLICATION_STATUS_LABELS, APPLICATION_STATUSES, applicationRoutes } from '@lending/core';
import { ApplicationRow } from '@/components/applications/ApplicationRow';
import { FilterPills, Page, PagedList } from '@/components/base';
import { BranchFilter } from '@/components/form';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';
import type { ScreenProps } from '@/navigation/screen';

const FILTERS = [
  { value: undefined, label: 'All' },
  ...APPLICATION_STATUSES.map((value) => ({ value, label: APPLICATION_STATUS_LABELS[value] })),
];

export function ApplicationsScreen({ route: { params } }: ScreenProps<'Applications'>): ReactElement {
  const go = useGo();
  const clientId = params?.clientId;
  const [status, setStatus] = useState(APPLICATION_STATUSES.find((known) => known === params?.status));
  const [branchId, setBranchId] = useState<string>();
  const applications = useList(applicationRoutes.list, { query: { status, branchId, clientId } });
  const add = {
    label: 'New application',
    onPress: () => go.open('NewApplication', clientId ? { clientId } : undefined),
  };
  return (
    <Page title="Applications" add={add} reads={[applications]} scroll={false}>
      <PagedList
        list={applications}
        header={
          <>
            <FilterPills label="Status" options={FILTERS} value={status} onChange={setStatus} />
            {!clientId && <BranchFilter value={branchId} onChange={setBranchId} />}
          </>
        }
        empty={
          status
            ? {
                icon: 'document-text',
                title: `No ${status} applications`,
                message: 'Choose All to see the others.',
              }
            : {
                icon: 'document-text',
                title: 'No applications yet',
                action: { ...add, label: 'Take an application' },
              }
        }
        renderItem={(application) => <ApplicationRow application={application} />}
      />
    </Page>
  );
}
