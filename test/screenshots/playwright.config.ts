import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

// SCREENSHOT_WIDTH=320 and SCREENSHOT_TEXT_SCALE=2 show a small phone and large text.
const width = Number(process.env.SCREENSHOT_WIDTH ?? 390);
const textScale = Number(process.env.SCREENSHOT_TEXT_SCALE ?? 1);

export default defineConfig<{ textScale: number }>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.ts',
  fullyParallel: true,
  use: {
    ...baseConfig.use,
    deviceScaleFactor: 2,
    viewport: { width, height: Math.round((width * 844) / 390) },
    textScale,
  },
});
