import { type ComponentProps, type ReactElement, useState } from 'react';
import { type ImportResult, importRoutes } from '@lending/core';
import { Button, Card, Notice, Page, Stack, Text } from '@/components/base';
import { SpreadsheetState } from '@/components/spreadsheets/SpreadsheetState';
import { useShareFile } from '@/hooks/useFile';
import { useGo } from '@/hooks/useGo';
import { useMe } from '@/hooks/useSession';
import { useSpreadsheet } from '@/hooks/useSpreadsheet';
import { ImportChoices } from './ImportChoices';
import { ImportOutcome } from './ImportOutcome';
import { contentsOf } from './importWords';
import { PastImports } from './PastImports';

function standingOf(result: ImportResult, unfinished: boolean, busy: boolean): ComponentProps<typeof Notice> {
  if (!result.dryRun) return { tone: 'good', message: `Imported ${contentsOf(result)}.` };
  if (!unfinished)
    return { tone: 'accent', message: 'Nothing is saved yet. Compare the balances with your own sheet.' };
  const state = busy
    ? 'Loans are being saved, and some may be in already.'
    : 'Some or all of these loans may be in already.';
  return {
    tone: busy ? 'accent' : 'warning',
    message: `${state} Importing the file again is safe: no loan is added twice.`,
  };
}

export function ImportScreen(): ReactElement {
  const go = useGo();
  const { savingsOn } = useMe().organization;
  const file = useSpreadsheet(importRoutes.run);
  const { fileName, unfinished, progress, picking, choose, confirm } = file;
  const [undoneId, setUndoneId] = useState<string>();
  const result = undoneId && file.result?.id === undoneId ? undefined : file.result;
  const template = useShareFile(importRoutes.template);
  const busy = progress !== null;
  const ready = result?.dryRun && result.accepted > 0;
  const done = result?.dryRun === false;

  const footer = ready ? (
    <Button
      label={unfinished && !busy ? 'Import again' : `Import ${contentsOf(result)}`}
      busy={busy}
      needsConnection
      onPress={confirm}
    />
  ) : done ? (
    <Button label="Go to Home" onPress={go.home} />
  ) : (
    <Button label="Choose a file" icon="document-attach" busy={busy} needsConnection onPress={choose} />
  );

  return (
    <Page
      title={savingsOn ? 'Import loans and members' : 'Import loans'}
      subtitle={fileName}
      footer={picking ? undefined : footer}
    >
      <Notice tone="bad" message={template.failure?.message} />
      <SpreadsheetState file={file} />
      {result && <Notice {...standingOf(result, unfinished, busy)} />}
      {result?.dryRun && !unfinished && <ImportChoices result={result} file={file} />}
      {result && <ImportOutcome result={result} />}
      {!result && !picking && !busy && (
        <Card title="Bring in your loan book">
          <Stack>
            <Text>
              Choose your own .csv or .xlsx sheet, with one {savingsOn ? 'loan or member' : 'loan'} on each
              row. You see what it holds before anything is saved.
            </Text>
            <Text variant="caption">
              No money moves and no SMS is sent. A loan that is in already is left as it is, so you can mend a
              file and choose it again.
            </Text>
            <Button
              kind="outlined"
              icon="download-outline"
              label="Get the template"
              needsConnection
              busy={template.busy}
              onPress={() => template.share({}, 'loan-book.csv')}
            />
          </Stack>
        </Card>
      )}
      {result?.dryRun && !unfinished && (
        <Button kind="outlined" label="Change the columns" disabled={busy} onPress={file.changeColumns} />
      )}
      {(ready || done || picking) && (
        <Button kind="outlined" label="Choose another file" disabled={busy} onPress={choose} />
      )}
      {!result?.dryRun && !picking && !busy && <PastImports onUndone={setUndoneId} />}
    </Page>
  );
}
