import { keyOf, searchTextOf } from '@lending/core';
import { sql } from 'kysely';
import type { Db, Row } from '../../../db/tables';
import { type PotAmounts, readOpenings } from '../../books/savings/opening';
import { type ImportRow, nameKeyOf } from './rows';

export interface KnownMember {
  /** Null until it is given the next. */
  memberNo: string | null;
  hasLeft: boolean;
  opening: PotAmounts;
  /** Money has gone in or out, besides the opening balances. */
  hasMoved: boolean;
}

export type KnownClient = Pick<
  Row<'clients'>,
  'id' | 'fullName' | 'dob' | 'phone' | 'branchId' | 'nationalIdKey' | 'officerId' | 'groupId'
> & { member: KnownMember | null };

export const NO_POTS: PotAmounts = { shares: 0, deposits: 0, savings: 0 };

/** The clients whom rows may be about, by everything that may point to them. A dry run adds those it would have made. */
export class Roster {
  private readonly marks = new Map<string, KnownClient[]>();

  /** Again after they have been given a member number. */
  add(client: KnownClient): void {
    const { id, nationalIdKey, phone, fullName, member } = client;
    const marks = [
      `client ${id}`,
      `phone ${phone} ${nameKeyOf(fullName)}`,
      nationalIdKey ? `id ${nationalIdKey}` : `unidentified ${phone} ${nameKeyOf(fullName)}`,
      ...(member?.memberNo ? [`member ${keyOf(member.memberNo)}`] : []),
    ];
    for (const mark of marks) {
      const holders = this.marks.get(mark) ?? [];
      if (holders.at(-1) !== client) holders.push(client);
      this.marks.set(mark, holders);
    }
  }

  has(id: string): boolean {
    return this.marks.has(`client ${id}`);
  }

  /** Where the first release stored one ID on two clients, the earlier comes first. */
  withId(nationalIdKey: string): KnownClient[] {
    return this.marks.get(`id ${nationalIdKey}`) ?? [];
  }

  withMemberNo(memberNo: string): KnownClient | undefined {
    return this.marks.get(`member ${keyOf(memberNo)}`)?.[0];
  }

  /** Of the same name and phone, and with no national ID that says they are someone else. */
  like({ client, nameKey, nationalIdKey }: ImportRow): KnownClient[] {
    const mark = `${nationalIdKey ? 'unidentified' : 'phone'} ${client.phone} ${nameKey}`;
    return [...new Set(this.marks.get(mark))];
  }
}

const listOf = (values: (string | null | undefined | false)[]): string[] => [
  ...new Set(values.flatMap((value) => value || [])),
];

/** Adds the stored clients whom these rows may be about, and locks them. Returns them, and their namesakes. */
export async function callRoster(
  db: Db,
  orgId: string,
  rows: ImportRow[],
  roster: Roster,
): Promise<KnownClient[]> {
  const ids = db.selectFrom('clients').select('id');
  const unidentified = rows.filter(({ nationalIdKey }) => !nationalIdKey);
  const nationalIds = listOf(rows.map(({ nationalIdKey }) => nationalIdKey));
  const memberNos = listOf(rows.map(({ membership }) => membership?.memberNo && keyOf(membership.memberNo)));
  const phonesOf = (some: ImportRow[]): string[] => listOf(some.map(({ client }) => client.phone));
  const names = listOf(unidentified.map(({ client }) => searchTextOf(client.fullName)));
  const searches = [
    // As an expression, so that neither engine walks every client who has no ID.
    ids.where('phone', 'in', phonesOf(rows)).where(sql`"nationalIdKey" || ''`, '=', ''),
    nationalIds.length > 0 && ids.where('orgId', '=', orgId).where('nationalIdKey', 'in', nationalIds),
    names.length > 0 && ids.where('phone', 'in', phonesOf(unidentified)),
    names.length > 0 && ids.where('orgId', '=', orgId).where('searchName', 'in', names),
    memberNos.length > 0 &&
      db
        .selectFrom('members')
        .select('clientId as id')
        .where('orgId', '=', orgId)
        .where('memberNoKey', 'in', memberNos),
  ].filter((search) => search !== false);
  const stored = await db
    .selectFrom('clients')
    .select(['id', 'fullName', 'dob', 'phone', 'branchId', 'nationalIdKey', 'officerId', 'groupId'])
    .where(
      'id',
      'in',
      sql<string>`(${sql.join(
        searches.map((search, n) => sql`select id from ${search} as ${sql.id(`found${n}`)}`),
        sql` union `,
      )})`,
    )
    .where(sql`"orgId" || ''`, '=', orgId)
    .orderBy('number')
    .forNoKeyUpdate()
    .execute();
  const members = await readMembers(db, stored);
  const known = stored.map((client) => ({ ...client, member: members.get(client.id) ?? null }));
  for (const client of known) if (!roster.has(client.id)) roster.add(client);
  return known;
}

async function readMembers(db: Db, clients: { id: string }[]): Promise<Map<string, KnownMember>> {
  if (clients.length === 0) return new Map();
  const clientIds = clients.map(({ id }) => id);
  const members = await db.selectFrom('members').selectAll().where('clientId', 'in', clientIds).execute();
  const openings = await readOpenings(db, clientIds);
  return new Map(
    members.map(({ clientId, memberNo, leftOn }) => [
      clientId,
      { memberNo, hasLeft: leftOn !== null, opening: NO_POTS, hasMoved: false, ...openings.get(clientId) },
    ]),
  );
}
