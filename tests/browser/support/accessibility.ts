import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** These concern the preview's HTML document and keyboard scrolling, which a phone does not have. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'meta-viewport'];

async function runAudit(page: Page, colorScheme: 'light' | 'dark', audit: AxeBuilder) {
  await page.emulateMedia({ colorScheme });
  // Media queries are evaluated in the next frame, and the app renders the theme after it.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.evaluate(() => new Promise(requestAnimationFrame));
  const { violations } = await audit.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, any }) => `${colorScheme}, ${id}: ${any[0]?.message} ${html}`),
  );
}

/** Checks the loaded screen against WCAG 2.1 AA in the light theme, and its contrast in the dark. */
export async function listViolations(page: Page) {
  await page.waitForLoadState('networkidle');
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  const fullAudit = new AxeBuilder({ page }).withTags(WCAG_TAGS).disableRules(BROWSER_ONLY_RULES);
  const contrastAudit = new AxeBuilder({ page }).withRules('color-contrast');
  return [
    ...(await runAudit(page, 'light', fullAudit)),
    ...(await runAudit(page, 'dark', contrastAudit)),
  ];
}
