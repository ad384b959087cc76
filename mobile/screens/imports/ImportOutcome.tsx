import type { ReactElement } from 'react';
import { groupThousands, type ImportResult, isPotHidden, potNameOf, POTS } from '@lending/core';
import { Card, DividedRows, Notice, StatementRow, SummaryStrip } from '@/components/base';
import { useMe, useMoney } from '@/hooks/useSession';
import { countOf } from '@/utils/plural';
import { ImportFaults } from './ImportFaults';

export function ImportOutcome({ result }: { result: ImportResult }): ReactElement {
  const { money } = useMoney();
  const { organization } = useMe();
  const { dryRun, accepted, alreadyImported, rejected } = result;
  return (
    <>
      <Card>
        <SummaryStrip
          figures={[
            { label: dryRun ? 'Good' : 'Imported', value: groupThousands(accepted), tone: 'good' },
            { label: 'Already in', value: groupThousands(alreadyImported) },
            {
              label: 'Left out',
              value: groupThousands(rejected.length),
              tone: rejected.length > 0 ? 'bad' : undefined,
            },
          ]}
        />
      </Card>
      {result.loans > 0 && (
        <Card rows title="Balance by branch">
          <DividedRows>
            {result.branches.map((branch, index) => (
              <StatementRow
                key={index}
                label={branch.name}
                note={countOf(branch.accepted, 'loan')}
                value={money(branch.balance)}
              />
            ))}
          </DividedRows>
          <StatementRow total label="Total" value={money(result.totalBalance)} />
        </Card>
      )}
      {result.members > 0 && (
        <Card rows title={`Opening balances of ${countOf(result.members, 'member')}`}>
          {POTS.filter((pot) => !isPotHidden(organization, pot)).map((pot) => (
            <StatementRow key={pot} label={potNameOf(organization, pot)} value={money(result.pots[pot])} />
          ))}
        </Card>
      )}
      {result.incomplete > 0 && (
        <Notice
          tone="neutral"
          message={`A national ID or date of birth is missing for ${countOf(result.incomplete, 'client')}. Add it before their next application.`}
        />
      )}
      {result.notes.map((note) => (
        <Notice key={note} tone="warning" message={note} />
      ))}
      {rejected.length > 0 && <ImportFaults rejected={rejected} faults={result.faults} />}
    </>
  );
}
