import { fileURLToPath } from 'node:url';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Saves test-results/screens/NAME.png, and fails the test on a serious accessibility fault. */
export async function snap(page: Page, name: string) {
  await page.evaluate(() => document.fonts.ready);
  const path = fileURLToPath(new URL(`../../test-results/screens/${name}.png`, import.meta.url));
  await page.screenshot({ path, animations: 'disabled' });

  // The app has no frames, so axe can do without the second page that it opens for them.
  const seriousFaults = async () =>
    (await new AxeBuilder({ page }).setLegacyMode().analyze()).violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  // Text that is still fading in has too little contrast, so a finding must last.
  await expect.configure({ soft: true }).poll(seriousFaults, { message: name, timeout: 15_000 }).toEqual([]);
}
