import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (outputDirectory === undefined) {
  console.error('Usage: npm run capture:screenshots -- DIRECTORY [FILTER]');
  process.exit(1);
}

const { status } = spawnSync(
  'npx',
  [
    'playwright',
    'test',
    '--config',
    'test/screenshots/playwright.config.ts',
    ...playwrightArguments,
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      SCREENSHOT_DIRECTORY: path.resolve(process.env.INIT_CWD ?? '.', outputDirectory),
    },
  },
);
process.exit(status ?? 1);
