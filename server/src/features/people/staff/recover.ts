import { normalizePhone, type Organization, requirePhone, type SetupCode } from '@lending/core';
import { automatic } from '../../../caller';
import { makeChange } from '../../../change';
import type { Context } from '../../../context';
import { resetCounter } from '../access/lockout';
import { ensureLogin, type Person } from '../access/logins';
import { dropAuthenticator } from '../access/second-factor';
import { drawSetupCode, issueSetupCode } from '../access/setup-codes';
import { changeStaffPhone } from './phone';

/** The operator's way in for an administrator who has lost their password, their number or their authenticator. */
export async function recoverAdmin(
  context: Context,
  organization: Organization,
  wanted: { phone?: string; newPhone?: string },
): Promise<SetupCode & { name: string; phone: string }> {
  const code = await drawSetupCode();
  return makeChange(context, automatic(organization), async (change) => {
    const admins = await change.tx
      .selectFrom('staff')
      .select(['id', 'name', 'phone'])
      .where('orgId', '=', organization.id)
      .where('role', '=', 'admin')
      .where('active', '=', true)
      .execute();
    const [admin, ...others] = admins.filter(
      ({ phone }) => !wanted.phone || phone === normalizePhone(wanted.phone, organization.country),
    );
    if (!admin || others.length > 0) {
      const list = admins.map(({ name, phone }) => `${name} (${phone})`).join(', ');
      throw new Error(`Name one administrator with --phone: ${list}`);
    }

    const person: Person = { kind: 'staff', id: admin.id };
    const phone = wanted.newPhone ? requirePhone(wanted.newPhone, organization.country) : admin.phone;
    await changeStaffPhone(change, admin.id, { from: admin.phone, to: phone });
    await dropAuthenticator(change, person);
    await resetCounter(change, await ensureLogin(change, person));
    return { ...(await issueSetupCode(change, person, code)), name: admin.name, phone };
  });
}
