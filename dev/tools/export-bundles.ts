import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import easConfig from '../../apps/mobile/eas.json';

// Builds the iOS and Android bundles, and fails if either holds development or server code.
const ROOT_DIRECTORY = path.join(__dirname, '../..');
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
const SHIPPED_SOURCE_PATTERN =
  /node_modules\/|^\/?(apps\/mobile\/(src\/|index\.tsx)|packages\/core\/src\/)/;
const PLATFORMS = ['ios', 'android'];

function findUnshippableSources(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources
    .filter((source) => /\.(tsx?|json)$/.test(source))
    .filter((source) => !SHIPPED_SOURCE_PATTERN.test(source) || source.includes('.test.'));
}

execFileSync(
  'npx',
  [
    'expo',
    'export',
    '--source-maps',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    // The Hermes compiler has no Linux Arm build.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
  ],
  {
    cwd: APP_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      EXPO_PUBLIC_SERVER_URL: 'https://server.example',
      ...easConfig.build.release.env,
      ...process.env,
    },
  },
);

for (const platform of PLATFORMS) {
  const directory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (sourceMapName === undefined) throw new Error(`${directory} has no source map`);
  const sourceMapPath = path.join(directory, sourceMapName);
  const unshippableSources = findUnshippableSources(sourceMapPath);
  if (unshippableSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${unshippableSources.join(', ')}`);
  }
  const megabytes = statSync(sourceMapPath.replace(/\.map$/, '')).size / 2 ** 20;
  console.log(`${platform} bundle: ${megabytes.toFixed(1)} MB, with no development or server code`);
}
