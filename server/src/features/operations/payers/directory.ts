import { type Organization, parseAccountNo } from '@lending/core';
import { sql } from 'kysely';
import { checkedLast } from '../../../db/scope';
import type { Db } from '../../../db/tables';
import { numbersShownAs } from '../../base/numbers/runs';
import type { Word } from './words';

/** Someone whom a word names, and how. */
export interface Named {
  clientId: string;
  accountId: string | null;
  by: 'account number' | 'loan number' | 'member number' | 'national ID' | 'phone' | 'remembered text';
}

/** What is read once for a whole file. */
export interface Directory {
  organization: Organization;
  /** Earlier loan numbers are stored as they were written, so no index finds one by its key. */
  loanNumbers: Map<string, number[]>;
  /** What to add to an account's serial to get the numbers that it may be stored under. */
  bases: number[];
}

export function addTo<K, V>(lists: Map<K, V[]>, key: K, value: V): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

export async function openDirectory(reader: Db, organization: Organization): Promise<Directory> {
  const orgId = organization.id;
  const loans = await reader
    .selectFrom('accounts')
    .select(['number', 'loanNoKey'])
    .where('orgId', '=', orgId)
    .where('loanNoKey', 'is not', null)
    .where('cancelledAt', 'is', null)
    .$narrowType<{ loanNoKey: string }>()
    .execute();
  const loanNumbers = new Map<string, number[]>();
  for (const { number, loanNoKey } of loans) addTo(loanNumbers, loanNoKey, number);
  const bases = [...new Set(await numbersShownAs(reader, { orgId, kind: 'accounts' }, 0))];
  return { organization, loanNumbers, bases };
}

/** Asks the database about all the words at once, and answers for each. Every branch is searched. */
export async function lookUp(
  db: Db,
  { organization, loanNumbers, bases }: Directory,
  words: readonly Word[],
): Promise<(word: Word) => Named[]> {
  const all = words.flatMap((word) => [word, ...word.parts]);
  const keys = [...new Set(all.flatMap(({ key }) => key || []))];
  const phones = [...new Set(all.flatMap(({ phone }) => phone ?? []))];
  const isOurs = checkedLast(sql`"orgId" = ${organization.id}`);
  const named = new Map<string, Named[]>();

  const wanted = new Map<number, [key: string, by: Named['by']][]>();
  for (const key of keys) {
    const serial = parseAccountNo(key);
    for (const base of serial && serial > 0 ? bases : [])
      addTo(wanted, base + (serial ?? 0), [key, 'account number']);
    for (const number of loanNumbers.get(key) ?? []) addTo(wanted, number, [key, 'loan number']);
  }
  if (wanted.size > 0) {
    const accounts = db.selectFrom('accounts').select(['number', 'id', 'clientId']).where(isOurs);
    for (const { number, id, clientId } of await accounts
      .where('number', 'in', [...wanted.keys()])
      .execute()) {
      for (const [key, by] of wanted.get(number) ?? []) addTo(named, key, { clientId, accountId: id, by });
    }
  }

  const clients = db.selectFrom('clients').select(['id', 'nationalIdKey', 'phone']).where(isOurs);
  const note = (key: string | null, clientId: string, by: Named['by']): void =>
    addTo(named, key ?? '', { clientId, accountId: null, by });
  if (keys.length > 0) {
    for (const client of await clients.where('nationalIdKey', 'in', keys).execute())
      note(client.nationalIdKey, client.id, 'national ID');
    const members = db.selectFrom('members').select(['clientId', 'memberNoKey']);
    const ours = members.where('orgId', '=', organization.id).where('memberNoKey', 'in', keys);
    for (const member of await ours.execute()) note(member.memberNoKey, member.clientId, 'member number');
  }
  if (phones.length > 0) {
    for (const client of await clients.where('phone', 'in', phones).execute())
      note(client.phone, client.id, 'phone');
  }

  const find = ({ key, phone, parts }: Word): Named[] => {
    const whole = [key, phone].flatMap((text) => (text && named.get(text)) || []);
    return whole.length > 0 ? whole : parts.flatMap(find);
  };
  return find;
}
