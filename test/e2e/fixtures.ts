import AxeBuilder from '@axe-core/playwright';
import { serializeBackup, toDayNumber, type UserData } from '@habit/core';
import { test as base, expect, type Page } from '@playwright/test';
import type { PreviewOptions } from '../../dev/preview/preview-globals';
import { emulateTextScale } from '../support/emulate-text-scale';

/** Wednesday 13 January 2027. */
export const NOW = '2027-01-13T09:41:00Z';
export const TODAY = toDayNumber('2027-01-13');

export interface OpenAppOptions extends Omit<PreviewOptions, 'backup'> {
  path?: string;
  /** Loaded on the first launch only, so a reload keeps the test's changes. */
  data?: UserData;
  now?: string;
}

/** Opens the preview on a phone with a notch and a home indicator, at a fixed time. */
export async function openApp(page: Page, options: OpenAppOptions = {}) {
  const { path = '/', data, now = NOW, ...previewOptions } = options;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await page.clock.setFixedTime(now);
  await page.addInitScript(
    (value) => {
      window.previewOptions = value;
    },
    { ...previewOptions, backup: data && serializeBackup(data) },
  );
  await page.goto(path);
}

/** Returns the WCAG A and AA violations on the page, as "rule: element" lines. */
export async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.any[0]?.message ?? ''}`),
  );
}

export const test = base.extend<{ textScale: number }>({
  /** Stands in for the system's text size. */
  textScale: [1, { option: true }],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from it.
  baseURL: async ({}, use) => use(process.env.PREVIEW_URL),
  // An uncaught error in the page fails the test.
  page: async ({ page, textScale }, use) => {
    await emulateTextScale(page, textScale);
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await use(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
