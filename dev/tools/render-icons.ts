import { habitColors, palettes } from '@habit/mobile/src/ui/tokens';
import { chromium } from '@playwright/test';
import path from 'node:path';
import { findChromium } from '../../test/support/find-chromium';

// Draws the app's icons into apps/mobile/assets: `npx tsx dev/tools/render-icons.ts`.
const OUTPUT_DIRECTORY = path.join(__dirname, '../../apps/mobile/assets');
const CANVAS_SIZE = 1024;

/** Three runs, each longer than the last. The longest ends on a done day. */
function drawRuns([firstColor, secondColor, thirdColor]: string[], scale: number): string {
  const drawRun = (y: number, width: number, color?: string) =>
    `<rect x="-320" y="${y - 92}" width="${width}" height="184" rx="92" fill="${color}"/>`;
  return `<g transform="translate(512 512) scale(${scale})">
    <mask id="check">
      <rect x="-512" y="-512" width="1024" height="1024" fill="#fff"/>
      <path d="M168 226l34 34 62-70" fill="none" stroke="#000" stroke-width="28"
        stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    <g mask="url(#check)">
      ${drawRun(-224, 184, firstColor)}${drawRun(0, 412, secondColor)}${drawRun(224, 640, thirdColor)}
    </g>
  </g>`;
}

const { pink, amber, green } = habitColors;
const COLORS_ON_DARK = [pink.dark, amber.dark, green.dark];
const WHITES = ['#fff', '#fff', '#fff'];
const BACKGROUND = `<rect width="1024" height="1024" fill="${palettes.light.primary}"/>`;

// Android masks adaptive and splash icons to a centred circle, hence their smaller scale.
const ICONS = [
  { name: 'icon', size: CANVAS_SIZE, content: BACKGROUND + drawRuns(COLORS_ON_DARK, 0.95) },
  { name: 'adaptive-icon', size: CANVAS_SIZE, content: drawRuns(COLORS_ON_DARK, 0.62) },
  { name: 'monochrome-icon', size: CANVAS_SIZE, content: drawRuns(WHITES, 0.62) },
  {
    name: 'splash-icon',
    size: CANVAS_SIZE,
    content: drawRuns([pink.light, amber.light, green.light], 0.8),
  },
  { name: 'notification-icon', size: 96, content: drawRuns(WHITES, 1.35) },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, content } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${content}</svg>`,
    );
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
