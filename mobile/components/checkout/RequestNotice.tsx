import type { ReactElement } from 'react';
import type { PaymentRequest } from '@lending/core';
import { Notice } from '@/components/base';
import { useClock } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useSession';
import type { Tone } from '@/theme';

const OUTCOMES: Record<PaymentRequest['status'], { title: string; tone: Tone }> = {
  waiting: { title: 'Waiting for the customer', tone: 'accent' },
  paid: { title: 'The last request was paid', tone: 'good' },
  declined: { title: 'The customer declined', tone: 'warning' },
  expired: { title: 'Not answered within 24 hours', tone: 'neutral' },
  replaced: { title: 'Replaced by a newer request', tone: 'neutral' },
};

export function RequestNotice({ request }: { request: PaymentRequest }): ReactElement {
  const { money } = useMoney();
  const { formatInstant } = useClock();
  return (
    <Notice
      {...OUTCOMES[request.status]}
      message={`${money(request.amount)}, asked for on ${formatInstant(request.createdAt)}`}
    />
  );
}
