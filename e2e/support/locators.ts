import type { Page } from '@playwright/test';

type Words = string | RegExp;

export const button = (page: Page, name: Words) => page.getByRole('button', { name, exact: true });

// Screens further down the stack stay in the page, hidden.
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const shown = (page: Page, words: Words) =>
  page.getByText(words, { exact: true }).filter({ visible: true });

/** The first of them, where the words may be shown more than once. */
export const text = (page: Page, words: Words) => shown(page, words).first();

export async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}
