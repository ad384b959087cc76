import type { ReactElement } from 'react';
import type { ReportFilter } from '@lending/core';
import { Card, Text } from '@/components/base';
import { useBranches } from '@/hooks/useBranches';
import { useMoney } from '@/hooks/useSession';

/** What narrows a list to one figure. `about` names the officer, group or type for its heading. */
export type ListParams = ReportFilter &
  Partial<Record<'to' | 'loanTypeId' | 'rescheduled' | 'about', string>>;

interface Props {
  /** Missing until the list has loaded. */
  total: number | undefined;
  /** What the list is narrowed to. Those that do not apply are left out. */
  about: (string | false | undefined)[];
  branchId?: string;
  definition: string;
}

/** Heads a list with the figure that it adds up to. */
export function ListTotal({ total, about, branchId, definition }: Props): ReactElement {
  const { money } = useMoney();
  const branch = useBranches().data?.find(({ id }) => id === branchId);
  return (
    <Card compact>
      <Text variant="caption">{[...new Set([...about, branch?.name])].filter(Boolean).join(' • ')}</Text>
      <Text variant="figure" tone={total !== undefined && total < 0 ? 'bad' : undefined}>
        {total === undefined ? '–' : money(total)}
      </Text>
      <Text variant="caption">{definition}</Text>
    </Card>
  );
}
