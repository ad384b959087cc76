import { type ReactElement, useState } from 'react';
import { type Client, clientRoutes, formatPhone, type PortfolioFilter } from '@lending/core';
import { EntryCard, Page, PagedList, SearchBox } from '@/components/base';
import type { EmptyProps } from '@/components/base/States';
import { BranchFilter, PortfolioPicker } from '@/components/form';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';
import type { Column } from '@/utils/table';

const COLUMNS: Column<Client>[] = [
  { title: 'Name', width: 1.4, value: ({ fullName }) => fullName },
  { title: 'Phone', value: ({ phone }) => formatPhone(phone) },
  { title: 'National ID', value: ({ nationalId }) => nationalId },
  { title: 'Employer or business', width: 1.4, value: ({ employer }) => employer },
  { title: 'Address', width: 1.4, value: ({ address }) => address },
];

interface Props {
  title: string;
  startBranchId?: string;
  /** The form to which a client who is added from here returns. */
  choosingFor?: 'NewApplication' | 'NewCollateral';
  onChoose: (client: Client) => void;
}

/** A whole page on which to find a client. */
export function ClientList({ title, startBranchId, choosingFor, onChoose }: Props): ReactElement {
  const go = useGo();
  const [search, setSearch] = useState('');
  const [branchId, setBranchId] = useState(startBranchId);
  const [portfolio, setPortfolio] = useState<PortfolioFilter>({});
  const clients = useList(clientRoutes.list, {
    query: { search: search || undefined, branchId, ...portfolio },
  });
  const onPress = (): void => go.open('NewClient', choosingFor && { then: choosingFor });
  const unreachable = !clients.data && clients.failure !== undefined && clients.failure.kind !== 'refusal';

  function empty(): EmptyProps {
    if (unreachable) {
      return {
        icon: 'cloud-offline',
        title: `${search ? 'Searching' : 'Listing'} clients needs a connection`,
        message: 'Open accounts are saved on this phone, so you can still find theirs and take cash.',
        action: { label: 'Find their account', onPress: () => go.open('Accounts') },
      };
    }
    const action = { label: 'Add client', onPress };
    if (portfolio.officerId || portfolio.groupId)
      return { icon: 'search', title: 'No client found', message: 'Try another officer or group.' };
    if (search) {
      const message = 'Check the spelling, or try their phone number or national ID.';
      return { icon: 'search', title: 'No client found', message, action };
    }
    return {
      icon: 'people',
      title: branchId ? 'No clients in this branch yet' : 'Add your first client',
      message: 'You need their name, phone number, national ID and date of birth.',
      action,
    };
  }

  return (
    <Page title={title} add={{ label: 'New client', onPress }} reads={[clients]} scroll={false} broad>
      <PagedList
        list={unreachable ? { ...clients, data: [] } : clients}
        header={
          <>
            <SearchBox label="Name, phone or ID" onSearch={setSearch} />
            <BranchFilter value={branchId} onChange={setBranchId} />
            <PortfolioPicker value={portfolio} onChange={setPortfolio} />
          </>
        }
        empty={empty()}
        table={{ name: 'Clients', columns: COLUMNS, onOpen: onChoose }}
        renderItem={(client) => (
          <EntryCard
            title={client.fullName}
            note={formatPhone(client.phone)}
            meta={
              client.dob === '' || client.nationalId === ''
                ? 'Details to complete'
                : client.employer || client.address
            }
            onPress={() => onChoose(client)}
          />
        )}
      />
    </Page>
  );
}
