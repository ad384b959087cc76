import { type ReactElement, useState } from 'react';
import {
  APPLICATION_STATUS_LABELS,
  APPLICATION_STATUSES,
  applicationRoutes,
  PRODUCT_LABELS,
  termsWords,
} from '@lending/core';
import { applicationBadge, ApplicationRow } from '@/components/applications/ApplicationRow';
import { FilterPills, Page, PagedList, SearchBox } from '@/components/base';
import type { EmptyProps } from '@/components/base/States';
import { BranchFilter } from '@/components/form';
import { useClock } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';
import type { ScreenProps } from '@/navigation/screen';

const FILTERS = [
  { value: undefined, label: 'All' },
  ...APPLICATION_STATUSES.map((value) => ({ value, label: APPLICATION_STATUS_LABELS[value] })),
];

export function ApplicationsScreen({ route: { params } }: ScreenProps<'Applications'>): ReactElement {
  const go = useGo();
  const { dayOf } = useClock();
  const clientId = params?.clientId;
  const [status, setStatus] = useState(APPLICATION_STATUSES.find((known) => known === params?.status));
  const [branchId, setBranchId] = useState(params?.branchId);
  const [search, setSearch] = useState('');
  const applications = useList(applicationRoutes.list, {
    query: { status, branchId, clientId, search: search || undefined },
  });
  const add = {
    label: 'New application',
    onPress: () => go.open('NewApplication', clientId ? { clientId } : undefined),
  };

  function empty(): EmptyProps {
    if (search)
      return {
        icon: 'search',
        title: 'No application matches',
        message: 'Check the spelling, or try another filter.',
      };
    const icon = 'document-text';
    return status
      ? { icon, title: `No ${status} applications`, message: 'Choose All to see the others.' }
      : { icon, title: 'No applications yet', action: { ...add, label: 'Take an application' } };
  }

  return (
    <Page title="Applications" add={add} reads={[applications]} scroll={false} broad>
      <PagedList
        list={applications}
        header={
          <>
            {!clientId && <SearchBox label="Name, phone or ID" onSearch={setSearch} />}
            <FilterPills label="Status" options={FILTERS} value={status} onChange={setStatus} />
            {!clientId && <BranchFilter value={branchId} onChange={setBranchId} />}
          </>
        }
        empty={empty()}
        table={{
          name: 'Applications',
          onOpen: ({ id }) => go.open('Application', { id }),
          columns: [
            { title: 'Client', width: 1.4, value: ({ clientName }) => clientName },
            {
              title: 'For',
              width: 1.4,
              value: (row) => row.itemDescription ?? row.loanTypeName ?? PRODUCT_LABELS[row.product],
            },
            { title: 'Term', value: termsWords },
            { title: 'Status', value: (row) => applicationBadge(row).label },
            { title: 'Taken by', value: ({ createdByName }) => createdByName },
            { title: 'Taken on', kind: 'day', value: ({ createdAt }) => dayOf(createdAt) },
            { title: 'Principal', kind: 'money', value: ({ principal }) => principal },
          ],
        }}
        renderItem={(application) => <ApplicationRow application={application} />}
      />
    </Page>
  );
}
