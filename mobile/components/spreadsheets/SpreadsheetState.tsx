import type { ReactElement } from 'react';
import { Card, Notice, ProgressBar } from '@/components/base';
import type { Spreadsheet } from '@/hooks/useSpreadsheet';
import { ColumnPicker } from './ColumnPicker';

/** Whatever stands between a chosen file and its result: a problem, the progress, or columns to point out. */
export function SpreadsheetState({ file }: { file: Spreadsheet<unknown> }): ReactElement {
  const { problem, progress, picking, readWith } = file;
  return (
    <>
      <Notice tone={picking ? 'warning' : 'bad'} message={problem} />
      {progress && (
        <Card title={progress.label}>
          <ProgressBar label={progress.label} share={progress.share} />
        </Card>
      )}
      {picking && <ColumnPicker choice={picking} busy={progress !== null} onDone={readWith} />}
    </>
  );
}
