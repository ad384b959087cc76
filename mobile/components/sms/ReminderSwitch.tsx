import type { ReactElement } from 'react';
import { type Client, CUSTOMERS } from '@lending/core';
import { SwitchRow } from '@/components/form';
import { useClock } from '@/hooks/useClock';
import { useHasRole, useOnline } from '@/hooks/useSession';

interface Props {
  client: Partial<Pick<Client, 'reminderSmsOn' | 'reminderChangedBy' | 'reminderChangedAt'>>;
  onChange: (on: boolean) => unknown;
  disabled?: boolean;
  error?: string;
}

export function ReminderSwitch({ client, onChange, disabled, error }: Props): ReactElement {
  const { reminderSmsOn: on = true, reminderChangedBy: by, reminderChangedAt: at } = client;
  const { formatInstant } = useClock();
  const online = useOnline();
  const customer = useHasRole(CUSTOMERS) ? 'you' : 'the customer';
  const lines = [
    'Receipts and security codes are always sent.',
    at && `Switched ${on ? 'on' : 'off'} by ${by === 'staff' ? 'staff' : customer} on ${formatInstant(at)}.`,
    !online && 'Changing it needs a connection.',
  ];
  return (
    <SwitchRow
      label="Reminder SMS"
      hint={lines.filter(Boolean).join('\n')}
      value={on}
      onChange={onChange}
      disabled={disabled || !online}
      error={error}
    />
  );
}
