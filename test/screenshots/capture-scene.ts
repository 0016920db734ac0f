import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { findAccessibilityViolations } from '../e2e/fixtures';

const SETTLE_MS = 600;
const COLOR_SCHEMES = ['light', 'dark'] as const;

/**
 * Scans the page's current state for accessibility violations in light and dark. With
 * SCREENSHOT_DIRECTORY set, it also saves `NAME-light.png` and `NAME-dark.png` there.
 */
export async function captureScene(page: Page, name: string) {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    if (outputDirectory !== undefined) {
      await page.screenshot({ path: path.join(outputDirectory, `${name}-${colorScheme}.png`) });
    }
    expect.soft(await findAccessibilityViolations(page), `${name}-${colorScheme}`).toEqual([]);
  }
  await page.emulateMedia({ colorScheme: 'light' });
}

/** `captureScene`, once `text` is visible. */
export async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScene(page, name);
}
