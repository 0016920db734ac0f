import type { Page } from '@playwright/test';

// react-native-web drops `maxFontSizeMultiplier`, so the script reads it from each element's
// React fiber. It is text because the test runner's compiler would add helpers to a function.
const APPLY_TEXT_SCALE = `(textScale) => {
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (maxScale) return maxScale;
    }
    return textScale;
  }
  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[dir=auto]')) {
      element.style.textSizeAdjust = Math.min(textScale, getMaxScale(element)) * 100 + '%';
    }
  }).observe(document, { childList: true, subtree: true });
}`;

/** Scales text as a phone's text size setting does. Call it before the page loads. */
export async function emulateTextScale(page: Page, textScale: number) {
  if (textScale !== 1) await page.addInitScript(`(${APPLY_TEXT_SCALE})(${textScale})`);
}
