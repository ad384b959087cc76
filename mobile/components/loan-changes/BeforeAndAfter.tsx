import type { ReactElement, ReactNode } from 'react';
import { Card, StatementRow } from '@/components/base';
import { useMoney } from '@/hooks/useSession';

interface Props {
  before: number;
  /** Left out until enough has been typed to know it. */
  after: number | undefined;
  /** The rows that lead from one to the other. */
  children?: ReactNode;
}

/** What a change does to the balance. Every change shows it before it is made. */
export function BeforeAndAfter({ before, after, children }: Props): ReactElement {
  const { money } = useMoney();
  return (
    <Card rows>
      <StatementRow dense label="Owed now" value={money(before)} />
      {children}
      <StatementRow total label="Owed afterwards" value={after === undefined ? null : money(after)} />
    </Card>
  );
}
