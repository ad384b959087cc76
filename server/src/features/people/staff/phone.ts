import type { Change } from '../../../change';
import { announcePhoneChange, type PhoneChange } from '../access/change-phone';

export async function changeStaffPhone(change: Change, id: string, numbers: PhoneChange): Promise<void> {
  if (numbers.from === numbers.to) return;
  await change.tx.updateTable('staff').set({ phone: numbers.to }).where('id', '=', id).execute();
  await announcePhoneChange(change, { kind: 'staff', id }, numbers);
}
