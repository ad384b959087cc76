import type { ReactElement } from 'react';
import { formatPhone, type StaffMember, staffRoutes } from '@lending/core';
import { type BadgeProps, EntryCard, Page, PagedList } from '@/components/base';
import { useBranches } from '@/hooks/useBranches';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';
import { ROLE_LABELS } from '@/utils/roles';

function badgeOf({ active, hasPassword, role, branchIds }: StaffMember): BadgeProps | null {
  if (!active) return { label: 'Not active' };
  if (role === 'officer' && branchIds.length === 0) return { label: 'Has no branch', tone: 'warning' };
  return hasPassword ? null : { label: 'No password yet', tone: 'warning' };
}

export function StaffScreen(): ReactElement {
  const go = useGo();
  const staff = useList(staffRoutes.list, { query: {} });
  const { data: branches = [] } = useBranches();
  const add = { label: 'Add staff member', onPress: () => go.open('NewStaff') };

  function draw(member: StaffMember): ReactElement {
    const own = branches.filter(({ id }) => member.branchIds.includes(id)).map(({ name }) => name);
    return (
      <EntryCard
        title={member.name}
        note={[ROLE_LABELS[member.role], own.join(', ')].filter(Boolean).join(' • ')}
        meta={formatPhone(member.phone)}
        discTone={member.active ? 'accent' : 'neutral'}
        badge={badgeOf(member)}
        onPress={() => go.open('StaffMember', { id: member.id })}
      />
    );
  }

  return (
    <Page title="Staff" add={add} reads={[staff]} scroll={false}>
      <PagedList
        list={staff}
        empty={{ icon: 'people', title: 'Add your first colleague', action: add }}
        renderItem={draw}
      />
    </Page>
  );
}
