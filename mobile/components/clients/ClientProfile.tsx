import type { ReactElement } from 'react';
import { type ClientDetail, formatDay, formatPhone } from '@lending/core';
import { CallButton, Card, StatementRow } from '@/components/base';
import { usePortfolios } from '@/hooks/usePortfolios';

/** The header of a small phone may cut a longer name. */
const LETTERS_IN_HEADER = 20;

export function ClientProfile({ client }: { client: ClientDetail }): ReactElement {
  const { officers, groups } = usePortfolios();
  const officer = officers.find(({ id }) => id === client.officerId);
  const group = groups.find(({ id }) => id === client.groupId);
  return (
    <Card rows title="Profile" right={<CallButton name={client.fullName} phone={client.phone} />}>
      {client.fullName.length > LETTERS_IN_HEADER && (
        <StatementRow dense label="Full name" value={client.fullName} />
      )}
      <StatementRow dense label="Phone" value={formatPhone(client.phone)} />
      <StatementRow
        dense
        label="National ID"
        value={client.nationalId === '' ? 'Missing' : client.nationalId || 'Shown when online'}
      />
      <StatementRow dense label="Date of birth" value={client.dob ? formatDay(client.dob) : 'Missing'} />
      {client.address !== '' && <StatementRow dense label="Address" value={client.address} />}
      {client.employer !== '' && <StatementRow dense label="Employer or business" value={client.employer} />}
      {officer && <StatementRow dense label="Officer" value={officer.name} />}
      {group && <StatementRow dense label="Group" value={group.name} />}
      {client.email !== null && <StatementRow dense label="E-mail" value={client.email} />}
    </Card>
  );
}
