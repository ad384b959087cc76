import { normalizePhone, type StaffMember, staffRoutes } from '@lending/core';
import { ask } from '@/store/send';
import { useConfirm } from './useConfirm';
import { useMe } from './useSession';

type Contact = { phone?: string; email?: string | null };

/** Asks before a staff member is given a colleague's number or e-mail. It resolves to whether to go on. */
export function useSharedContactCheck(): (typed: Contact, stored?: StaffMember) => Promise<boolean> {
  const confirm = useConfirm();
  const { country } = useMe().organization;
  return async (typed, stored) => {
    const number = normalizePhone(typed.phone ?? '', country);
    const phone = number && number !== stored?.phone ? number : undefined;
    const email = typed.email && typed.email !== stored?.email ? typed.email : undefined;
    if (!phone && !email) return true;
    const found = await ask(staffRoutes.list, { query: { phone, email } });
    // The save that follows meets the same fault, and reports it.
    const colleague = found.ok && found.reply.items.find(({ id }) => id !== stored?.id);
    if (!colleague) return true;
    const samePhone = colleague.phone === phone;
    return confirm({
      title: `${colleague.name} has this ${samePhone ? 'number' : 'e-mail'}`,
      message: samePhone
        ? 'Both would get their sign-in codes on one phone, and a wrong password would count against both.'
        : 'A wrong password typed with this e-mail would count against both.',
      action: 'Save anyway',
      cancel: 'Change it',
    });
  };
}
