import { type ReactElement, useState } from 'react';
import { formatDay, importRoutes, type PastImport } from '@lending/core';
import { Card, DividedRows, StatementRow } from '@/components/base';
import { ReasonSheet } from '@/components/form';
import { useRead } from '@/hooks/useRead';
import { useMoney } from '@/hooks/useSession';
import { contentsOf } from './importWords';

/** The latest imports, each of which can be undone. `onUndone` lets the screen drop a result that no longer holds. */
export function PastImports({ onUndone }: { onUndone: (id: string) => void }): ReactElement | null {
  const { money } = useMoney();
  const imports = useRead(importRoutes.list, { query: {} }).data?.items ?? [];
  const [undoing, setUndoing] = useState<PastImport>();
  if (imports.length === 0) return null;
  return (
    <>
      <Card rows title="Imports">
        <DividedRows>
          {imports.map((past) => (
            <StatementRow
              key={past.id}
              label={contentsOf(past)}
              note={`${formatDay(past.importedOn)}${past.loans > 0 ? ` • ${money(past.totalBalance)}` : ''}`}
              value={past.undoneOn ? 'Undone' : 'Undo'}
              tone={past.undoneOn ? 'neutral' : 'bad'}
              onPress={past.undoneOn ? undefined : () => setUndoing(past)}
            />
          ))}
        </DividedRows>
      </Card>
      {undoing && (
        <ReasonSheet
          route={importRoutes.undo}
          options={{ params: { id: undoing.id }, onSaved: ({ id }) => onUndone(id) }}
          title={`Undo the import of ${contentsOf(undoing)}?`}
          message="Its loans are cancelled and its opening balances taken back, so that the file can be imported again. Clients stay, and only members are texted. It is refused once a payment rests on it."
          action="Undo import"
          danger
          done="Import undone"
          onClose={() => setUndoing(undefined)}
        />
      )}
    </>
  );
}
