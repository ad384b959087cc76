import type { ComponentProps, ReactElement } from 'react';
import { type ImportResult, importRoutes } from '@lending/core';
import { Button, Card, Notice, Page, ProgressBar, Stack, Text } from '@/components/base';
import { useShareFile } from '@/hooks/useFile';
import { useGo } from '@/hooks/useGo';
import { useImport } from '@/hooks/useImport';
import { countOf } from '@/utils/plural';
import { ImportOutcome } from './ImportOutcome';

function standingOf(
  { dryRun, accepted }: ImportResult,
  unfinished: boolean,
  busy: boolean,
): ComponentProps<typeof Notice> {
  if (!dryRun) return { tone: 'good', message: `Imported ${countOf(accepted, 'loan')}.` };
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
  const { fileName, result, problem, unfinished, progress, choose, confirm } = useImport();
  const template = useShareFile(importRoutes.template);
  const busy = progress !== null;
  const ready = result?.dryRun && result.accepted > 0;
  const done = result?.dryRun === false;

  const footer = ready ? (
    <Button
      label={unfinished && !busy ? 'Import again' : `Import ${countOf(result.accepted, 'loan')}`}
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
    <Page title="Import loans" subtitle={fileName} footer={footer}>
      <Notice tone="bad" message={problem ?? template.failure?.message} />
      {progress && (
        <Card title={progress.label}>
          <ProgressBar label={progress.label} share={progress.share} />
        </Card>
      )}
      {result && <Notice {...standingOf(result, unfinished, busy)} />}
      {result ? (
        <ImportOutcome result={result} />
      ) : (
        <Card title="Bring in your loan book">
          <Stack>
            <Text>
              Choose a .csv or .xlsx file with one loan on each row. You see what it holds before anything is
              saved.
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
      {(ready || done) && (
        <Button kind="outlined" label="Choose another file" disabled={busy} onPress={choose} />
      )}
    </Page>
  );
}
