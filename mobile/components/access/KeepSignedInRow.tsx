import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { SwitchRow } from '@/components/form';
import type { KeepSignedIn } from '@/hooks/useKeepSignedIn';
import { CAN_LOCK } from '@/services/screenLock';

function hintFor({ blocked }: KeepSignedIn): string {
  if (!CAN_LOCK) return 'For up to 7 days, while this tab stays open. Not for a shared computer.';
  if (Platform.OS === 'web') return 'For 7 days, with no signal too. You choose a PIN that locks the app.';
  if (blocked) return "First set a PIN or fingerprint in this phone's settings.";
  return "For 7 days. The app locks with this phone's PIN or fingerprint when you put it down.";
}

export function KeepSignedInRow({ keep }: { keep: KeepSignedIn }): ReactElement {
  return (
    <SwitchRow
      label="Keep me signed in"
      hint={hintFor(keep)}
      value={keep.on}
      onChange={keep.set}
      disabled={keep.blocked}
    />
  );
}
