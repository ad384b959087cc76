import { accountNoOf, keyOf, parseAccountNo, type PayerSuggestion, searchTextOf } from '@lending/core';
import type { Caller } from '../../../caller';
import { inScope } from '../../../db/scope';
import { clientMatches } from '../../../db/search';
import type { Store } from '../../../db/store';
import type { Db } from '../../../db/tables';
import { numbersShownAs } from '../../base/numbers/runs';
import { accountMatches } from '../../books/accounts/search';
import { selectMembers } from '../../books/savings/members';
import { IS_RUNNING } from '../../books/loans/balance';
import type { Unmatched } from '../../books/unmatched/records';
import { readHoldings } from '../payers/holdings';

const MOST_OF_A_KIND = 5;
const MOST_FOUND = 8;

/** Client ids, each with why it came up, the likeliest first. */
async function guessesFor(db: Db, orgId: string, money: Unmatched): Promise<[string, string][]> {
  const { accountText, description, payer, payerName, candidateIds } = money;
  const guesses = (JSON.parse(candidateIds) as string[]).map((id): [string, string] => [id, 'Named in it']);
  const add = (rows: { id: string }[], because: string): void =>
    void guesses.push(...rows.map(({ id }): [string, string] => [id, because]));
  const clients = db.selectFrom('clients').select('id').where('orgId', '=', orgId).limit(MOST_OF_A_KIND);

  const serial = parseAccountNo(`A${accountText}`);
  if (serial) {
    const numbers = await numbersShownAs(db, { orgId, kind: 'accounts' }, serial);
    const accounts = db.selectFrom('accounts').select('clientId as id').where('orgId', '=', orgId);
    add(await accounts.where('number', 'in', numbers).execute(), 'Nearly the account number');
  }

  // Providers and clerks put names in different orders, so each pair of neighbouring words is tried both ways.
  const pairs = [payerName, payer, accountText, description].flatMap((text) => {
    const words = searchTextOf(text).match(/(?<!\S)\p{L}{2,}(?!\S)/gu) ?? [];
    return words.slice(1, 12).map((word, index) => [words[index], word]);
  });
  if (pairs.length > 0) {
    const named = clients.where((eb) =>
      eb.or(pairs.map((pair) => eb.and(pair.map((word) => eb('searchName', 'like', `%${word}%`))))),
    );
    add(await named.execute(), 'A similar name');
  }

  const [, start, end] = /(\d{3,})[*•x]{2,}(\d{2,})/i.exec(`${payer} ${description}`) ?? [];
  if (start && end) {
    const masked = clients.where('phone', 'like', `%${start.replace(/^0/, '')}%${end}`);
    add(await masked.execute(), 'Fits the hidden number');
  }
  return guesses;
}

async function searchFor(store: Store, caller: Caller, search: string): Promise<[string, string][]> {
  const { condition } = await clientMatches(store, search, caller.organization.country);
  const ofAccount = await accountMatches(store, caller, search);
  const accounts = store.db
    .selectFrom('accounts')
    .select('clientId as id')
    .where(inScope(caller.scope, 'accounts'));
  const members = selectMembers(store.db, caller.scope).clearSelect().select('clients.id');
  const found = [
    ...(await members.where('memberNoKey', '=', keyOf(search)).execute()),
    ...(await accounts.where(ofAccount).where(IS_RUNNING).limit(MOST_FOUND).execute()),
    ...(await members.where(condition).limit(MOST_FOUND).execute()),
  ];
  return found.map(({ id }) => [id, '']);
}

export async function suggestPayers(
  store: Store,
  caller: Caller,
  money: Unmatched,
  search?: string,
): Promise<PayerSuggestion[]> {
  const { db } = store;
  const guesses = await (search
    ? searchFor(store, caller, search)
    : guessesFor(store.reader, caller.scope.orgId, money));
  const ids = [...new Set(guesses.map(([id]) => id))];
  if (ids.length === 0) return [];
  const holdings = await readHoldings(db, caller.organization, ids);
  const accounts = await db
    .selectFrom('accounts')
    .select(['id', 'number', 'clientId', 'balance'])
    .where('clientId', 'in', ids)
    .where(IS_RUNNING)
    .execute();
  return ids.flatMap((clientId): PayerSuggestion[] => {
    const because = guesses.flatMap(([id, why]) => (id === clientId && why ? why : [])).join('. ');
    const { clientName = '', memberNo = null } = holdings.get(clientId) ?? {};
    const client = { clientId, clientName, because };
    const own = accounts
      .filter((account) => account.clientId === clientId)
      .map(({ id, number, balance }) => ({
        ...client,
        accountId: id,
        accountNo: accountNoOf(number),
        balance,
      }));
    return own.length === 0 && memberNo ? [{ ...client, accountId: null, accountNo: null, balance: 0 }] : own;
  });
}
