import { type ReactElement, useState } from 'react';
import xor from 'lodash/xor';
import {
  clientRoutes,
  formatPhone,
  type PortfolioFilter,
  portfolioRoutes,
  type Reassignment,
  staffRoutes,
} from '@lending/core';
import { Button, EntryCard, Notice, Page, PagedList, SearchBox, Sheet, toast } from '@/components/base';
import { BranchFilter, NameChoices, PortfolioPicker } from '@/components/form';
import { usePortfolios } from '@/hooks/usePortfolios';
import { useList, useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import type { ScreenProps } from '@/navigation/screen';
import { countOf } from '@/utils/plural';

interface Choice {
  from: Reassignment['from'];
  count: number;
}

export function ReassignScreen({ route: { params } }: ScreenProps<'Reassign'>): ReactElement {
  const { officers, groups } = usePortfolios();
  const [search, setSearch] = useState('');
  const [branchId, setBranchId] = useState<string>();
  const [portfolio, setPortfolio] = useState<PortfolioFilter>({
    officerId: params?.officerId,
    groupId: params?.groupId,
  });
  const [ticked, setTicked] = useState<string[]>([]);
  const [choice, setChoice] = useState<Choice>();
  const filter = { branchId, ...portfolio };
  const clients = useList(clientRoutes.list, { query: { ...filter, search: search || undefined } });
  const all = useRead(portfolioRoutes.count, { query: filter }).data?.count ?? 0;
  // A search is for ticking. "All" beside a few results would mean more than it seems to.
  const count = ticked.length || (search ? 0 : all);
  const label =
    ticked.length > 0 || count === 0 ? countOf(count, 'ticked client') : `all ${countOf(count, 'client')}`;
  return (
    <Page
      title="Assign clients"
      subtitle="Tick some, or take the whole list"
      reads={[clients]}
      scroll={false}
      footer={
        <Button
          label={`Assign ${label}`}
          disabled={count === 0}
          needsConnection
          onPress={() => setChoice({ count, from: ticked.length > 0 ? { clientIds: ticked } : filter })}
        />
      }
    >
      <PagedList
        list={clients}
        empty={{
          icon: 'people',
          title: 'No clients here',
          message: 'Change the search or the filters above.',
        }}
        header={
          <>
            <SearchBox label="Name, phone or ID" onSearch={setSearch} />
            <BranchFilter value={branchId} onChange={setBranchId} />
            <PortfolioPicker value={portfolio} onChange={setPortfolio} />
          </>
        }
        renderItem={({ id, fullName, phone, officerId, groupId }) => (
          <EntryCard
            icon={ticked.includes(id) ? 'checkbox' : 'square-outline'}
            title={fullName}
            note={formatPhone(phone)}
            amount={ticked.includes(id) ? 'Ticked' : ' '}
            meta={[...officers, ...groups]
              .filter((one) => one.id === officerId || one.id === groupId)
              .map(({ name }) => name)
              .join(' • ')}
            onPress={() => setTicked((ids) => xor(ids, [id]))}
          />
        )}
      />
      {choice && (
        <AssignSheet {...choice} onSaved={() => setTicked([])} onClose={() => setChoice(undefined)} />
      )}
    </Page>
  );
}

const KEEP_OR_NONE = [
  { value: undefined, label: 'No change' },
  { value: null, label: 'None' },
];

function AssignSheet({
  from,
  count,
  onSaved,
  onClose,
}: Choice & { onSaved: () => void; onClose: () => void }): ReactElement {
  const { groups } = usePortfolios();
  const staff = useList(staffRoutes.list, { query: { limit: 200 } }).data ?? [];
  const [officerId, setOfficerId] = useState<string | null>();
  const [groupId, setGroupId] = useState<string | null>();
  const { send, busy, failure } = useSend(portfolioRoutes.reassign);
  async function save(): Promise<void> {
    const outcome = await send({ body: { from, officerId, groupId, seen: { count } } });
    if (!outcome.ok) return;
    toast.success(`${countOf(outcome.reply.count, 'client')} reassigned`);
    onSaved();
    onClose();
  }
  return (
    <Sheet title={`Assign ${countOf(count, 'client')}`} busy={busy} onClose={onClose}>
      <NameChoices
        label="Officer"
        fixed={KEEP_OR_NONE}
        named={staff.filter(({ active }) => active)}
        value={officerId}
        onChange={setOfficerId}
      />
      {groups.length > 0 && (
        <NameChoices
          label="Group"
          fixed={KEEP_OR_NONE}
          named={groups}
          value={groupId}
          onChange={setGroupId}
        />
      )}
      <Notice tone="bad" message={failure?.message} />
      <Button
        label="Save"
        busy={busy}
        disabled={officerId === undefined && groupId === undefined}
        needsConnection
        onPress={save}
      />
    </Sheet>
  );
}
