import type { ReactElement } from 'react';
import { smsRoutes } from '@lending/core';
import { Page, PagedList } from '@/components/base';
import { useList } from '@/hooks/useRead';
import type { ScreenProps } from '@/navigation/screen';
import { SmsEntry } from './SmsEntry';

export function ClientSmsScreen({ route: { params } }: ScreenProps<'ClientSms'>): ReactElement {
  const log = useList(smsRoutes.ofClient, { params: { id: params.clientId }, query: {} });
  return (
    <Page title="SMS log" subtitle={log.data?.[0]?.recipientName} reads={[log]} scroll={false}>
      <PagedList
        list={log}
        empty={{
          icon: 'chatbubbles',
          title: 'No messages yet',
          message: 'Receipts and reminders to this client will appear here.',
        }}
        renderItem={(message) => <SmsEntry message={message} />}
      />
    </Page>
  );
}
