import noop from 'lodash/noop';

/** Opened from a home screen, and not in a tab. */
export const INSTALLED: boolean = matchMedia('(display-mode: standalone)').matches;

/** Has the browser keep the app's own files, and look for a newer release at each return. Returns how to stop. */
export function keepAppFiles(): () => void {
  // With no network these fail, and the files that are kept stay in use.
  const renew = (): void =>
    void navigator.serviceWorker
      .register('/app/service-worker.js', { scope: '/app' })
      .then((registration) => registration.update())
      .catch(noop);
  const listening = new AbortController();
  for (const moment of ['online', 'visibilitychange'])
    window.addEventListener(moment, renew, { signal: listening.signal });
  renew();
  return () => listening.abort();
}

/** Otherwise a browser that is short of room may delete a site's data. The browser decides. */
export function askToKeepData(): void {
  navigator.storage.persist().catch(noop);
}
