import type { ReactElement } from 'react';
import { EntryCard, Page, PagedList } from '@/components/base';
import { useBranches } from '@/hooks/useBranches';
import { useGo } from '@/hooks/useGo';

export function BranchesScreen(): ReactElement {
  const go = useGo();
  const branches = useBranches();
  const add = { label: 'Add branch', onPress: () => go.open('NewBranch') };
  return (
    <Page title="Branches" add={add} reads={[branches]} scroll={false}>
      <PagedList
        list={branches}
        empty={{ icon: 'business', title: 'Add your first branch', action: add }}
        renderItem={({ id, name, code, active }) => (
          <EntryCard
            icon="business"
            discTone={active ? 'accent' : 'neutral'}
            title={name}
            note={code}
            badge={!active && { label: 'Not active' }}
            onPress={() => go.open('Branch', { id })}
          />
        )}
      />
    </Page>
  );
}
