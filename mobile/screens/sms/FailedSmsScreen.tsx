import type { ReactElement } from 'react';
import { smsRoutes } from '@lending/core';
import { Button, Notice, Page, PagedList, Row, Stack, toast } from '@/components/base';
import { useConfirm } from '@/hooks/useConfirm';
import { useList } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { SmsEntry } from './SmsEntry';

function ListActions({ newestId }: { newestId: string }): ReactElement {
  const confirm = useConfirm();
  const resend = useSend(smsRoutes.resendFailed);
  const dismiss = useSend(smsRoutes.dismissFailed);
  async function resendAll(): Promise<void> {
    const outcome = await resend.send({});
    if (!outcome.ok) return;
    const { count } = outcome.reply;
    toast.success(count > 0 ? `Sending ${count} again` : 'These are too old to send again');
  }
  async function dismissAll(): Promise<void> {
    const message = "The messages stay in each client's SMS log.";
    if (await confirm({ title: 'Clear this list?', message, action: 'Yes, clear it' }))
      await dismiss.send({ body: { seen: { newestId } } });
  }
  return (
    <Stack gap="sm">
      <Notice tone="bad" message={(resend.failure ?? dismiss.failure)?.message} />
      <Row>
        <Button
          grow
          kind="outlined"
          label="Clear list"
          needsConnection
          busy={dismiss.busy}
          onPress={dismissAll}
        />
        <Button grow label="Send all again" needsConnection busy={resend.busy} onPress={resendAll} />
      </Row>
    </Stack>
  );
}

export function FailedSmsScreen(): ReactElement {
  const failed = useList(smsRoutes.failed, { query: {} });
  return (
    <Page
      title="Failed SMS"
      reads={[failed]}
      scroll={false}
      footer={failed.data?.[0] && <ListActions newestId={failed.data[0].id} />}
    >
      <PagedList
        list={failed}
        empty={{
          icon: 'checkmark-circle',
          title: 'No failed messages',
          message: 'A text that could not be delivered appears here.',
        }}
        renderItem={(message) => <SmsEntry named message={message} />}
      />
    </Page>
  );
}
