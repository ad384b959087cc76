import type { ReactElement } from 'react';
import { formatPhone, type StaffMember, staffRoutes } from '@lending/core';
import { type BadgeProps, EntryCard, Page, PagedList } from '@/components/base';
import { useBranches } from '@/hooks/useBranches';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';
import { ROLE_LABELS } from '@/utils/roles';

function badgeOf({ active, readOnly, hasPassword, role, branchIds }: StaffMember): BadgeProps | null {
  if (!active) return { label: 'Not active' };
  if (role === 'officer' && branchIds.length === 0) return { label: 'Has no branch', tone: 'warning' };
  if (!hasPassword) return { label: 'No password yet', tone: 'warning' };
  return readOnly ? { label: 'Read only' } : null;
}

export function StaffScreen(): ReactElement {
  const go = useGo();
  const staff = useList(staffRoutes.list, { query: {} });
  const { data: branches = [] } = useBranches();
  const add = { label: 'Add staff member', onPress: () => go.open('NewStaff') };

  const branchesOf = (member: StaffMember): string =>
    branches.flatMap(({ id, name }) => (member.branchIds.includes(id) ? name : [])).join(', ');
  const open = ({ id }: StaffMember): void => go.open('StaffMember', { id });

  function draw(member: StaffMember): ReactElement {
    return (
      <EntryCard
        title={member.name}
        note={[ROLE_LABELS[member.role], branchesOf(member)].filter(Boolean).join(' • ')}
        meta={formatPhone(member.phone)}
        discTone={member.active ? 'accent' : 'neutral'}
        badge={badgeOf(member)}
        onPress={() => open(member)}
      />
    );
  }

  return (
    <Page title="Staff" add={add} reads={[staff]} scroll={false} broad>
      <PagedList
        list={staff}
        empty={{ icon: 'people', title: 'Add your first colleague', action: add }}
        renderItem={draw}
        table={{
          name: 'Staff',
          onOpen: open,
          columns: [
            { title: 'Name', value: ({ name }) => name },
            { title: 'Role', value: ({ role }) => ROLE_LABELS[role] },
            { title: 'Branches', value: branchesOf },
            { title: 'Phone', value: ({ phone }) => formatPhone(phone) },
            { title: 'Note', value: (member) => badgeOf(member)?.label },
          ],
        }}
      />
    </Page>
  );
}
