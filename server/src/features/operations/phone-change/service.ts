import type { Change } from '../../../change';
import type { Row } from '../../../db/tables';
import { announcePhoneChange } from '../../people/access/change-phone';
import { saveClientPhone } from '../../people/clients/edit';
import { outdateApprovals } from '../approvals/outdate';

/** Call it with the client locked, and with the number in E.164. */
export async function changeClientPhone(
  change: Change,
  { id, phone: from }: Pick<Row<'clients'>, 'id' | 'phone'>,
  to: string,
  keepSessionId?: string,
): Promise<void> {
  if (from === to) return;
  await saveClientPhone(change, id, to);
  await announcePhoneChange(change, { kind: 'client', id }, { from, to, keepSessionId });
  await outdateApprovals(change, { clientId: id, product: 'cash_loan' }, "The client's phone number changed");
}
