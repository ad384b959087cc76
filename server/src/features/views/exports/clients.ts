import { addDays, potNameOf, POTS, type PotAmounts, startOfDayIn } from '@lending/core';
import { sql } from 'kysely';
import { readPage } from '../../../db/paging';
import { inScope } from '../../../db/scope';
import type { Row } from '../../../db/tables';
import { BATCH_ROWS, type Column, column, type Sheet, sheetOf } from './sheet';
import type { Source } from './source';

type Client = Pick<
  Row<'clients'>,
  | 'number'
  | 'searchName'
  | 'fullName'
  | 'phone'
  | 'email'
  | 'nationalId'
  | 'dob'
  | 'address'
  | 'employer'
  | 'branchId'
  | 'officerId'
  | 'groupId'
> &
  Partial<PotAmounts & Record<'memberNo' | 'joinedOn' | 'leftOn', string | null>>;

async function* readClients({ db, scope, organization, range }: Source): AsyncGenerator<Client[]> {
  const pots = POTS.map((pot) =>
    sql<number>`(select -sum(amount) from postings where "clientId" = clients.id and book = ${pot} and day <= ${range.to})`.as(
      pot,
    ),
  );
  const clients = db
    .selectFrom('clients')
    .select([
      'number',
      'searchName',
      'fullName',
      'phone',
      'email',
      'nationalId',
      'dob',
      'address',
      'employer',
    ])
    .select(['branchId', 'officerId', 'groupId'])
    .$if(organization.savingsOn, (query) =>
      query
        .leftJoin('members', 'members.clientId', 'clients.id')
        .select(['memberNo', 'joinedOn', 'leftOn', ...pots]),
    )
    .where(inScope(scope, 'clients'))
    .where('clients.createdAt', '<', startOfDayIn(addDays(range.to, 1), organization.timezone).toISOString());
  let cursor: string | undefined;
  do {
    const page = await readPage(
      clients,
      { cursor, limit: BATCH_ROWS },
      { searchName: 'text', 'clients.number': 'int' },
      'asc',
    );
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

function memberColumns({ organization }: Source): Column<Client>[] {
  return [
    column('Member no', 'text', ({ memberNo }) => memberNo),
    column('Joined on', 'day', ({ joinedOn }) => joinedOn),
    column('Left on', 'day', ({ leftOn }) => leftOn),
    ...POTS.map((pot) =>
      column<Client>(potNameOf(organization, pot), 'money', (client) =>
        client.memberNo ? (client[pot] ?? 0) : null,
      ),
    ),
  ];
}

export function clientsSheet(source: Source): Sheet {
  const { nameOf, organization } = source;
  return sheetOf<Client>(
    [
      column('Full name', 'text', ({ fullName }) => fullName),
      column('Phone', 'text', ({ phone }) => phone),
      column('National ID', 'text', ({ nationalId }) => nationalId),
      column('Date of birth', 'day', ({ dob }) => dob || null),
      column('E-mail', 'text', ({ email }) => email),
      column('Address', 'text', ({ address }) => address),
      column('Employer', 'text', ({ employer }) => employer),
      column('Branch', 'text', ({ branchId }) => nameOf('branch', branchId)),
      column('Officer', 'text', ({ officerId }) => nameOf('officer', officerId)),
      column('Group', 'text', ({ groupId }) => nameOf('group', groupId)),
      ...(organization.savingsOn ? memberColumns(source) : []),
    ],
    readClients(source),
  );
}
