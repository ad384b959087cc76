import { type ReactElement, useState } from 'react';
import { paymentBatchRoutes, portfolioRoutes, type SheetLine } from '@lending/core';
import { Button, Card, FilterPills, Notice, Page, Text } from '@/components/base';
import { BranchFilter, InputBox } from '@/components/form';
import { SpreadsheetState } from '@/components/spreadsheets/SpreadsheetState';
import { useShareFile } from '@/hooks/useFile';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useSpreadsheet } from '@/hooks/useSpreadsheet';
import { CollectionSheetPage } from './CollectionSheetPage';

export function NewBatchScreen(): ReactElement {
  const [employer, setEmployer] = useState('');
  const [branchId, setBranchId] = useState<string>();
  const [groupId, setGroupId] = useState<string>();
  const [expected, setExpected] = useState<SheetLine[]>();
  const groups = useRead(portfolioRoutes.list, {}).data?.groups ?? [];
  const sheet = useSend(paymentBatchRoutes.sheet);
  const exporting = useShareFile(paymentBatchRoutes.sheetCsv);
  const file = useSpreadsheet(paymentBatchRoutes.readSheet);
  const query = { employer: employer.trim() || undefined, branchId, groupId };

  async function fillIn(): Promise<void> {
    const outcome = await sheet.send({ query });
    if (outcome.ok) setExpected(outcome.reply.items);
  }

  if (file.result) {
    return (
      <CollectionSheetPage lines={file.result.items} rejected={file.result.rejected}>
        <Button kind="outlined" label="Change the columns" onPress={file.changeColumns} />
        <Button kind="outlined" label="Choose another file" onPress={file.choose} />
      </CollectionSheetPage>
    );
  }
  if (expected?.length && !file.picking) return <CollectionSheetPage lines={expected} />;

  const footer = <Button label="Fill in the sheet" busy={sheet.busy} needsConnection onPress={fillIn} />;
  return (
    <Page title="New batch" subtitle={file.fileName} footer={!file.picking && footer}>
      <SpreadsheetState file={file} />
      <Notice tone="bad" message={(sheet.failure ?? exporting.failure)?.message} />
      {expected && (
        <Notice
          tone="warning"
          message="Nobody there has a running account. Check the spelling, or choose others."
        />
      )}
      {!file.picking && (
        <>
          <InputBox
            label="Employer"
            hint="As on the clients' records. Leave it empty for everyone"
            value={employer}
            onChangeText={setEmployer}
            maxLength={100}
          />
          {groups.length > 0 && (
            <FilterPills
              label="Group"
              options={[
                { value: undefined, label: 'All groups' },
                ...groups.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              value={groupId}
              onChange={setGroupId}
            />
          )}
          <BranchFilter value={branchId} onChange={setBranchId} />
        </>
      )}
      <Card title="Or use a file">
        <Text variant="caption">
          Send the employer what each person is expected to pay, and read back what was deducted. Any .csv or
          .xlsx list with a number and an amount for each person will do.
        </Text>
        <Button
          kind="outlined"
          icon="download-outline"
          label="Export the expected list"
          busy={exporting.busy}
          needsConnection
          onPress={() => exporting.share({ query }, 'expected-payments.csv')}
        />
        <Button
          kind="outlined"
          icon="document-attach"
          label="Read a file"
          busy={file.progress !== null}
          needsConnection
          onPress={file.choose}
        />
      </Card>
    </Page>
  );
}
