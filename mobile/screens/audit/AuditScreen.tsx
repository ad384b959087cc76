import { type ReactElement, useState } from 'react';
import { type AuditEntry, type AuditQuery, auditRoutes, formatDay, staffRoutes } from '@lending/core';
import { AuditRow } from '@/components/audit/AuditRow';
import { Button, FilterPills, IconButton, Notice, Page, PagedList, Sheet } from '@/components/base';
import { Choices, DayBox, FieldCard } from '@/components/form';
import { useBranches } from '@/hooks/useBranches';
import { useToday } from '@/hooks/useClock';
import { type Destination, useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';

const KINDS: Record<string, Pick<AuditQuery, 'entity' | 'action'>> = {
  Everything: {},
  Payments: { entity: 'payment' },
  Accounts: { entity: 'account' },
  Disbursements: { entity: 'disbursement' },
  Applications: { entity: 'application' },
  Clients: { entity: 'client' },
  Staff: { entity: 'staff' },
  'Sign-ins': { action: 'signed_in' },
  Locks: { action: 'locked' },
  Branches: { entity: 'branch' },
};
const KIND_OPTIONS = Object.keys(KINDS).map((label) => ({ label, value: label }));

type Narrowing = Pick<AuditQuery, 'actorId' | 'from' | 'to'>;
type Person = { value: string | undefined; label: string };

function destinationOf({ kind, id }: NonNullable<AuditEntry['subject']>): Destination {
  if (kind === 'account') return ['Account', { id }];
  if (kind === 'client') return ['Client', { id }];
  return [kind === 'staff' ? 'StaffMember' : 'Branch', { id }];
}

interface SheetProps {
  people: Person[];
  value: Narrowing;
  onDone: (value: Narrowing) => void;
  onClose: () => void;
}

function NarrowingSheet({ people, value, onDone, onClose }: SheetProps): ReactElement {
  const today = useToday();
  const [draft, setDraft] = useState(value);
  const reversed = Boolean(draft.from && draft.to && draft.from > draft.to);
  const edit = (edits: Narrowing): void => setDraft({ ...draft, ...edits });
  return (
    <Sheet title="Filter" onClose={onClose}>
      <FieldCard label="From">
        <DayBox
          label="From"
          max={today}
          value={draft.from}
          onChange={(day) => edit({ from: day ?? undefined })}
        />
      </FieldCard>
      <FieldCard label="To" error={reversed ? 'The last day cannot be before the first' : undefined}>
        <DayBox label="To" max={today} value={draft.to} onChange={(day) => edit({ to: day ?? undefined })} />
      </FieldCard>
      <FieldCard label="Done by">
        <Choices
          label="Done by"
          options={people}
          chosen={[draft.actorId]}
          onPress={(actorId) => edit({ actorId })}
        />
      </FieldCard>
      <Button label="Show entries" disabled={reversed} onPress={() => onDone(draft)} />
    </Sheet>
  );
}

function describe({ actorId, from, to }: Narrowing, people: Person[]): string {
  const by = actorId && `By ${people.find(({ value }) => value === actorId)?.label}`;
  return [by, from && `From ${formatDay(from)}`, to && `Up to ${formatDay(to)}`].filter(Boolean).join(' • ');
}

export function AuditScreen(): ReactElement {
  const go = useGo();
  const [kind, setKind] = useState('Everything');
  const [narrowing, setNarrowing] = useState<Narrowing>({});
  const [filtering, setFiltering] = useState(false);
  const branches = useBranches().data;
  const staff = useList(staffRoutes.list, { query: { limit: 200 } }).data ?? [];
  const people = [
    { value: undefined, label: 'Anyone' },
    ...staff.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const entries = useList(auditRoutes.list, { query: { ...KINDS[kind], ...narrowing } });

  function draw(entry: AuditEntry): ReactElement {
    const { subject } = entry;
    const open = subject ? () => go.open(...destinationOf(subject)) : undefined;
    return <AuditRow withSubject entry={entry} branches={branches} onPress={open} />;
  }

  return (
    <Page
      title="Audit trail"
      right={<IconButton icon="options" label="Filter by day or person" onPress={() => setFiltering(true)} />}
      reads={[entries]}
      scroll={false}
    >
      <PagedList
        joined
        list={entries}
        header={
          <>
            <FilterPills label="Kind of entry" options={KIND_OPTIONS} value={kind} onChange={setKind} />
            <Notice
              tone="accent"
              icon="options"
              message={describe(narrowing, people)}
              action={{ label: 'Clear', onPress: () => setNarrowing({}) }}
            />
          </>
        }
        empty={{ icon: 'time', title: 'Nothing to show', message: 'Try another kind, day or person.' }}
        renderItem={draw}
      />
      {filtering && (
        <NarrowingSheet
          people={people}
          value={narrowing}
          onClose={() => setFiltering(false)}
          onDone={(value) => {
            setNarrowing(value);
            setFiltering(false);
          }}
        />
      )}
    </Page>
  );
}
