import type { Organization, PayCode } from '@lending/core';
import type { Db, Row } from '../../../db/tables';
import { getStoredSettings } from '../providers/queries';

/** More would make every reminder another SMS part long. */
const CODES_IN_SMS = 3;

export function presentPayCode({ orgId: _orgId, charges, ...code }: Row<'payCodes'>): PayCode {
  return { ...code, charges: JSON.parse(charges ?? '[]') as PayCode['charges'] };
}

export async function listPayCodes(db: Db, orgId: string): Promise<PayCode[]> {
  const rows = db.selectFrom('payCodes').selectAll().where('orgId', '=', orgId);
  return (await rows.orderBy('name').orderBy('code').execute()).map(presentPayCode);
}

export async function hasGateway(db: Db, orgId: string): Promise<boolean> {
  return (await getStoredSettings(db, orgId)).gatewaySettings !== null;
}

/** For a reminder. Names and numbers come first, because they read the same in any language. */
export async function howToPay(db: Db, { id, bankName, bankAccountNumber }: Organization): Promise<string> {
  const codes = (await listPayCodes(db, id)).filter(({ active }) => active).slice(0, CODES_IN_SMS);
  if (codes.length > 0) return codes.map(({ name, code }) => `${name} ${code}`).join(' / ');
  const otherwise = bankAccountNumber ? `${bankName} ${bankAccountNumber}` : 'your officer';
  return (await hasGateway(db, id)) ? `the app or ${otherwise}` : otherwise;
}
