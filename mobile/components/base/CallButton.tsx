import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { formatPhone } from '@lending/core';
import { IconButton } from './IconButton';
import { toast } from './toast';

interface Props {
  name: string;
  phone: string;
  /** In a row of a list. */
  disc?: boolean;
}

export function CallButton({ name, phone, disc }: Props): ReactElement {
  // A tablet may have no dialler, and iOS also reports Cancel as a failure.
  const call = (): Promise<unknown> =>
    Linking.openURL(`tel:${phone}`).catch(() =>
      toast.error(`No call was made. The number is ${formatPhone(phone)}.`),
    );
  return <IconButton disc={disc} icon="call" size={20} label={`Call ${name}`} onPress={call} />;
}
