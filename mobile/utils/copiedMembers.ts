import {
  type CopiedMember,
  isPotHidden,
  keyOf,
  type Membership,
  type Organization,
  potNameOf,
  POTS,
  readSearch,
  searchTextOf,
} from '@lending/core';

/** The copy holds balances alone, so nothing reads as free: money comes out only with a connection. */
export function membershipFromCopy(organization: Organization, member: CopiedMember): Membership {
  const { id: clientId, ...known } = member;
  const unknown = { setAside: 0, locked: 0, verifying: 0, free: 0 };
  return {
    ...known,
    clientId,
    joinedOn: '',
    leftOn: null,
    monthlyDeposit: 0,
    depositDue: 0,
    locked: 0,
    owed: 0,
    canBorrow: null,
    guarantees: [],
    pots: POTS.filter((pot) => !isPotHidden(organization, pot)).map((pot) => ({
      ...unknown,
      pot,
      name: potNameOf(organization, pot),
      balance: member[pot],
      takesPayments: true,
    })),
  };
}

export function searchMembers(members: CopiedMember[], search: string, country: string): CopiedMember[] {
  const words = readSearch(search, country);
  if (words.length === 0) return members;
  return members.filter(({ clientName, phone, memberNo }) => {
    const text = `${searchTextOf(clientName)} ${phone}`;
    const named = words.every(({ spellings }) => spellings.some((spelling) => text.includes(spelling)));
    return named || keyOf(memberNo) === keyOf(search);
  });
}
