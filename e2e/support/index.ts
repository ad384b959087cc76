import { test as base, expect, type Page } from '@playwright/test';
import { type Lender, type LenderOptions, startLender } from './lender';
import type { Who } from './people';
import { signInQuickly, signInThroughScreens } from './signIn';

export { expect } from '@playwright/test';
export type { JsonApi } from './api';
export type { Lender } from './lender';
export { PASSWORD, PHONES } from './people';
export { snap } from './snap';

/** Chromium logs this itself for every refusal and lost connection. */
const NETWORK_LINE = /^Failed to load resource/;

interface Fixtures {
  lenderOptions: LenderOptions;
  lender: Lender;
  /** Opens the app at a path under /app/ as that person, without the sign-in screens. */
  signInAs: (page: Page, who: Who, path?: string) => Promise<void>;
  signInByHand: (page: Page, who: Who) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  lenderOptions: [{}, { option: true }],

  lender: async ({ lenderOptions }, use, testInfo) => {
    const lender = await startLender(lenderOptions);
    await use(lender);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', { body: lender.output().split('\n').slice(-15).join('\n') });
    }
    await lender.remove();
  },

  baseURL: ({ lender }, use) => use(`${lender.url}/app/`),

  context: async ({ context }, use) => {
    const errors: string[] = [];
    context.on('weberror', (event) => errors.push(String(event.error().stack)));
    context.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_LINE.test(message.text())) errors.push(message.text());
    });
    await use(context);
    expect(errors, 'errors in the browser console').toEqual([]);
  },

  signInAs: ({ lender }, use) => use((page, who, path) => signInQuickly(page, lender, who, path)),
  signInByHand: ({ lender }, use) => use((page, who) => signInThroughScreens(page, lender, who)),
});
