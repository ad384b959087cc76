import type { ReactElement, ReactNode } from 'react';
import { formatPhone, type SmsLog } from '@lending/core';
import { Badge, type BadgeProps, Card, Row, Stack, Text } from '@/components/base';
import { useClock } from '@/hooks/useClock';

const KINDS: Record<SmsLog['kind'], string> = {
  reminder: 'Reminder',
  receipt: 'Receipt',
  security_code: 'Security message',
};

const STATUSES: Record<SmsLog['status'], BadgeProps> = {
  queued: { label: 'Queued', tone: 'accent', icon: 'time' },
  sent: { label: 'Sent', tone: 'good', icon: 'checkmark-circle' },
  failed: { label: 'Failed', tone: 'bad', icon: 'alert-circle' },
  skipped: { label: 'Skipped', tone: 'neutral', icon: 'remove-circle' },
};

interface Props {
  message: SmsLog;
  /** For a list of several people's messages. */
  named?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

export function SmsCard({ message, named, children }: Props): ReactElement {
  const { formatInstant } = useClock();
  const { kind, status, text, reason, retrying } = message;
  return (
    <Card compact>
      <Stack gap="sm">
        <Row spread>
          <Text variant="strong">{named ? message.recipientName : KINDS[kind]}</Text>
          <Badge {...STATUSES[status]} />
        </Row>
        <Text variant="caption">{text ?? 'Security messages are never shown.'}</Text>
        {reason !== null && (
          <Text variant="label" tone={status === 'skipped' ? 'neutral' : 'bad'}>
            {reason}.{retrying ? ' We will keep trying.' : ''}
          </Text>
        )}
        <Text variant="meta">
          {formatPhone(message.phone)} • {formatInstant(message.createdAt)}
        </Text>
        {children}
      </Stack>
    </Card>
  );
}
