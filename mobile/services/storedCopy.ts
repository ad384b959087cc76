import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { COPY_FORMAT, type CopyPart, type CopyVersion } from '@lending/core';
import { startPacing } from '@/utils/pacing';
import { takingTurns } from '@/utils/turns';
import { cacheStorage } from './storage';

export interface Copy extends CopyVersion {
  ownerId: string;
  /** When it was asked for, by this device's clock. Everything that the server had stored by then is in it. */
  fetchedAt: number;
  parts: CopyPart[];
  /** Clients who left the owner's branches, and whose saved screens are already gone. */
  movedClientIds: string[];
}

/** Android cannot read back a large value, so the parts are spread over this many entries. */
const ENTRIES = 16;
const HEADER_KEY = 'copy';
const ENTRY_KEYS = range(ENTRIES).map((entry) => `copy:${entry}`);

/** What each entry is known to hold, so that only those that changed are written. */
const storedDigests = new Map<string, string>();

/** A wipe must come after any write that was already under way. */
const inTurn = takingTurns();

const digestsOf = (parts: CopyPart[]): string => parts.map(({ digest }) => digest).join();

export function readStoredCopy(): Promise<Copy | null> {
  return inTurn(async () => {
    const [header, ...entries] = await Promise.all(
      [HEADER_KEY, ...ENTRY_KEYS].map((key) => cacheStorage.getItem(key)),
    );
    if (!header || entries.includes(null)) return null;
    const stored = JSON.parse(header) as Copy;
    if (stored.format !== COPY_FORMAT) return null;
    const parts = entries.flatMap((text) => JSON.parse(text ?? '') as CopyPart[]);
    // After a write that was cut short, some parts are newer than the header. The next refresh compares each one.
    return { ...stored, parts };
  });
}

export function storeCopy({ parts, ...header }: Copy): Promise<void> {
  return inTurn(async () => {
    const pace = startPacing();
    for (const [entry, key] of ENTRY_KEYS.entries()) {
      const held = parts.filter(({ index }) => index % ENTRIES === entry);
      if (storedDigests.get(key) === digestsOf(held)) continue;
      await cacheStorage.setItem(key, JSON.stringify(held));
      storedDigests.set(key, digestsOf(held));
      await pace(sumBy(held, ({ accounts }) => accounts.length));
    }
    await cacheStorage.setItem(HEADER_KEY, JSON.stringify(header));
  });
}

export function removeStoredCopy(): Promise<void> {
  return inTurn(async () => {
    storedDigests.clear();
    await Promise.all([HEADER_KEY, ...ENTRY_KEYS].map((key) => cacheStorage.removeItem(key)));
  });
}
