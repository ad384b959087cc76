import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export const CAN_LOCK: boolean = true;

/** Whether the phone has a PIN, pattern, fingerprint or face set up. */
export async function hasScreenLock(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

/** Shows the phone's own prompt, which needs no connection. */
export async function askToUnlock(): Promise<boolean> {
  // Android rejects while the app has no window.
  const answer = await authenticateAsync({ promptMessage: 'Unlock Lending' }).catch(() => null);
  return answer?.success === true;
}

/** The lock is the phone's own, so a session leaves nothing of it behind. */
export const forgetLock = (): Promise<void> => Promise.resolve();
