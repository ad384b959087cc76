import type { GatewaySettings, Movement } from '../gateway';
import type { Party } from './messages';

export function transactionTypeOf({ direction, party }: Movement): string {
  if (direction === 'collection') return 'merchantpay';
  return party.channel === 'bank' ? 'transfer' : 'disbursement';
}

function customerParty({ party }: Movement, settings: GatewaySettings): Party {
  if (party.channel === 'mobile_money') {
    return [{ key: 'msisdn', value: settings.phoneFormat === 'digits' ? party.phone.slice(1) : party.phone }];
  }
  return [
    { key: 'bankaccountno', value: party.accountNumber },
    { key: settings.bankKey, value: party.bankName },
    { key: 'bankaccounttitle', value: party.accountName },
  ];
}

/** The first identifier of each party is the one that names its account. */
export function partiesOf(
  movement: Movement,
  settings: GatewaySettings,
): { debitParty: Party; creditParty: Party } {
  const customer = customerParty(movement, settings);
  const lender = [settings.lenderAccount];
  return movement.direction === 'collection'
    ? { debitParty: customer, creditParty: lender }
    : { debitParty: lender, creditParty: customer };
}

/** What to ask for, so that exactly `amount` leaves or reaches the customer whoever the provider takes its fee from. */
export function amountToRequest(
  { direction, amount, charge }: { direction: Movement['direction']; amount: number; charge: number },
  settings: GatewaySettings,
): number {
  if (direction === 'collection') return settings.addsFeeToPrompt ? amount - charge : amount;
  return settings.deductsFeeFromPayout ? amount + charge : amount;
}
