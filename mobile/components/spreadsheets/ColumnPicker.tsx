import { type ReactElement, useState } from 'react';
import type { ChosenColumns, ColumnChoice } from '@lending/core';
import { Button, Card, Sheet, StatementRow, Text } from '@/components/base';
import { Choices } from '@/components/form';

interface Props {
  choice: ColumnChoice;
  busy: boolean;
  onDone: (columns: ChosenColumns) => void;
}

const NONE = 'Not in this file';

/** Lets someone say which of a file's headings is each of our columns. */
export function ColumnPicker({ choice: { columns, headings }, busy, onDone }: Props): ReactElement {
  const [edits, setEdits] = useState<ChosenColumns>({});
  const [asked, setAsked] = useState<ColumnChoice['columns'][number]>();
  const chosen = { ...Object.fromEntries(columns.map(({ name, heading }) => [name, heading])), ...edits };
  const exampleOf = (wanted?: string | null): string =>
    headings.find(({ heading }) => heading === wanted)?.example ?? '';
  const options = headings.map(({ heading, example }) => ({
    value: heading,
    label: example ? `${heading}: ${example}` : heading,
  }));

  function point(name: string, heading: string | null): void {
    // A heading is one column, so it leaves the one that had it.
    const others = Object.keys(chosen).filter((other) => heading && chosen[other] === heading);
    setEdits({ ...edits, ...Object.fromEntries(others.map((other) => [other, null])), [name]: heading });
    setAsked(undefined);
  }

  return (
    <>
      <Card rows title="Point out the columns">
        {columns.map((column) => {
          const heading = chosen[column.name];
          return (
            <StatementRow
              key={column.name}
              label={column.name}
              note={exampleOf(heading) || undefined}
              value={heading ?? (column.missing ? 'Choose' : 'None')}
              tone={heading ? 'accent' : column.missing ? 'bad' : 'neutral'}
              onPress={() => setAsked(column)}
            />
          );
        })}
      </Card>
      <Text variant="caption">This is remembered for files with the same headings.</Text>
      <Button label="Read the file" busy={busy} needsConnection onPress={() => onDone(chosen)} />
      {asked && (
        <Sheet title={asked.name} onClose={() => setAsked(undefined)}>
          <Text tone="neutral">{asked.hint ?? 'Which column of the file holds it?'}</Text>
          <Choices<string | null>
            label={asked.name}
            options={[...options, { value: null, label: NONE }]}
            chosen={[chosen[asked.name] ?? null]}
            onPress={(heading) => point(asked.name, heading)}
          />
        </Sheet>
      )}
    </>
  );
}
