import type { Named } from './directory';

export interface Match {
  /** Null unless exactly one client fits. */
  payer: Named | null;
  candidateIds: string[];
}

/**
 * Each list is everyone whom one word names. The payer is the one client whom every word fits, so a shared phone
 * decides nothing, and two words that name different clients give nobody.
 */
export function onlyPayer(namedByWord: readonly Named[][]): Match {
  const lists = namedByWord.filter((list) => list.length > 0);
  const candidateIds = [...new Set(lists.flat().map(({ clientId }) => clientId))];
  const [id, otherId] = candidateIds.filter((candidate) =>
    lists.every((list) => list.some(({ clientId }) => clientId === candidate)),
  );
  const own = lists.flat().filter(({ clientId }) => clientId === id);
  const [first] = own;
  if (!first || otherId) return { payer: null, candidateIds };
  const accounts = own.filter(({ accountId }) => accountId);
  const [account] = accounts;
  if (!account) return { payer: own.find(({ by }) => by === 'member number') ?? first, candidateIds };
  const isOneAccount = accounts.every(({ accountId }) => accountId === account.accountId);
  return { payer: isOneAccount ? account : { ...account, accountId: null }, candidateIds };
}
