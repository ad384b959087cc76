import type { ReactElement } from 'react';
import { type SmsLog, smsRoutes } from '@lending/core';
import { Button, Notice, toast } from '@/components/base';
import { SmsCard } from '@/components/sms/SmsCard';
import { useSend } from '@/hooks/useSend';

export function SmsEntry({ message, named }: { message: SmsLog; named?: boolean }): ReactElement {
  const { send, busy, failure } = useSend(smsRoutes.resend);
  async function resend(): Promise<void> {
    if ((await send({ params: { id: message.id } })).ok) toast.success('Sending again');
  }
  return (
    <SmsCard message={message} named={named}>
      <Notice tone="bad" message={failure?.message} />
      {message.canResend && (
        <Button
          small
          kind="outlined"
          icon="refresh"
          label="Send again"
          needsConnection
          busy={busy}
          onPress={resend}
        />
      )}
    </SmsCard>
  );
}
