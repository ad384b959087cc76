/** A page cannot ask for the device's own lock. */
export const CAN_LOCK: boolean = false;

export const hasScreenLock = async (): Promise<boolean> => false;
export const askToUnlock = async (): Promise<boolean> => false;
