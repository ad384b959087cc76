import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { Modal } from 'react-native';
import noop from 'lodash/noop';
import { useAppLock } from '@/hooks/useAppLock';
import { activity } from '@/services/activity';
import { INSTALLED, keepAppFiles } from '@/services/browser/installed';
import { eraseVault, hasPin, openWithoutPin } from '@/services/browser/vault';
import { endSession } from '@/store/session';
import { Cover } from './Cover';
import { LastDay } from './LastDay';
import { ChoosePin, EnterPin } from './PinCards';

const SIGNS_OF_USE = ['click', 'keydown', 'touchstart', 'wheel'];

/** Sheets are drawn outside the app's own element, so all else in the page is hidden. */
function Alone({ children }: { children: ReactNode }): ReactElement {
  const marker = useRef<HTMLSpanElement>(null);
  useEffect(() => {
    const others = [...document.querySelectorAll<HTMLElement>('body > div')].filter(
      (layer) => !layer.contains(marker.current),
    );
    const hide = (hidden: boolean): void => {
      for (const layer of others) {
        layer.inert = hidden;
        layer.style.visibility = hidden ? 'hidden' : '';
      }
    };
    hide(true);
    return () => hide(false);
  }, []);
  return (
    <>
      <span ref={marker} />
      <Cover>{children}</Cover>
    </>
  );
}

/**
 * The installed app locks a kept session behind its PIN. Any page ends an idle session that is not kept: the server
 * cannot tell that one is idle, because an open page goes on reading by itself.
 */
export function AppLock({ children }: { children: ReactNode }): ReactElement {
  const [needsPin, setNeedsPin] = useState(() => INSTALLED && activity.keptUntil !== null && !hasPin());
  const lock = useAppLock({ justUnlocked: hasPin() });
  const { state, touched } = lock;
  useEffect(() => {
    const listening = new AbortController();
    for (const sign of SIGNS_OF_USE)
      window.addEventListener(sign, touched, { capture: true, passive: true, signal: listening.signal });
    return () => listening.abort();
  }, [touched]);
  // Whoever finds the phone must not be the one to choose.
  useEffect(() => {
    if (needsPin && state === 'locked') void endSession({ expired: true });
  }, [needsPin, state]);

  function front(): ReactElement {
    if (needsPin) return <ChoosePin onSet={() => setNeedsPin(false)} />;
    if (state === 'lastDay') return <LastDay {...lock} />;
    return <EnterPin onOpened={lock.unlocked} onGivenUp={() => endSession()} />;
  }

  return (
    <>
      {children}
      {INSTALLED && (needsPin || state !== 'open') && (
        <Modal aria-label="Lock" onRequestClose={noop}>
          <Alone>{front()}</Alone>
        </Modal>
      )}
    </>
  );
}

/** The installed app can read nothing that it saved, not even whose it is, until it has the PIN. */
export function LockAtStart({ children }: { children: ReactNode }): ReactNode {
  const [open, setOpen] = useState(INSTALLED ? undefined : true);
  useEffect(() => {
    if (!INSTALLED) return undefined;
    void openWithoutPin().then(setOpen);
    return keepAppFiles();
  }, []);
  if (open !== false) return open && children;
  const letIn = (): void => setOpen(true);
  return (
    <Cover>
      <EnterPin onOpened={letIn} onGivenUp={() => eraseVault().finally(letIn)} />
    </Cover>
  );
}
