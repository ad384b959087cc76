import NetInfo from '@react-native-community/netinfo';
import { exchange } from '@/services/http';
import { networkSlice } from './networkSlice';
import { store } from './store';

const PROBE_EVERY_MS = 3_000;

// By default netinfo polls a Google address. Only our own server's answer counts.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Goes offline when the device does, and asks the server's /health until it answers again. */
export function watchConnectivity(): () => void {
  const { reached } = networkSlice.actions;
  let probing = false;

  async function probe(): Promise<void> {
    const { network, session } = store.getState();
    if (probing || network.online || session.serverAddress === null) return;
    probing = true;
    const outcome = await exchange({ method: 'GET', path: '/health' });
    probing = false;
    // A server that reports a fault of its own, such as a failing backup, is still within reach.
    if (outcome.ok || outcome.failure.kind === 'refusal') store.dispatch(reached(true));
  }

  const timer = setInterval(probe, PROBE_EVERY_MS);
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) store.dispatch(reached(false));
    else void probe();
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
