import { type ComponentProps, type ReactElement, useState } from 'react';
import { CHANNEL_LABELS, type ProviderStatementResult, providerStatementRoutes } from '@lending/core';
import { Button, Card, Notice, Page, Text } from '@/components/base';
import { Choices } from '@/components/form';
import { StatementOutcome } from '@/components/provider-statements/StatementOutcome';
import { SpreadsheetState } from '@/components/spreadsheets/SpreadsheetState';
import { useGo } from '@/hooks/useGo';
import { useMoney } from '@/hooks/useSession';
import { useSpreadsheet } from '@/hooks/useSpreadsheet';
import { countOf } from '@/utils/plural';

const CHANNELS = (['mobile_money', 'bank'] as const).map((value) => ({
  value,
  label: CHANNEL_LABELS[value],
}));

function standingOf(
  { dryRun, matched, total }: ProviderStatementResult,
  unfinished: boolean,
  busy: boolean,
): ComponentProps<typeof Notice> {
  if (!dryRun) return { tone: 'good', message: `Posted ${countOf(matched, 'payment')}.` };
  if (unfinished) {
    const message = 'Some lines may be in already. Posting the file again is safe: no line counts twice.';
    return { tone: busy ? 'accent' : 'warning', message };
  }
  const message =
    total > 0 ? 'Nothing is posted yet. Check it, then post it.' : 'This file has no new money.';
  return { tone: 'accent', message };
}

export function ProviderStatementScreen(): ReactElement {
  const go = useGo();
  const { money } = useMoney();
  const [channel, setChannel] = useState<(typeof CHANNELS)[number]['value']>('mobile_money');
  const file = useSpreadsheet(providerStatementRoutes.post, { channel });
  const { result, picking, unfinished } = file;
  const busy = file.progress !== null;

  function mainAction(): Pick<ComponentProps<typeof Button>, 'label' | 'onPress'> | null {
    if (picking) return null;
    if (!result) return { label: 'Choose a file', onPress: file.choose };
    if (result.dryRun && unfinished && !busy) return { label: 'Post again', onPress: file.confirm };
    if (result.dryRun && result.total > 0)
      return { label: `Post ${money(result.total)}`, onPress: file.confirm };
    if (result.dryRun && result.differing > 0)
      return { label: 'List the different amounts', onPress: file.confirm };
    if (result.unmatched + result.differing === 0) return { label: 'Go to Home', onPress: go.home };
    return { label: 'Go to Needs attention', onPress: () => go.replace('Attention') };
  }
  const action = mainAction();

  return (
    <Page
      // The result starts at its top, however far the columns were scrolled.
      key={picking ? 'columns' : 'result'}
      title="Post a statement"
      subtitle={file.fileName && `${CHANNEL_LABELS[channel]} • ${file.fileName}`}
      footer={action && <Button {...action} busy={busy} needsConnection />}
    >
      <SpreadsheetState file={file} />
      {result && <Notice {...standingOf(result, unfinished, busy)} />}
      {result && <StatementOutcome result={result} />}
      {!result && !picking && !busy && (
        <Card title="Where is it from?">
          <Choices
            label="Where is it from?"
            look="segments"
            options={CHANNELS}
            chosen={[channel]}
            onPress={setChannel}
          />
          <Text>
            Export the statement from your wallet or bank as .csv or .xlsx. You see what it holds before
            anything is posted.
          </Text>
          <Text variant="caption">
            Statements may overlap. A payment that is in already, however it came, is not counted again.
          </Text>
          <Button kind="text" label="Remembered payers" onPress={() => go.open('KnownPayers')} />
        </Card>
      )}
      {result?.dryRun && !unfinished && (
        <Button kind="outlined" label="Change the columns" disabled={busy} onPress={file.changeColumns} />
      )}
      {(result ?? picking) && (
        <Button kind="outlined" label="Choose another file" disabled={busy} onPress={file.choose} />
      )}
    </Page>
  );
}
