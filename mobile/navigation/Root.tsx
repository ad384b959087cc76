import { type ReactElement, useEffect } from 'react';
import { toast } from '@/components/base';
import { AppLock } from '@/components/session/AppLock';
import { CrashGuard } from '@/components/session/CrashGuard';
import { KeychainShut } from '@/components/session/KeychainShut';
import { Opening } from '@/components/session/Opening';
import { useFreshIdentity } from '@/hooks/useFreshIdentity';
import { useStartUp } from '@/hooks/useStartUp';
import { useStoreState } from '@/store/store';
import { Navigator } from './Navigator';
import type { ScreenTable } from './screen';

export function Root({ table }: { table: ScreenTable }): ReactElement | null {
  const ready = useStartUp();
  const signedIn = useStoreState((state) => state.session.status === 'signedIn');
  const keychainShut = useStoreState((state) => state.session.status === 'keychainShut');
  const me = useStoreState((state) => (signedIn ? state.session.me : null));
  const { failure, refresh, refreshIfOld } = useFreshIdentity(signedIn);
  // A toast may name a client, and must not outlast the session.
  useEffect(() => (signedIn ? toast.clear : undefined), [signedIn]);
  if (!ready) return null;
  if (keychainShut) return <KeychainShut />;
  if (signedIn && !me) return <Opening failure={failure} onRetry={refresh} />;
  // The key drops every open screen and form when the person or their role changes.
  const screens = (
    <CrashGuard key={`${me?.id} ${me?.role} ${me?.readOnly}`}>
      <Navigator table={table} role={me?.role} readOnly={me?.readOnly} onMove={refreshIfOld} />
    </CrashGuard>
  );
  return me ? <AppLock>{screens}</AppLock> : screens;
}
