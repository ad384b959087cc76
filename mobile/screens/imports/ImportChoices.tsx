import type { ReactElement } from 'react';
import type { ImportResult } from '@lending/core';
import { Card } from '@/components/base';
import { Choices, SwitchRow } from '@/components/form';
import { useBranches } from '@/hooks/useBranches';
import { useMoney } from '@/hooks/useSession';
import type { Spreadsheet } from '@/hooks/useSpreadsheet';
import { countOf } from '@/utils/plural';

interface Props {
  result: ImportResult;
  file: Spreadsheet<ImportResult>;
}

const WHICH_BRANCH = 'Branch for rows that name none';

/** What a dry run leaves to whoever imports. Each choice reads the file again. */
export function ImportChoices({ result: { differing, asksBranch }, file }: Props): ReactElement {
  const { money } = useMoney();
  const branches = useBranches().data?.filter(({ active }) => active) ?? [];
  const busy = file.progress !== null;
  const effects = [
    differing.penalties > 0 && `${money(differing.penalties)} more is owed, as a penalty.`,
    differing.waivers > 0 && `${money(differing.waivers)} of interest is waived.`,
  ];
  return (
    <>
      {asksBranch && (
        <Card title={WHICH_BRANCH}>
          <Choices<string | undefined>
            label={WHICH_BRANCH}
            options={branches.map(({ id, name }) => ({ value: id, label: name }))}
            chosen={[file.choices.branchId]}
            disabled={busy}
            onPress={(branchId) => void file.askWith({ branchId })}
          />
        </Card>
      )}
      {differing.rows > 0 && (
        <SwitchRow
          label="Keep the sheet's balances"
          hint={`The balance of ${countOf(differing.rows, 'loan')} is not what the terms give. If kept, ${effects.filter(Boolean).join(' ')}`}
          value={differing.kept}
          disabled={busy}
          onChange={(keep) => file.askWith({ keepBalances: String(keep) })}
        />
      )}
    </>
  );
}
