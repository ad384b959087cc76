import type { Page } from '@playwright/test';

/** How many payments the browser holds. */
export function queued(page: Page): Promise<number> {
  return page.evaluate(
    () =>
      new Promise<number>((resolve, reject) => {
        const opening = indexedDB.open('lending-queue');
        // The app creates the database.
        opening.onupgradeneeded = () => opening.transaction!.abort();
        opening.onerror = () => reject(opening.error);
        opening.onsuccess = () => {
          const listing = opening.result.transaction('entries').objectStore('entries').getAllKeys();
          listing.onsuccess = () => {
            const keys = new Set([...listing.result.map(String), ...Object.keys(localStorage)]);
            resolve([...keys].filter((key) => key.startsWith('queue:')).length);
          };
          opening.result.close();
        };
      }),
  );
}
