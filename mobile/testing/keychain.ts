const WHEN_UNLOCKED = 'whenUnlockedThisDeviceOnly';

/** Stands in for expo-secure-store, after its `SecureStoreModule.swift`. */
export function makeKeychain() {
  const items = new Map();
  const phone = { screenLocked: false, failingReads: 0 };
  return {
    phone,
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: WHEN_UNLOCKED,
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    async getItemAsync(key) {
      const item = items.get(key);
      if (phone.failingReads-- > 0 || (phone.screenLocked && item?.readable === WHEN_UNLOCKED))
        throw Object.assign(new Error('User interaction is not allowed.'), { code: 'ERR_KEY_CHAIN' });
      return item?.value ?? null;
    },
    // An update changes only the value.
    setItemAsync: async (key, value, { keychainAccessible }) =>
      void items.set(key, { readable: keychainAccessible, ...items.get(key), value }),
    deleteItemAsync: async (key) => void items.delete(key),
  };
}
