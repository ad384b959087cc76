import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { Button, Card, EmptyState, Notice } from '@/components/base';
import { type AppLockControls, useAppLock } from '@/hooks/useAppLock';
import { endSession } from '@/store/session';
import { Cover } from './Cover';
import { LastDay } from './LastDay';

function Locked({ state, unlock }: AppLockControls): ReactElement {
  const prompt = useEffectEvent(unlock);
  useEffect(() => {
    if (AppState.currentState !== 'background') void prompt();
  }, []);
  return (
    <Card>
      <EmptyState
        icon="lock-closed"
        title="Lending is locked"
        message="Use your phone's PIN or fingerprint to carry on."
      />
      {state === 'noScreenLock' && (
        <Notice message="This phone no longer has a screen lock. Set one in its settings, or sign out." />
      )}
      <Button icon="finger-print" label="Unlock" onPress={unlock} />
      <Button kind="text" label="Sign out" onPress={() => endSession()} />
    </Card>
  );
}

/** Covers the signed-in screens without closing them, so that a half-typed form is still there afterwards. */
export function AppLock({ children }: { children: ReactNode }): ReactElement {
  const lock = useAppLock();
  const covered = lock.state !== 'open';
  return (
    <View style={styles.fill}>
      <View testID="guarded" aria-hidden={covered} onTouchStart={lock.touched} style={styles.fill}>
        {children}
      </View>
      {covered && <Cover>{lock.state === 'lastDay' ? <LastDay {...lock} /> : <Locked {...lock} />}</Cover>}
    </View>
  );
}

/** A phone's saved records are behind its own lock, so they can be read at once. */
export function LockAtStart({ children }: { children: ReactNode }): ReactNode {
  return children;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
