import type { Page } from '@playwright/test';

/** Presses the last match, since a sheet comes after its screen in the document. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}
