import { INSTALLED } from './browser/installed';

export { eraseVault as forgetLock } from './browser/vault';

/** A page cannot ask for the device's own lock. Installed, it has a PIN of its own, which `AppLock` asks for. */
export const CAN_LOCK: boolean = INSTALLED;

export const hasScreenLock = async (): Promise<boolean> => INSTALLED;
export const askToUnlock = async (): Promise<boolean> => false;
