import { type ReactElement, useEffect } from 'react';
import { toast } from '@/components/base';
import { AppLock } from '@/components/session/AppLock';
import { Opening } from '@/components/session/Opening';
import { useFreshIdentity } from '@/hooks/useFreshIdentity';
import { useStartUp } from '@/hooks/useStartUp';
import { useStoreState } from '@/store/store';
import { Navigator } from './Navigator';
import type { ScreenTable } from './screen';

export function Root({ table }: { table: ScreenTable }): ReactElement | null {
  const ready = useStartUp();
  const signedIn = useStoreState((state) => state.session.status === 'signedIn');
  const me = useStoreState((state) => (signedIn ? state.session.me : null));
  const { failure, refresh, refreshIfOld } = useFreshIdentity(signedIn);
  // A toast may name a client, and must not outlast the session.
  useEffect(() => (signedIn ? toast.clear : undefined), [signedIn]);
  if (!ready) return null;
  if (signedIn && !me) return <Opening failure={failure} onRetry={refresh} />;
  // The key drops every open screen and form when the person or their role changes.
  const screens = (
    <Navigator key={`${me?.id} ${me?.role}`} table={table} role={me?.role} onMove={refreshIfOld} />
  );
  return me ? <AppLock>{screens}</AppLock> : screens;
}
